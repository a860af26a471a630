import { type Signal, type SignalKind, VIBRATIONS } from './signals.types';

const NOTE_SECONDS = 0.16;
const NOTES_HZ: Record<SignalKind, number[]> = { yes: [660, 990], no: [300, 220, 220], ring: [880, 660, 880, 660] };

let audio: AudioContext | undefined;

export const signal: Signal = (kind) => {
  // A browser stays silent until the page has been touched, and would play the backlog then.
  if (!navigator.userActivation?.hasBeenActive) return;
  navigator.vibrate?.(VIBRATIONS[kind]);
  audio ??= new AudioContext();
  for (const [index, frequency] of NOTES_HZ[kind].entries()) {
    const note = new OscillatorNode(audio, { frequency, type: 'triangle' });
    note.connect(audio.destination);
    note.start(audio.currentTime + index * NOTE_SECONDS);
    note.stop(audio.currentTime + (index + 0.9) * NOTE_SECONDS);
  }
};
