import { setLanguage, signOut } from '@society-gate/core/auth/contract';
import { readMe } from '@society-gate/core/members/contract';
import { send } from '../../sync/client';
import { toDisk } from '../../sync/health';
import { flushOutbox } from '../../sync/sender';
import { beginSession, endSession, session } from '../../sync/session';
import { language } from '../../ui/language';

export async function signInWith(token: string): Promise<void> {
  const account = await send(readMe, {}, { token });
  await toDisk(() => beginSession(token, account));
}

/** Needs the network, since a sign-in that only this device forgot would stay live on the server. */
export async function signOutHere(): Promise<void> {
  const current = session.get();
  await flushOutbox();
  await send(signOut, {});
  if (current) await endSession(current);
}

/** The server words its alerts in the language that the app is in. */
export function shareLanguage(): void {
  const user = session.get()?.user;
  // Nothing depends on it at once, and the next start tries again.
  if (user && user.language !== language.get()) send(setLanguage, { language: language.get() }).catch(() => undefined);
}
