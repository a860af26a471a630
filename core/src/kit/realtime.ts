import * as v from 'valibot';
import { Nothing } from './fields';
import { operation, ROLES } from './operation';

/** What the server sends on `/ws`. `ready`, `heartbeat` and `resync` have no channel or payload. */
export interface SocketMessage {
  channel?: string;
  event: string;
  payload?: unknown;
}

export const HEARTBEAT_MS = 20_000;

/** The close code that asks for a new connection at once, because the person's memberships changed. */
export const ACCESS_CHANGED = 4000;
export const SIGNED_OUT = 4001;

interface Holder {
  role: string;
  societyId: string;
  flatId: string | null;
}

/** The channel that carries a membership's own traffic, if its role has one. */
export function channelName({ role, societyId, flatId }: Holder): string | undefined {
  if (role === 'resident') return `flat:${flatId}`;
  if (role === 'guard') return `society:${societyId}:gate`;
  return role === 'admin' ? `society:${societyId}:office` : undefined;
}

export const readRevisions = operation({
  name: 'revisions.read',
  summary: 'A number for each slow-changing set, which grows whenever the set changes',
  method: 'GET',
  path: '/revisions',
  access: ROLES,
  input: Nothing,
  output: v.record(v.string(), v.number()),
});
