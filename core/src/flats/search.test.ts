import { expect, test } from 'vitest';
import { flatSearch } from './search';

const search = flatSearch(
  ['B-101', 'A-1010', 'A-101', 'A-1101', 'A-20', 'A-3'].map((label) => ({ label, number: label.slice(2) })),
);
const labels = (typed) => search(typed).map(({ label }) => label);

test('the exact number comes first, and flats sort as people count', () => {
  expect(labels('१०१')).toEqual(['A-101', 'B-101', 'A-1010', 'A-1101']);
  expect(labels('b 1')).toEqual(['B-101']);
  expect(labels('').slice(0, 3)).toEqual(['A-3', 'A-20', 'A-101']);
});
