import { createMMKV } from 'react-native-mmkv';
import { forgiving, type Preferences } from './preferences.types';

const store = createMMKV({ id: 'preferences' });

export const preferences: Preferences = forgiving({
  get: (key) => store.getString(key),
  set: (key, value) => store.set(key, value),
  remove: (key) => void store.remove(key),
});

const inMemory = new Map<string, string>();

/** A phone has no tabs or reloads: these last until the app is closed. */
export const tabPreferences: Preferences = {
  get: (key) => inMemory.get(key),
  set: (key, value) => void inMemory.set(key, value),
  remove: (key) => void inMemory.delete(key),
};
