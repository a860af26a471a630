import * as v from 'valibot';
import { operation, ROLES, Upload } from '../kit/operation';
import { FILE_REFUSALS, ROW_PROBLEMS } from './problems';

export const MAX_ROSTER_ROWS = 2000;
export const MAX_ROSTER_BYTES = 2 * 1024 * 1024;

export const RosterRow = v.object({
  line: v.number(),
  block: v.nullable(v.string()),
  flat: v.nullable(v.string()),
  name: v.string(),
  phone: v.string(),
  role: v.picklist(ROLES),
  /** Set where the file said owner or tenant instead of resident. */
  occupancy: v.nullable(v.picklist(['owner', 'tenant'])),
});
export type RosterRow = v.InferOutput<typeof RosterRow>;

export const RosterError = v.object({ line: v.number(), code: v.picklist(ROW_PROBLEMS) });
export type RosterError = v.InferOutput<typeof RosterError>;

export const RosterResult = v.object({
  rows: v.array(v.object({ ...RosterRow.entries, isNew: v.boolean() })),
  errors: v.array(RosterError),
  newBlocks: v.number(),
  newFlats: v.number(),
});
export type RosterResult = v.InferOutput<typeof RosterResult>;

const rosterUpload = {
  method: 'POST',
  access: ['admin'],
  input: Upload,
  output: RosterResult,
  maxUploadBytes: MAX_ROSTER_BYTES,
  refusals: { ...FILE_REFUSALS, too_many_flats: 409 },
} as const;

export const previewRoster = operation({
  ...rosterUpload,
  name: 'roster.preview',
  summary: 'What importing this CSV file or Excel workbook would do',
  path: '/roster/preview',
});

export const importRoster = operation({
  ...rosterUpload,
  name: 'roster.import',
  summary: 'Invite everyone in a roster, making the blocks and flats that are missing',
  path: '/roster/import',
});
