import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createValue, useValue } from '../state/value';
import { Button } from './Button';
import { Column } from './layout';
import type { Offer } from './Notice';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SPACE } from './tokens';

interface Message {
  text: string;
  action?: Offer;
  durationMs?: number;
}

const shown = createValue<Message | undefined>(undefined);

export function showToast(message: Message): void {
  shown.set(message);
  setTimeout(() => shown.get() === message && shown.set(undefined), message.durationMs ?? 4000);
}

/** Drawn by each Screen just above its footer, so that it never covers the main action. */
export function Toast(): ReactElement | null {
  const message = useValue(shown);
  const theme = useTheme();
  if (!message) return null;
  const { text, action } = message;
  function act(): void {
    shown.set(undefined);
    action?.onPress();
  }
  return (
    <View role="status" style={[styles.toast, { backgroundColor: theme.text }]}>
      <Column grow>
        <Text colour={theme.ground}>{text}</Text>
      </Column>
      {action && <Button label={action.label} onPress={act} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    marginTop: SPACE.s,
    padding: SPACE.s,
    paddingLeft: SPACE.m,
    borderRadius: RADIUS,
  },
});
