import type { Exclusively } from './locks.types';
import { inTurn } from './turns';

/** A page on plain HTTP has no locks. Idempotency keys then make a second tab's send harmless. */
export const exclusively: Exclusively = async (name, job) =>
  navigator.locks ? navigator.locks.request(name, job) : inTurn(name, job);
