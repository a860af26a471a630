import { readInbox } from '@society-gate/core/alerts/contract';
import { type Feature, handle } from '../../kit/feature';

const INBOX_SIZE = 50;

export const alerts: Feature = {
  handlers: [
    handle(readInbox, async ({ db, now }, _, { signInId }) => ({
      items: await db
        .selectFrom('delivery')
        .selectAll()
        .where('signInId', '=', signInId)
        .where('expiresAt', '>', now)
        .orderBy('expiresAt', 'desc')
        .limit(INBOX_SIZE)
        .execute(),
    })),
  ],
};
