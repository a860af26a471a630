import { type Block, type Flat, listBlocks, listFlats } from '@society-gate/core/flats/contract';
import { flatSearch } from '@society-gate/core/flats/search';
import { type SyncedSet, useRows } from '../../sync/sets';

export const flatSet: SyncedSet<Flat> = { name: 'flats', read: listFlats, topic: 'flats' };
export const blockSet: SyncedSet<Block> = { name: 'blocks', read: listBlocks, topic: 'blocks' };

type Search = (typed: string) => Flat[];

const searches = new WeakMap<readonly Flat[], Search>();

/** Indexing thousands of flats is slow on a cheap phone, so every screen shares one index until the flats change. */
export function searchOf(flats: readonly Flat[]): Search {
  const search = searches.get(flats) ?? flatSearch(flats);
  searches.set(flats, search);
  return search;
}

export function useFlatSearch(): Search {
  return searchOf(useRows(flatSet));
}
