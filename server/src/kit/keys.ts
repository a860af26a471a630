import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';

/** Every key and keyed hash comes from the server's one secret, each under its own purpose. */
export type Keyed = (purpose: string, ...parts: string[]) => Buffer;

export function keyedBy(secret: string): Keyed {
  return (...parts) => createHmac('sha256', secret).update(JSON.stringify(parts)).digest();
}

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export function seal(key: Buffer, plain: Uint8Array): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key, nonce);
  return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

export function unseal(key: Buffer, sealed: Buffer): Buffer {
  const cipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_BYTES));
  cipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  return Buffer.concat([cipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), cipher.final()]);
}
