import type { Language } from '@society-gate/core/auth/contract';
import { INDIA_OFFSET_MS, type Instant, indiaDay } from '@society-gate/core/kit/time';

// Written out because Intl has no spoken Hindi for the parts of the day, and differs between phones.
const MONTHS: Record<Language, string[]> = {
  hi: 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर'.split(' '),
  en: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
};

/** A date whose UTC fields read as India's wall clock. */
function inIndia(moment: Instant): Date {
  return new Date(Date.parse(moment) + INDIA_OFFSET_MS);
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function partOfDay(hour: number): string {
  if (hour < 4 || hour >= 20) return 'रात';
  if (hour < 12) return 'सुबह';
  return hour < 16 ? 'दोपहर' : 'शाम';
}

export function formatTime(moment: Instant, language: Language): string {
  const date = inIndia(moment);
  const hour = date.getUTCHours();
  const clock = `${hour % 12 || 12}:${twoDigits(date.getUTCMinutes())}`;
  return language === 'hi' ? `${partOfDay(hour)} ${clock}` : `${clock} ${hour < 12 ? 'am' : 'pm'}`;
}

export function formatDay(moment: Instant, language: Language): string {
  const date = inIndia(moment);
  return `${date.getUTCDate()} ${MONTHS[language][date.getUTCMonth()]}`;
}

/** The time, with the day unless it is today. */
export function formatWhen(moment: Instant, now: Instant, language: Language): string {
  const time = formatTime(moment, language);
  return indiaDay(moment) === indiaDay(now) ? time : `${formatDay(moment, language)}, ${time}`;
}

export function formatCountdown(ms: number): string {
  const seconds = Math.max(0, Math.ceil(ms / 1000));
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
}

/** Grouped the Indian way: 1,23,456. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
}

export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
