import type { Visit } from '@society-gate/core/visits/contract';
import { type Draft, enqueueUndoable, UNDO_MS } from '../../../sync/writes';
import { wordsNow } from '../../../ui/language';
import { showToast } from '../../../ui/Toast';
import { commonWords } from '../../../ui/words';

/** The visitor is still outside for this flat, and has not been turned away. */
export function isUnfinished({ state }: Visit): boolean {
  return state === 'pending' || state === 'expired' || state === 'approved';
}

export async function withUndo(drafts: readonly Draft[], text: string): Promise<void> {
  const undo = await enqueueUndoable(drafts);
  // If the disk refuses the undo, the storage banner says so.
  const action = { label: wordsNow(commonWords).undo, onPress: () => undo().catch(() => undefined) };
  showToast({ text, action, durationMs: UNDO_MS });
}
