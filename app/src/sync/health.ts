import { createValue } from '../state/value';

/** Judged by whether requests succeed, since a phone can have full bars and no route to the server. */
export const online = createValue(true);

/** Whether the last write to this device's storage failed. */
export const storageFailing = createValue(false);

export class StorageFault extends Error {}

/** Runs a write to the device, so that a failure is always on screen. */
export async function toDisk(write: () => Promise<void>): Promise<void> {
  try {
    await write();
    storageFailing.set(false);
  } catch (cause) {
    storageFailing.set(true);
    throw new StorageFault(String(cause));
  }
}

/** Grows to half a minute, with jitter so that a society's phones do not all return at once. */
export function backoffMs(failures: number): number {
  return Math.min(30_000, 500 * 2 ** failures) * (0.5 + Math.random() / 2);
}
