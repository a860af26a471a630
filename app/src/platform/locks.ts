import type { Exclusively } from './locks.types';
import { inTurn } from './turns';

/** A phone runs one copy of the app. */
export const exclusively: Exclusively = inTurn;
