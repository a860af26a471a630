import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { holdsAadhaar } from './aadhaar';
import { Name } from './fields';
import { parsePhone } from './phone';
import { parsePlate } from './plate';
import { indiaDay } from './time';

fc.configureGlobal({ seed: 1 });

const inDevanagari = (text) => text.replace(/\d/g, (digit) => '०१२३४५६७८९'[digit]);
const eitherScript = fc.constantFrom(String, inDevanagari);
const mobile = fc.stringMatching(/^[6-9][0-9]{9}$/);

test('a mobile number is the same however it is written', () => {
  const prefix = fc.constantFrom('', '0', '91', '+91', '+91-', '(+91) ', '\u202a+91 ');
  fc.assert(
    fc.property(mobile, prefix, fc.constantFrom('', ' ', '-'), eitherScript, (digits, start, gap, script) => {
      expect(parsePhone(script(start + digits.slice(0, 5) + gap + digits.slice(5)))).toBe(`+91${digits}`);
    }),
  );
});

test('a digit too many or too few is never turned into a number', () => {
  fc.assert(
    fc.property(mobile, fc.nat(9), (digits, extra) => {
      expect([parsePhone(digits + extra), parsePhone(digits.slice(1))]).toEqual([undefined, undefined]);
    }),
  );
  expect(parsePhone('9198765432')).toBe('+919198765432');
});

test('an Aadhaar number or virtual ID is found in any grouping and script', () => {
  const number = fc.stringMatching(/^([0-9]{12}|[0-9]{16})$/);
  fc.assert(
    fc.property(number, fc.constantFrom('', ' ', '-', '.', ' - '), eitherScript, (digits, gap, script) => {
      expect(holdsAadhaar(`ID ${script(digits.match(/.{4}/g).join(gap))}.`)).toBe(true);
    }),
  );
});

test.each(['Flat 1204', 'Call 98765 43210', 'Call +91 98765 43210', 'D’Souza', 'श्\u200dरी राम'])(
  '%s is accepted as it is',
  (text) => {
    expect(v.parse(Name, ` ${text} `)).toBe(text);
  },
);

test('plates lose their spaces and keep any pattern', () => {
  expect(['22 bh 1234 ab', 'DL-3C-AB-१२३४', 'AB123', 'UP32/1234'].map(parsePlate)).toEqual([
    '22BH1234AB',
    'DL3CAB1234',
    undefined,
    undefined,
  ]);
});

test('the day changes at midnight in India', () => {
  expect(['2027-03-09T18:29:59.999Z', '2027-03-09T18:30:00.000Z'].map(indiaDay)).toEqual(['2027-03-09', '2027-03-10']);
});
