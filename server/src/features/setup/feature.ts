import { timingSafeEqual } from 'node:crypto';
import { Refusal } from '@society-gate/core/kit/refusal';
import { setUpSociety } from '@society-gate/core/setup/contract';
import { sql } from 'kysely';
import { type Feature, handle } from '../../kit/feature';
import { findUser } from '../auth/users';
import { accept } from '../members/invitations';
import { foundSociety, serverIsEmpty, setupToken } from './found-society';

export const setup: Feature = {
  handlers: [
    handle(setUpSociety, async (work, { token, adminName, ...details }, { userId }) => {
      const { keyed } = work.services;
      if (!timingSafeEqual(keyed('compare', token), keyed('compare', setupToken(keyed)))) {
        throw new Refusal('bad_setup_link');
      }
      await sql`select pg_advisory_xact_lock(hashtext('setup link'))`.execute(work.db);
      if (!(await serverIsEmpty(work))) throw new Refusal('bad_setup_link');
      const user = await findUser(work, userId);
      const founded = await foundSociety(work, details, { name: adminName, phone: user.phone });
      await accept(work, founded.membershipId, user);
      return founded;
    }),
  ],
};
