import * as v from 'valibot';
import { blankable, digits, freeText, Id, listOf, Nothing } from '../kit/fields';
import { MAX_BLOCK_NAME_LENGTH, MAX_FLAT_NUMBER_LENGTH, tidyPlaceName } from '../kit/flat-names';
import { operation } from '../kit/operation';

export const MAX_FLATS_AT_ONCE = 2000;
export const MAX_FLATS = 20_000;

export const BlockName = v.pipe(freeText(MAX_BLOCK_NAME_LENGTH), v.transform(tidyPlaceName));
export const FlatNumber = v.pipe(freeText(MAX_FLAT_NUMBER_LENGTH), v.transform(tidyPlaceName));
/** Guards see it, so it is too short to be a resident's mobile number. */
export const Extension = digits(/^\d{1,6}$/, 'bad_extension');

export const Occupancy = v.picklist(['owner', 'tenant', 'vacant'], 'required');
export type Occupancy = v.InferOutput<typeof Occupancy>;

export const Block = v.object({ id: v.string(), name: v.string() });
export type Block = v.InferOutput<typeof Block>;

export const Flat = v.object({
  id: v.string(),
  label: v.string(),
  blockId: v.nullable(v.string()),
  block: v.nullable(v.string()),
  number: v.string(),
  extension: v.nullable(v.string()),
  occupancy: Occupancy,
});
export type Flat = v.InferOutput<typeof Flat>;

export const listBlocks = operation({
  name: 'block.list',
  summary: "The society's blocks",
  method: 'GET',
  path: '/blocks',
  access: ['admin'],
  input: Nothing,
  output: listOf(Block),
});

export const addBlock = operation({
  name: 'block.create',
  summary: 'Add a block',
  method: 'POST',
  path: '/blocks',
  access: ['admin'],
  input: v.object({ name: BlockName }),
  output: Block,
  refusals: { block_exists: 409 },
});

export const listFlats = operation({
  name: 'flat.list',
  summary: "The society's flats; for a resident, their own",
  method: 'GET',
  path: '/flats',
  access: ['guard', 'admin', 'resident'],
  input: Nothing,
  output: listOf(Flat),
});

export const addFlats = operation({
  name: 'flat.create',
  summary: 'Add flats to a block, or to a society without blocks; those that exist are left as they are',
  method: 'POST',
  path: '/flats',
  access: ['admin'],
  input: v.object({
    blockId: v.optional(v.nullable(Id), null),
    flats: v.pipe(
      v.array(v.object({ number: FlatNumber, extension: blankable(Extension) })),
      v.minLength(1, 'required'),
      v.maxLength(MAX_FLATS_AT_ONCE, 'too_long'),
    ),
  }),
  output: listOf(Flat),
  refusals: { flat_exists: 409, too_many_flats: 409 },
});

export const editFlat = operation({
  name: 'flat.update',
  summary: "Change a flat's number, intercom extension and occupancy",
  method: 'PUT',
  path: '/flats/:id',
  access: ['admin'],
  input: v.object({ id: Id, number: FlatNumber, extension: blankable(Extension), occupancy: Occupancy }),
  output: Flat,
  refusals: { flat_exists: 409 },
});
