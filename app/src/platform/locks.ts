import type { Exclusively } from './locks.types';

/** A phone runs one copy of the app. */
export const exclusively: Exclusively = (_, job) => job();
