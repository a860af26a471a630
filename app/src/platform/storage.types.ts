/** Records on the device's disk. */
export interface Shelf {
  readAll(prefix?: string): Promise<Map<string, string>>;
  read(key: string): Promise<string | undefined>;
  /** Null deletes. Rejects if the disk refuses. */
  write(changes: Record<string, string | null>): Promise<void>;
  /** Hears of writes by other browser tabs. */
  onChange(listener: (keys: string[]) => void): void;
}

export type OpenShelf = (name: 'outbox' | 'cache') => Shelf;
