import { latinDigits, withoutInvisibleMarks } from './digits';

const MOBILE_WITH_COUNTRY_CODE = /\+91[\s-]?[6-9]\d{4}[\s-]?\d{5}(?!\d)/g;
const GROUPED_IN_FOURS = /(?<!\d)\d{4}(?:[\s./_,\u2010-\u2015-]*\d{4}){2,3}(?!\d)/;
const DIGIT_RUNS = /\d(?:[\s\u2010-\u2015-]?\d)*/g;

/** Whether text holds something shaped like an Aadhaar number (12 digits) or its virtual ID (16). */
export function holdsAadhaar(text: string): boolean {
  const plain = latinDigits(withoutInvisibleMarks(text)).replace(MOBILE_WITH_COUNTRY_CODE, 'phone');
  const runLengths = (plain.match(DIGIT_RUNS) ?? []).map((run) => run.replace(/\D/g, '').length);
  return GROUPED_IN_FOURS.test(plain) || runLengths.includes(12) || runLengths.includes(16);
}
