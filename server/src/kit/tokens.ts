import { subtle } from 'node:crypto';
import { Refusal } from '@society-gate/core/kit/refusal';
import { jwtVerify, SignJWT } from 'jose';
import type { Keyed } from './keys';

export interface Bearer {
  userId: string;
  signInId: string;
}

export interface Tokens {
  issue(bearer: Bearer): Promise<string>;
  verify(token: string | undefined): Promise<Bearer>;
}

/** A token has no expiry, since a gate phone must work for days offline. Each use checks its sign-in instead. */
export async function createTokens(keyed: Keyed): Promise<Tokens> {
  const key = await subtle.importKey('raw', keyed('token'), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
  return {
    issue: ({ userId, signInId }) =>
      new SignJWT({ sid: signInId }).setProtectedHeader({ alg: 'HS256' }).setSubject(userId).sign(key),
    async verify(token) {
      try {
        const { payload } = await jwtVerify<{ sub: string; sid: string }>(token ?? '', key, { algorithms: ['HS256'] });
        return { userId: payload.sub, signInId: payload.sid };
      } catch {
        throw new Refusal('signed_out');
      }
    },
  };
}
