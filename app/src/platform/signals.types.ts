export type SignalKind = 'yes' | 'no' | 'ring';

/** A sound and a vibration, for someone who is not looking at the screen. `text` says what happened. */
export type Signal = (kind: SignalKind, text: string) => void;

/** Milliseconds on, off, on… */
export const VIBRATIONS: Record<SignalKind, number[]> = {
  yes: [120, 80, 120],
  no: [600],
  ring: [300, 150, 300, 150, 300],
};
