import { createMMKV } from 'react-native-mmkv';
import type { OpenShelf } from './storage.types';

export const openShelf: OpenShelf = (name) => {
  // By default MMKV answers a damaged file by discarding all of it.
  const store = createMMKV({ id: name, recoveryStrategy: 'recover-on-error' });
  return {
    async readAll(prefix = '') {
      const keys = store.getAllKeys().filter((key) => key.startsWith(prefix));
      return new Map(keys.map((key) => [key, store.getString(key) ?? '']));
    },
    read: async (key) => store.getString(key),
    async write(changes) {
      for (const [key, value] of Object.entries(changes)) {
        if (value === null) store.remove(key);
        else store.set(key, value);
      }
    },
    onChange: () => undefined,
  };
};
