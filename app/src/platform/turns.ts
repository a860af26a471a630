import type { Exclusively } from './locks.types';

const lastJobs = new Map<string, Promise<unknown>>();

/** Runs jobs of one name one after another, within this copy of the app. */
export const inTurn: Exclusively = (name, job) => {
  const result = (lastJobs.get(name) ?? Promise.resolve()).then(job);
  // A failure is for its own caller, and must not stop the jobs behind it.
  const settled = result.catch(() => undefined);
  lastJobs.set(name, settled);
  return result;
};
