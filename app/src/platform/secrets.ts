import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { Secrets } from './secrets.types';

export const secrets: Secrets = {
  async get(service) {
    const stored = await getGenericPassword({ service });
    return stored ? stored.password : undefined;
  },
  async set(service, value) {
    // Readable while the phone is locked, for a notification's buttons, and never copied to another phone.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword('society-gate', value, { service, accessible })))
      throw new Error('The keychain refused');
  },
  remove: async (service) => void (await resetGenericPassword({ service })),
};
