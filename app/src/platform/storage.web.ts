import { openDB } from 'idb';
import type { OpenShelf } from './storage.types';

const RECORDS = 'records';

export const openShelf: OpenShelf = (name) => {
  const database = openDB(name, 1, { upgrade: (fresh) => void fresh.createObjectStore(RECORDS) });
  const otherTabs = new BroadcastChannel(name);
  // Asks the browser not to evict unsent entries when space runs short.
  if (name === 'outbox') navigator.storage?.persist();
  return {
    async readAll(prefix = '') {
      const { store } = (await database).transaction(RECORDS);
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
      return new Map(keys.map((key, index) => [String(key), values[index]]));
    },
    read: async (key) => (await database).get(RECORDS, key),
    async write(changes) {
      const { store, done } = (await database).transaction(RECORDS, 'readwrite', { durability: 'strict' });
      const writes = Object.entries(changes).map(([key, value]) =>
        value === null ? store.delete(key) : store.put(value, key),
      );
      await Promise.all([...writes, done]);
      otherTabs.postMessage(Object.keys(changes));
    },
    onChange: (listener) => otherTabs.addEventListener('message', ({ data }) => listener(data)),
  };
};
