import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from './format';
import { Column } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';
import { useTheme } from './theme';
import { SPACE } from './tokens';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  detail?: string;
  disabled?: boolean;
}

/** Not the platform's Switch, which is smaller than a guard's touch target: here the whole row is pressed. */
export function Toggle({ label, value, onChange, detail, disabled }: Props): ReactElement {
  const theme = useTheme();
  const edge = value ? theme.main : theme.quiet;
  return (
    <Touch
      role="switch"
      label={joinDetails(label, detail)}
      selected={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, { minHeight: theme.target }]}
    >
      <Column grow gap="none">
        <Text variant="label">{label}</Text>
        {detail ? <Text variant="quiet">{detail}</Text> : null}
      </Column>
      <View
        style={[styles.track, value && styles.on, { borderColor: edge, backgroundColor: value ? edge : theme.card }]}
      >
        <View style={[styles.thumb, { backgroundColor: value ? theme.onFill : edge }]}>
          {value && <Check color={theme.main} size={16} strokeWidth={3} />}
        </View>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  track: { width: 52, padding: 3, borderWidth: 2, borderRadius: 16 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderRadius: 11 },
});
