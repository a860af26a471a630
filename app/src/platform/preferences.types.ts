/** Small values that are needed before the first screen is drawn. */
export interface Preferences {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
}

/** A full disk must not stop the app. A value that cannot be stored holds until the app closes. */
export function forgiving(store: Preferences): Preferences {
  const unsaved = new Map<string, string>();
  return {
    get: (key) => unsaved.get(key) ?? store.get(key),
    set(key, value) {
      try {
        store.set(key, value);
        unsaved.delete(key);
      } catch {
        unsaved.set(key, value);
      }
    },
    remove(key) {
      unsaved.delete(key);
      store.remove(key);
    },
  };
}
