import { forgiving, type Preferences } from './preferences.types';

function over(storage: Storage): Preferences {
  return forgiving({
    get: (key) => storage.getItem(key) ?? undefined,
    set: (key, value) => storage.setItem(key, value),
    remove: (key) => storage.removeItem(key),
  });
}

export const preferences: Preferences = over(localStorage);
export const tabPreferences: Preferences = over(sessionStorage);
