import type { ReactElement } from 'react';
import { Notice } from '../ui/Notice';
import type { Action } from './action';

/** Shows why an action failed, if it did. */
export function Problem({ of }: { of: Action }): ReactElement | null {
  return of.problem ? <Notice tone="no" text={of.problem} /> : null;
}
