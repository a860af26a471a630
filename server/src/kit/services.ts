import type { Language } from '@society-gate/core/auth/contract';
import type { Logger } from 'pino';
import type { Database } from './database/database';
import type { Hub } from './hub';
import type { Keyed } from './keys';
import type { Tokens } from './tokens';

export interface OtpSender {
  send(message: { phone: string; code: string; language: Language }): Promise<void>;
}

export interface PushMessage {
  /** The device, by its sign-in. */
  to: string;
  title: string;
  body: string;
  data: Record<string, string>;
  categoryId: string;
}

export interface PushSender {
  send(message: PushMessage): Promise<void>;
}

export interface PhotoStore {
  put(societyId: string, id: string, jpeg: Uint8Array): Promise<void>;
  get(societyId: string, id: string): Promise<Buffer | undefined>;
  remove(societyId: string, id: string): Promise<void>;
}

/** Everything outside the code that an operation can touch. */
export interface Services {
  db: Database;
  /** Milliseconds since 1970. Nothing else reads the time, so tests can move it. */
  clock: () => number;
  keyed: Keyed;
  tokens: Tokens;
  hub: Hub;
  log: Logger;
  otpSender: OtpSender;
  pushSender: PushSender;
  photoStore: PhotoStore;
  smsPerDay: number;
}
