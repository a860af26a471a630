import * as v from 'valibot';
import { Nothing, Phone, SixDigitCode } from '../kit/fields';
import { operation } from '../kit/operation';

export const RESEND_WAIT_SECONDS = 30;

export const Language = v.picklist(['hi', 'en']);
export type Language = v.InferOutput<typeof Language>;

export const User = v.object({
  id: v.string(),
  phone: v.string(),
  name: v.string(),
  language: Language,
  createdAt: v.string(),
});
export type User = v.InferOutput<typeof User>;

export const requestCode = operation({
  name: 'auth.request_code',
  summary: 'Send a one-time code to a phone',
  method: 'POST',
  path: '/auth/otp',
  access: 'anyone',
  input: v.object({ phone: Phone, language: v.optional(Language, 'hi') }),
  output: v.object({ resendAfterSeconds: v.number() }),
  refusals: { sms_unavailable: 424 },
});

export const verifyCode = operation({
  name: 'auth.sign_in',
  summary: 'Exchange a one-time code for a token',
  method: 'POST',
  path: '/auth/verify',
  access: 'anyone',
  input: v.object({ phone: Phone, code: SixDigitCode }),
  output: v.object({ token: v.string() }),
  refusals: { wrong_code: 401 },
});

export const signOut = operation({
  name: 'auth.sign_out',
  summary: "End this device's sign-in",
  method: 'POST',
  path: '/auth/sign-out',
  access: 'user',
  input: Nothing,
  output: Nothing,
});

export const setLanguage = operation({
  name: 'user.set_language',
  summary: 'Choose the language of alerts',
  method: 'PUT',
  path: '/me/language',
  access: 'user',
  input: v.object({ language: Language }),
  output: Nothing,
});
