import type { Language } from '@society-gate/core/auth/contract';
import { host } from '../platform/host';
import { preferences } from '../platform/preferences';
import { createValue, useValue } from '../state/value';

export type Words<T> = Record<Language, T>;

/** Hindi until the person says otherwise, since many Hindi speakers' phones are set to English. */
export const language = createValue<Language>(preferences.get('language') === 'en' ? 'en' : 'hi');
host.announceLanguage(language.get());

export function setLanguage(next: Language): void {
  language.set(next);
  host.announceLanguage(next);
  preferences.set('language', next);
}

export function useLanguage(): Language {
  return useValue(language);
}

/** The compiler holds the English to the keys and parameters of the Hindi. */
export function defineWords<T>(words: { hi: T; en: NoInfer<T> }): Words<T> {
  return words;
}

export function useWords<T>(words: Words<T>): T {
  return words[useLanguage()];
}

export function wordsNow<T>(words: Words<T>): T {
  return words[language.get()];
}
