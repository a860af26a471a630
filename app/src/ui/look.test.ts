import { expect, test } from 'vitest';
import { formatCount, formatCountdown, formatWhen } from './format';
import { THEMES } from './tokens';

function luminance(hex) {
  const [r, g, b] = hex
    .match(/\w\w/g)
    .map((pair) => Number.parseInt(pair, 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

test.each([
  ['everyday', 4.5],
  ['guard', 7],
])('the %s theme’s words keep a contrast of %d', (name, least) => {
  const { text, quiet, main, onFill, ground, card, tones } = THEMES[name];
  const inks = [text, quiet, main, ...Object.values(tones).map(({ ink }) => ink)];
  const pairs = [
    ...inks.flatMap((ink) => [
      [ink, ground],
      [ink, card],
    ]),
    ...Object.values(tones).flatMap(({ ink, wash }) => [
      [ink, wash],
      [quiet, wash],
    ]),
    [onFill, main],
    [onFill, tones.yes.ink],
  ];
  for (const pair of pairs)
    expect(Math.max(...pair.map(luminance)) / Math.min(...pair.map(luminance)), `${pair}`).toBeGreaterThanOrEqual(
      least,
    );
});

test('times are India’s, and numbers group the Indian way', () => {
  expect(formatWhen('2027-03-09T19:00:00.000Z', '2027-03-10T04:00:00.000Z', 'hi')).toBe('रात 12:30');
  expect(formatWhen('2027-03-09T08:05:00.000Z', '2027-03-10T04:00:00.000Z', 'en')).toBe('9 Mar, 1:35 pm');
  expect([999, 1000, 12_345_678].map(formatCount)).toEqual(['999', '1,000', '1,23,45,678']);
  expect([271_500, -5].map(formatCountdown)).toEqual(['4:32', '0:00']);
});
