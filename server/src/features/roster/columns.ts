import { withoutInvisibleMarks } from '@society-gate/core/kit/digits';
import type { Line } from './cells';

export type Column = 'block' | 'flat' | 'name' | 'phone' | 'role' | 'occupancy';

/** Without case, spaces, punctuation or the nukta, which people leave out as often as not. */
export function plainWord(text: string): string {
  return withoutInvisibleMarks(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u093c\s\p{P}]/gu, '');
}

const NUMBER = '(no|num|number|नं|नंबर|नम्बर|संख्या)?';

const OCCUPANCY = 'owner(or)?tenant|tenant(or)?owner|(occupancy|ownership)(type|status)?|मालिककिरा(ये|ए)दार';
const TYPE = '(member|resident)?type|प्रकार';

/** The likeliest heading first: a sheet with both Mobile and Phone means the mobile. */
const HEADINGS: Record<Column, string[]> = {
  block: [`(block|tower|wing|building|bldg|ब्लॉक|ब्लाक|टावर|टॉवर|विंग|बिल्डिंग)(name|${NUMBER})`],
  flat: [`(flat|फ्लैट|फ्लेट)${NUMBER}`, `(unit|house|apartment|apt|door|room|villa|मकान|घर)${NUMBER}`],
  name: [
    '(full|member|members|resident|residents|सदस्यका|निवासीका|पूरा)?(name|नाम)(of(the)?(member|resident))?',
    '(owner|tenant)s?name|member|resident|सदस्य',
  ],
  phone: [
    `(mobile|mob|cell|मोबाइल|मोबाईल)(phone)?${NUMBER}1?`,
    `(phone|ph|contact|whatsapp|telephone|tel|फोन|संपर्क)${NUMBER}1?`,
  ],
  role: ['role|भूमिका', OCCUPANCY, TYPE],
  // Read beside the role, and only for the words owner and tenant: a Status column may as well say Active.
  occupancy: [OCCUPANCY, TYPE, '(member|resident)?(status|category)|स्थिति|श्रेणी'],
};

const PATTERNS = Object.entries(HEADINGS).map(
  ([column, names]) => [column as Column, names.map((name) => new RegExp(`^(${name})$`))] as const,
);

/** Titles above the header take a few rows at most. */
const HEADER_SEARCH_LINES = 30;
const HEADER_SEARCH_COLUMNS = 1000;
const MAX_HEADING_LENGTH = 200;

export interface Header {
  line: Line;
  positions: Partial<Record<Column, number>>;
  /** A column whose heading stands twice, so that neither can be trusted. */
  repeated?: Column;
}

/** Block/Tower and Name / नाम say one thing twice, while Owner/Tenant is a heading of its own. */
function headingWord(cell: string): string {
  const parts = cell
    .replace(/\([^()]*\)/g, '')
    .split('/')
    .map(plainWord);
  const areSynonyms =
    parts.length > 1 &&
    PATTERNS.some(([, patterns]) => parts.every((part) => patterns.some((pattern) => pattern.test(part))));
  return (areSynonyms ? parts.slice(0, 1) : parts).join('');
}

function headerAt(line: Line): Header {
  const words = line.cells
    .slice(0, HEADER_SEARCH_COLUMNS)
    .map((cell) => (cell.length > MAX_HEADING_LENGTH ? '' : headingWord(cell)));
  const header: Header = { line, positions: {} };
  for (const [column, patterns] of PATTERNS) {
    const pattern = patterns.find((candidate) => words.some((word) => candidate.test(word)));
    if (!pattern) continue;
    header.positions[column] = words.findIndex((word) => pattern.test(word));
    if (column !== 'occupancy' && words.filter((word) => pattern.test(word)).length > 1) header.repeated = column;
  }
  return header;
}

export function strength(header: Header | undefined): number {
  return Object.keys(header?.positions ?? {}).length;
}

/** The first of the opening lines that names the most columns. */
export function findHeader(table: readonly Line[]): Header | undefined {
  return table
    .slice(0, HEADER_SEARCH_LINES)
    .map(headerAt)
    .sort((a, b) => strength(b) - strength(a))[0];
}
