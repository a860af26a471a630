import { type Block, type Flat, listBlocks, listFlats } from '@society-gate/core/flats/contract';
import type { SyncedSet } from '../../sync/sets';

export const flatSet: SyncedSet<Flat> = { name: 'flats', read: listFlats, topic: 'flats' };
export const blockSet: SyncedSet<Block> = { name: 'blocks', read: listBlocks, topic: 'blocks' };
