import type { Logger } from 'pino';
import type { OtpSender } from '../kit/services';

/** Writes each code to the log, so that sign-in works with no SMS provider. */
export function logOtpSender(log: Logger): OtpSender {
  return { send: async ({ phone, code }) => log.info({ phone, code }, 'one-time code') };
}
