import { compact } from '../kit/digits';
import { placeSortKey } from '../kit/flat-names';
import type { Flat } from './contract';

type Named = Pick<Flat, 'label' | 'number'>;

function plain(text: string): string {
  return compact(text).toUpperCase().replaceAll('/', '');
}

/** Indexes flats once, and gives a search in counting order: the exact number first, then those that start with it. */
export function flatSearch<Item extends Named>(flats: readonly Item[]): (typed: string) => Item[] {
  const index = flats
    .map((flat) => ({ flat, order: placeSortKey(flat.label), label: plain(flat.label), number: plain(flat.number) }))
    .sort((a, b) => (a.order < b.order ? -1 : 1));
  return (typed) => {
    const wanted = plain(typed);
    const ranks: Item[][] = [[], [], []];
    for (const { flat, label, number } of index) {
      if (number === wanted || label === wanted) ranks[0]?.push(flat);
      else if (number.startsWith(wanted) || label.startsWith(wanted)) ranks[1]?.push(flat);
      else if (label.includes(wanted)) ranks[2]?.push(flat);
    }
    return ranks.flat();
  };
}
