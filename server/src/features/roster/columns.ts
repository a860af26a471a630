import { withoutInvisibleMarks } from '@society-gate/core/kit/digits';
import type { Line } from './cells';

export type Column = 'block' | 'flat' | 'name' | 'phone' | 'role';

/** Without case, spaces, punctuation or the nukta, which people leave out as often as not. */
export function plainWord(text: string): string {
  return withoutInvisibleMarks(text)
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u093c\s\p{P}]/gu, '');
}

const NUMBER = '(no|num|number|नं|नंबर|नम्बर|संख्या)?';

/** The likeliest heading first: a sheet with both Mobile and Phone means the mobile. */
const HEADINGS: Record<Column, string[]> = {
  block: [`(block|tower|wing|building|bldg|ब्लॉक|ब्लाक|टावर|टॉवर|विंग|बिल्डिंग)(name|${NUMBER})`],
  flat: [`(flat|फ्लैट|फ्लेट)${NUMBER}`, `(unit|house|apartment|apt|door|room|villa|मकान|घर)${NUMBER}`],
  name: [
    '(full|member|members|resident|residents|सदस्यका|निवासीका|पूरा)?(name|नाम)(ofmember|ofresident)?',
    'owners?name|member|resident|सदस्य',
  ],
  phone: [
    `(mobile|mob|cell|मोबाइल|मोबाईल)(phone)?${NUMBER}`,
    `(phone|ph|contact|whatsapp|telephone|tel|फोन|संपर्क)${NUMBER}`,
  ],
  role: ['role|भूमिका', 'owner(or)?tenant|(member|resident)?type|occupancy|ownership|मालिककिरायेदार|प्रकार'],
};

const PATTERNS = Object.entries(HEADINGS).map(
  ([column, names]) => [column as Column, names.map((name) => new RegExp(`^(${name})$`))] as const,
);

/** Titles above the header take a few rows at most. */
const HEADER_SEARCH_LINES = 30;

export interface Header {
  line: Line;
  positions: Partial<Record<Column, number>>;
  /** A column whose heading stands twice, so that neither can be trusted. */
  repeated?: Column;
}

function headerAt(line: Line): Header {
  const words = line.cells.map((cell) => plainWord(cell.replace(/\([^()]*\)/g, '')));
  const header: Header = { line, positions: {} };
  for (const [column, patterns] of PATTERNS) {
    const pattern = patterns.find((candidate) => words.some((word) => candidate.test(word)));
    if (!pattern) continue;
    header.positions[column] = words.findIndex((word) => pattern.test(word));
    if (words.filter((word) => pattern.test(word)).length > 1) header.repeated = column;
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
