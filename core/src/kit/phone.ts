import { compact } from './digits';

/** Matched whole, so an eleven-digit slip is refused and never trimmed into a stranger's number. */
const MOBILE = /^(?:\+910?|0091|091|91|0)?([6-9]\d{9})$/;

/** An Indian mobile number in E.164 form, or undefined if the text is not exactly one. */
export function parsePhone(text: string): string | undefined {
  const digits = MOBILE.exec(compact(text).replace(/[().]/g, ''))?.[1];
  return digits && `+91${digits}`;
}

export function formatPhone(phone: string): string {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, '$1 $2');
}
