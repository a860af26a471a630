export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** India has one time zone and no daylight saving. */
export const INDIA_OFFSET_MS = 5.5 * HOUR_MS;

/** A moment as `toISOString` writes it. Two of them compare rightly as text. */
export type Instant = string;

export function instant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function later(from: Instant, byMs: number): Instant {
  return instant(Date.parse(from) + byMs);
}

export function earlier(a: Instant, b: Instant): Instant {
  return a.localeCompare(b) < 0 ? a : b;
}

export function clamp(moment: Instant, earliest: Instant, latest: Instant): Instant {
  if (moment > latest) return latest;
  return moment < earliest ? earliest : moment;
}

/** The calendar day in India, as YYYY-MM-DD. */
export function indiaDay(moment: Instant): string {
  return later(moment, INDIA_OFFSET_MS).slice(0, 10);
}

export function startOfIndiaDay(day: string): Instant {
  return instant(Date.parse(day) - INDIA_OFFSET_MS);
}
