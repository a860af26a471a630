import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Text } from './Text';
import { Touch } from './Touch';
import { type Icon, useTheme } from './theme';
import { RADIUS, SPACE, type Theme } from './tokens';

type Kind = 'main' | 'yes' | 'plain' | 'danger' | 'link';

interface Props {
  label: string;
  onPress(): void;
  icon?: Icon;
  kind?: Kind;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row with its neighbours. */
  grow?: boolean;
}

function coloursOf(kind: Kind, theme: Theme): { fill: string; edge: string; ink: string } {
  if (kind === 'link') return { fill: 'transparent', edge: 'transparent', ink: theme.main };
  if (kind === 'plain') return { fill: theme.card, edge: theme.edge, ink: theme.text };
  if (kind === 'danger') return { fill: theme.card, edge: theme.edge, ink: theme.tones.no.ink };
  const fill = kind === 'main' ? theme.main : theme.tones.yes.ink;
  return { fill, edge: fill, ink: theme.onFill };
}

export function Button({ label, onPress, icon: Glyph, kind = 'plain', busy, disabled, grow }: Props): ReactElement {
  const theme = useTheme();
  const { fill, edge, ink } = coloursOf(kind, theme);
  const look = { minHeight: theme.target, backgroundColor: fill, borderColor: edge, borderWidth: theme.border };
  return (
    <Touch
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      style={[styles.button, look, grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator color={ink} />
      ) : (
        Glyph && <Glyph color={ink} size={theme.bodySize + 6} style={styles.icon} />
      )}
      <Text variant="label" colour={ink} center>
        {label}
      </Text>
    </Touch>
  );
}

export function IconButton({
  label,
  onPress,
  icon: Glyph,
}: Pick<Props, 'label' | 'onPress'> & { icon: Icon }): ReactElement {
  const theme = useTheme();
  return (
    <Touch label={label} onPress={onPress} style={[styles.iconButton, { width: theme.target, height: theme.target }]}>
      <Glyph color={theme.text} size={26} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    maxWidth: '100%',
  },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  icon: { flexShrink: 0 },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
});
