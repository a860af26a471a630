import type { OutputOf } from '@society-gate/core/kit/operation';
import type { Membership, readMe } from '@society-gate/core/members/contract';
import { preferences, tabPreferences } from '../platform/preferences';
import { secrets } from '../platform/secrets';
import { createValue, useValue } from '../state/value';

export type Account = OutputOf<typeof readMe>;

export interface Session extends Account {
  token: string;
  /** The membership that is acting. Missing until the person has one and has chosen it. */
  membership?: Membership;
}

interface Choice {
  userId: string;
  membershipId?: string;
}

const CHOICE_KEY = 'session';

export const session = createValue<Session | undefined>(undefined);

export function useSession(): Session | undefined {
  return useValue(session);
}

/** For code that runs only inside a role's workspace. */
export function acting(): Required<Session> {
  const current = session.get();
  if (!current?.membership) throw new Error('No membership is acting');
  return current as Required<Session>;
}

export function useActing(): Required<Session> {
  useValue(session);
  return acting();
}

function show(account: Account, token: string, membershipId?: string): void {
  const active = account.memberships.filter(({ status }) => status === 'active');
  const membership = active.find(({ id }) => id === membershipId) ?? (active.length === 1 ? active[0] : undefined);
  const choice: Choice = { userId: account.user.id, membershipId: membership?.id };
  // Each browser tab keeps its own choice, and a new tab starts from the latest.
  for (const store of [tabPreferences, preferences]) store.set(CHOICE_KEY, JSON.stringify(choice));
  session.set({ user: account.user, memberships: account.memberships, token, membership });
}

/** Continues as someone who has signed in on this device. It needs no network. */
async function resume({ userId, membershipId }: Choice): Promise<void> {
  const account = preferences.get(`account:${userId}`);
  const token = await secrets.get(`token:${userId}`);
  if (account && token) show(JSON.parse(account), token, membershipId);
}

export async function restoreSession(): Promise<void> {
  const choice = tabPreferences.get(CHOICE_KEY) ?? preferences.get(CHOICE_KEY);
  if (choice) await resume(JSON.parse(choice));
}

export async function beginSession(token: string, account: Account): Promise<void> {
  await secrets.set(`token:${account.user.id}`, token);
  preferences.set(`account:${account.user.id}`, JSON.stringify(account));
  show(account, token);
}

export function updateAccount(account: Account): void {
  const current = session.get();
  const json = JSON.stringify(account);
  if (current?.user.id !== account.user.id) return;
  if (json === JSON.stringify({ user: current.user, memberships: current.memberships })) return;
  preferences.set(`account:${account.user.id}`, json);
  show(account, current.token, current.membership?.id);
}

export function actAs(membershipId: string): void {
  const current = session.get();
  if (current) show(current, current.token, membershipId);
}

/** Forgets a sign-in. The outbox is left alone: what is unsent goes when its author returns. */
export async function endSession({ user, token }: Session): Promise<void> {
  if (session.get()?.token === token) session.set(undefined);
  // Another tab may have signed the same person in again since.
  if ((await secrets.get(`token:${user.id}`)) !== token) return;
  preferences.remove(`account:${user.id}`);
  await secrets.remove(`token:${user.id}`);
}
