import { type ComponentRef, type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Column } from './layout';
import { FONT, Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SPACE } from './tokens';

const KEYBOARDS = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  phone: { inputMode: 'tel' },
  digits: { inputMode: 'numeric' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  decimal: { inputMode: 'decimal' },
  capitals: { autoCapitalize: 'characters', autoCorrect: false },
  search: { inputMode: 'search', autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

interface Props {
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** A search box shows its label inside itself. */
  keyboard?: keyof typeof KEYBOARDS;
  error?: string;
  hint?: string;
  multiline?: boolean;
  autoFocus?: boolean;
  onSubmit?(): void;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function FieldError({ text }: { text?: string }): ReactElement | null {
  return text ? (
    <View role="alert">
      <Text variant="quiet" tone="no" bold>
        {text}
      </Text>
    </View>
  ) : null;
}

export function Input({ label, keyboard = 'text', error, hint, onSubmit, ...input }: Props): ReactElement {
  const theme = useTheme();
  const [isFocused, setFocused] = useState(false);
  const isSearch = keyboard === 'search';
  return (
    <Column gap="xs">
      {!isSearch && (
        <Text variant="quiet" bold>
          {label}
        </Text>
      )}
      <TextInput
        autoComplete="off"
        {...KEYBOARDS[keyboard]}
        {...input}
        aria-label={label}
        placeholder={isSearch ? label : undefined}
        placeholderTextColor={theme.quiet}
        onSubmitEditing={() => onSubmit?.()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          ...FONT,
          minHeight: input.multiline ? 2 * theme.target : theme.target,
          paddingHorizontal: SPACE.m,
          paddingVertical: SPACE.s,
          fontSize: theme.bodySize,
          color: theme.text,
          backgroundColor: theme.card,
          borderRadius: RADIUS,
          borderWidth: theme.border,
          borderColor: error ? theme.tones.no.line : isFocused ? theme.main : theme.edge,
        }}
      />
      {hint && !error ? <Text variant="small">{hint}</Text> : <FieldError text={error} />}
    </Column>
  );
}
