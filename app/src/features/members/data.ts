import { listMembers, type Member } from '@society-gate/core/members/contract';
import type { SyncedSet } from '../../sync/sets';

export const memberSet: SyncedSet<Member> = { name: 'members', read: listMembers, topic: 'members' };
