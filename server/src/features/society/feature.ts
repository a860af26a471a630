import { listGates } from '@society-gate/core/society/contract';
import { type Feature, handle } from '../../kit/feature';

export const society: Feature = {
  handlers: [
    handle(listGates, async ({ db, societyId }) => ({
      items: await db.selectFrom('gate').selectAll().where('societyId', '=', societyId).orderBy('createdAt').execute(),
    })),
  ],
};
