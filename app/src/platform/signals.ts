import { Vibration } from 'react-native';
import { alerts } from './alerts';
import { type Signal, VIBRATIONS } from './signals.types';

const SHOWN_MS = 3000;

/** The sound is the system's own, from a brief notification. A ring already comes with one. */
export const signal: Signal = (kind, text) => {
  Vibration.vibrate([0, ...VIBRATIONS[kind]]);
  if (kind === 'ring') return;
  const channel = { id: 'signal', name: 'गेट · Gate', loud: true };
  alerts.show({ id: 'signal', title: text, body: '', data: {}, channel, actions: [] }).catch(() => undefined);
  setTimeout(() => alerts.withdraw('signal'), SHOWN_MS);
};
