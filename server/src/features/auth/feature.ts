import { requestCode, setLanguage, signOut, verifyCode } from '@society-gate/core/auth/contract';
import { type Feature, handle } from '../../kit/feature';
import { forgetExpiredCodes, sendCode, spendCode } from './one-time-codes';
import { endSignIn, startSignIn } from './sign-ins';
import { userIdFor } from './users';

export const auth: Feature = {
  handlers: [
    handle(requestCode, (work, { phone, language }, { address }) =>
      sendCode(work, { phone, purpose: 'sign_in' }, { address, language }),
    ),

    handle(verifyCode, async (work, { phone, code }) => {
      await spendCode(work, { phone, purpose: 'sign_in' }, code);
      return { token: await startSignIn(work, await userIdFor(work, phone)) };
    }),

    handle(signOut, async (work, _, { signInId }) => {
      await endSignIn(work, signInId);
      return {};
    }),

    handle(setLanguage, async (work, { language }, { userId }) => {
      await work.db.updateTable('appUser').set({ language }).where('id', '=', userId).execute();
      work.audit('user.update', userId, { fields: ['language'] });
      return {};
    }),
  ],
  sweeps: [forgetExpiredCodes],
};
