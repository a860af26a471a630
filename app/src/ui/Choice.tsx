import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from './Input';
import { Column } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';
import { useTheme } from './theme';
import { SMALL_TARGET, SPACE } from './tokens';

interface ChipProps extends Pick<ComponentProps<typeof Touch>, 'label' | 'onPress' | 'selected' | 'role'> {
  /** Makes it a chip that a tap takes away, and is what a screen reader says. */
  removeLabel?: string;
}

export function Chip({ label, removeLabel, ...touch }: ChipProps): ReactElement {
  const theme = useTheme();
  const ink = touch.selected ? theme.onFill : theme.text;
  const look = {
    backgroundColor: touch.selected ? theme.main : theme.card,
    borderColor: touch.selected ? theme.main : theme.edge,
  };
  return (
    <Touch {...touch} label={removeLabel ?? label} style={[styles.chip, look]}>
      <Text variant="label" colour={ink}>
        {label}
      </Text>
      {removeLabel && <X color={ink} size={20} />}
    </Touch>
  );
}

interface ChoiceProps<Value> {
  label: string;
  /** For a filter whose options explain themselves. */
  hideLabel?: boolean;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
  error?: string;
}

export function Choice<Value>({ label, hideLabel, options, value, onChange, error }: ChoiceProps<Value>): ReactElement {
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text variant="quiet" bold>
          {label}
        </Text>
      )}
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      <FieldError text={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: SMALL_TARGET,
    minWidth: SMALL_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: SMALL_TARGET / 2,
    borderWidth: 1,
  },
});
