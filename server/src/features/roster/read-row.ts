import { BlockName, FlatNumber } from '@society-gate/core/flats/contract';
import { holdsAadhaar } from '@society-gate/core/kit/aadhaar';
import { latinDigits } from '@society-gate/core/kit/digits';
import { Name } from '@society-gate/core/kit/fields';
import { parsePhone } from '@society-gate/core/kit/phone';
import type { RosterRow } from '@society-gate/core/roster/contract';
import type { RowProblem } from '@society-gate/core/roster/problems';
import * as v from 'valibot';
import { type Column, plainWord } from './columns';

type Standing = Pick<RosterRow, 'role' | 'occupancy'>;

const STANDINGS: [RegExp, Standing][] = [
  [/^(|resident|member|family|familymember|निवासी|सदस्य|परिवार)$/, { role: 'resident', occupancy: null }],
  [/^(owner|coowner|मालिक|मकानमालिक)$/, { role: 'resident', occupancy: 'owner' }],
  [/^(tenant|renter|rented|किरायेदार|किराएदार)$/, { role: 'resident', occupancy: 'tenant' }],
  [/^(guard|security|securityguard|watchman|गार्ड|चौकीदार)$/, { role: 'guard', occupancy: null }],
  [/^(admin|officebearer|secretary|पदाधिकारी|सचिव|एडमिन)$/, { role: 'admin', occupancy: null }],
  [/^(shopkeeper|vendor|दुकानदार)$/, { role: 'shopkeeper', occupancy: null }],
];

const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
/** What a spreadsheet makes of 1-2: 2-Jan, Jan-02, 01/02/2027 or 2027-01-02. */
const DATE = new RegExp(
  `^(\\d{1,2}[-/ ]${MONTH}([-/ ]\\d+)?|${MONTH}[-/ ]\\d+|\\d{1,2}[-/.]\\d{1,2}[-/.](19|20)\\d\\d|\\d{4}-\\d\\d-\\d\\d)$`,
  'i',
);
/** What is left of Hindi in a file that was not saved as Unicode. */
const GARBLED = /\?\?|\ufffd|à[¤¥]/;

const EXPONENT = /^\d(?:[.,]\d+e\+?|e\+)\d+$/i;

/** What people type in a cell that has no value. */
const NO_VALUE = /^(?:\p{Pd}+|n\.?\/?a\.?|nil|none|null|nan)$/iu;
const FORMULA_ERROR = /^#(?:N\/A|NAME\?|[A-Z/0]+!|#+)$/;

class Skip extends Error {
  constructor(readonly problem: RowProblem) {
    super(problem);
  }
}

/** Without the ways in which a spreadsheet marks a number as text, or writes it as a decimal. */
function unwrapped(cell: string): string {
  return latinDigits(cell.normalize('NFKC'))
    .trim()
    .replace(NO_VALUE, '')
    .replace(/^="(.*)"$|^'(.*)$/, '$1$2')
    .replace(/^(\d+)\.00?$/, '$1');
}

function standingIn(cell: string): Standing | undefined {
  const word = plainWord(cell);
  return STANDINGS.find(([pattern]) => pattern.test(word))?.[1];
}

function readStanding(cells: Record<Column, string>): Standing | undefined {
  const standing = standingIn(cells.role);
  if (standing?.role !== 'resident') return standing;
  return { ...standing, occupancy: standing.occupancy ?? standingIn(cells.occupancy)?.occupancy ?? null };
}

function readName(cell: string): string {
  if (FORMULA_ERROR.test(cell.trim())) throw new Skip('name_missing');
  if (GARBLED.test(cell)) throw new Skip('name_garbled');
  const name = v.safeParse(Name, cell.replace(/[\r\n]+/g, ' '), { abortPipeEarly: true });
  if (name.success) return name.output;
  const problems: Record<string, RowProblem> = {
    required: 'name_missing',
    too_long: 'name_too_long',
    aadhaar: 'aadhaar',
  };
  throw new Skip(problems[name.issues[0].message] ?? 'name_garbled');
}

function readPhone(cell: string): string {
  const text = unwrapped(cell);
  if (!text) throw new Skip('phone_missing');
  if (EXPONENT.test(text)) throw new Skip('phone_exponent');
  const phone = parsePhone(text);
  if (phone) return phone;
  throw new Skip(text.replace(/\D/g, '').length >= 20 ? 'two_phones' : 'bad_phone');
}

function readPlace(schema: v.GenericSchema<string, string>, text: string, problem: RowProblem): string {
  const place = v.safeParse(schema, text);
  if (place.success && ![GARBLED, EXPONENT, FORMULA_ERROR].some((damage) => damage.test(text))) return place.output;
  throw new Skip(holdsAadhaar(text) ? 'aadhaar' : problem);
}

function readHome(cells: Record<Column, string>, hasBlocks: boolean): Pick<RosterRow, 'block' | 'flat'> {
  const [block, flat] = [unwrapped(cells.block), unwrapped(cells.flat)];
  if (!flat) throw new Skip('flat_missing');
  if (DATE.test(flat)) throw new Skip('flat_is_date');
  if (hasBlocks && !block) throw new Skip('block_missing');
  return {
    block: block ? readPlace(BlockName, block, 'bad_block') : null,
    flat: readPlace(FlatNumber, flat, 'bad_flat'),
  };
}

export function readRow(line: number, cells: Record<Column, string>, hasBlocks: boolean): RosterRow | RowProblem {
  const standing = readStanding(cells);
  try {
    const person = { name: readName(cells.name), phone: readPhone(cells.phone) };
    // Question marks are punctuation, and would otherwise pass as a blank role.
    if (!standing || GARBLED.test(cells.role)) return 'unknown_role';
    const home = standing.role === 'resident' ? readHome(cells, hasBlocks) : { block: null, flat: null };
    return { line, ...home, ...person, ...standing };
  } catch (error) {
    if (error instanceof Skip) return error.problem;
    throw error;
  }
}

/** Whether a row says that its flat is rented, even if the row is skipped for something else. */
export function namesTenant(cells: Record<Column, string>): boolean {
  return [cells.role, cells.occupancy].some((cell) => standingIn(cell)?.occupancy === 'tenant');
}

export function placeOf(cells: Record<Column, string>): [block: string | null, flat: string] {
  return [unwrapped(cells.block) || null, unwrapped(cells.flat)];
}
