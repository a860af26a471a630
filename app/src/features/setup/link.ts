import { host } from '../../platform/host';
import { tabPreferences } from '../../platform/preferences';
import { createValue } from '../../state/value';

const KEY = 'setup-token';

/** Kept through sign-in and a reload, until the society is made. */
export const setupToken = createValue(host.takeLinkParameter('setup') ?? tabPreferences.get(KEY));

function remember(): void {
  const token = setupToken.get();
  if (token) tabPreferences.set(KEY, token);
  else tabPreferences.remove(KEY);
}

remember();
setupToken.subscribe(remember);
