import { type Instant, instant } from '@society-gate/core/kit/time';
import { useEffect, useState } from 'react';
import { preferences } from '../platform/preferences';

const OFFSET_KEY = 'clock-offset-ms';

let offsetMs = Number(preferences.get(OFFSET_KEY) ?? 0);

/** The server's time, as well as this device knows it. Cheap phones' clocks are often minutes out. */
export function now(): Instant {
  return instant(Date.now() + offsetMs);
}

/** Keeps the offset unless the reply proves it wrong, so that a slow reply cannot spoil a good one. */
export function learnServerTime(serverMs: number, sentMs: number, receivedMs: number): void {
  if (serverMs >= sentMs + offsetMs && serverMs <= receivedMs + offsetMs) return;
  offsetMs = Math.round(serverMs - (sentMs + receivedMs) / 2);
  preferences.set(OFFSET_KEY, String(offsetMs));
}

/** The time, with a new render at each interval. */
export function useNow(everyMs: number): Instant {
  const [, setTick] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTick((tick) => tick + 1), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now();
}
