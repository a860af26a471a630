const DOUBLE_TAP_MS = 600;

const lastTaps = new Map<string, { cardId: string; atMs: number }>();

/** A tap takes its card away and slides the next one under the finger, so a double tap would act on a stranger. */
export function isSecondTap(button: string, cardId: string): boolean {
  const last = lastTaps.get(button);
  if (last && last.cardId !== cardId && Math.abs(Date.now() - last.atMs) < DOUBLE_TAP_MS) return true;
  lastTaps.set(button, { cardId, atMs: Date.now() });
  return false;
}
