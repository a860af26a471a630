import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, Platform, type TextStyle } from 'react-native';
import { useTheme } from './theme';
import type { Tone } from './tokens';

export const FONT: TextStyle = Platform.select({
  web: { fontFamily: '"Noto Sans Devanagari", sans-serif' },
  default: {},
});

const VARIANTS = {
  small: { scale: 0.82, bold: false },
  quiet: { scale: 0.9, bold: false },
  body: { scale: 1, bold: false },
  label: { scale: 1, bold: true },
  title: { scale: 1.2, bold: true },
  display: { scale: 1.7, bold: true },
};

interface Props {
  children: ReactNode;
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  colour?: string;
  bold?: boolean;
  center?: boolean;
  heading?: boolean;
  lines?: number;
  selectable?: boolean;
}

export function Text({
  children,
  variant = 'body',
  tone,
  colour,
  bold,
  center,
  heading,
  lines,
  selectable,
}: Props): ReactElement {
  const theme = useTheme();
  const fontSize = Math.round(theme.bodySize * VARIANTS[variant].scale);
  const plain = VARIANTS[variant].scale < 1 ? theme.quiet : theme.text;
  const style: TextStyle = {
    ...FONT,
    fontSize,
    lineHeight: Math.ceil(fontSize * 1.5),
    fontWeight: (bold ?? VARIANTS[variant].bold) ? '700' : '400',
    color: colour ?? (tone ? theme.tones[tone].ink : plain),
    textAlign: center ? 'center' : undefined,
    flexShrink: 1,
    maxWidth: '100%',
  };
  return (
    <NativeText style={style} role={heading ? 'heading' : undefined} numberOfLines={lines} selectable={selectable}>
      {children}
    </NativeText>
  );
}
