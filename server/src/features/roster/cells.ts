import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { Refusal } from '@society-gate/core/kit/refusal';
import { MAX_ROSTER_ROWS } from '@society-gate/core/roster/contract';
import { parse } from 'csv-parse/sync';
import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';

export interface Line {
  /** As the spreadsheet numbers its rows, from 1. */
  number: number;
  cells: string[];
}

/** Room for titles and empty rows around the largest roster. */
const MAX_LINES = 10 * MAX_ROSTER_ROWS;
const MAX_UNPACKED_BYTES = 8 * 1024 * 1024;
const MAX_CELLS = 5_000_000;
const SHEET = /<(?:\w+:)?sheet\s/g;
const CELL_ADDRESS = /<(?:\w+:)?(?:c|row)(?=\s)[^<>]*?\sr\s*=\s*["']([A-Z]*)(\d+)["']/g;
const DELIMITERS = [',', ';', '\t', '|'];

function numbered(rows: readonly (readonly unknown[])[]): Line[] {
  const textOf = (cell: unknown): string =>
    cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');
  return rows
    .map((cells, index) => ({ number: index + 1, cells: cells.map(textOf) }))
    .filter(({ cells }) => cells.some((cell) => cell.trim()));
}

function readText(text: string, delimiter: string): Line[] | undefined {
  try {
    const options = {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
    };
    return numbered(parse(text, options));
  } catch {
    // A quote that never closes. With another delimiter it may be no quote at all.
    return undefined;
  }
}

/** The reader fills in every cell up to the farthest one named, however few there are. */
function cellsSpanned(xml: string): number {
  let [width, height] = [0, 0];
  for (const [, letters = '', row] of xml.matchAll(CELL_ADDRESS)) {
    const column = [...letters].reduce((sum, letter) => sum * 26 + Number.parseInt(letter, 36) - 9, 0);
    width = Math.max(width, column);
    height = Math.max(height, Number(row));
  }
  if (height > MAX_LINES) throw new Refusal('too_many_rows');
  return width * height;
}

/** Unpacks only as much as each part declares, and packs it again plainly, so that a false size cannot fill the memory. */
function withinLimits(workbook: Buffer): Buffer {
  let total = 0;
  const parts = unzipSync(workbook, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      total += originalSize;
      if (total > MAX_UNPACKED_BYTES) throw new Refusal('too_large');
      return true;
    },
  });
  const texts = Object.values(parts).map((part) => Buffer.from(part).toString());
  // Any number of sheets may name one part, so each counts as the largest.
  const sheets = texts.reduce((count, xml) => count + (xml.match(SHEET)?.length ?? 0), 0);
  if (texts.some((xml) => sheets * cellsSpanned(xml) > MAX_CELLS)) throw new Refusal('too_large');
  return Buffer.from(zipSync(parts, { level: 0 }));
}

async function readSheets(bytes: Buffer): Promise<Line[][]> {
  try {
    return (await readWorkbook(withinLimits(bytes))).map(({ data }) => numbered(data));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('unreadable_file');
  }
}

/** Each way of reading the file as a table: a workbook's sheets, or the text split at each delimiter. */
export async function* tablesIn(file: Uint8Array): AsyncGenerator<Line[]> {
  const bytes = Buffer.from(file);
  const signature = bytes.toString('hex', 0, 4);
  if (signature === '504b0304') return yield* await readSheets(bytes);
  // An old .xls workbook, a password-protected one, or a PDF.
  if (signature === 'd0cf11e0' || signature === '25504446') throw new Refusal('unreadable_file');
  const text = legacyHookDecode(bytes, 'utf-8');
  if (text.split(/\r\n|[\r\n]/, MAX_LINES + 1).length > MAX_LINES) throw new Refusal('too_many_rows');
  let isUnclosed = false;
  for (const delimiter of DELIMITERS) {
    const table = readText(text, delimiter);
    if (table) yield table;
    else isUnclosed = true;
  }
  if (isUnclosed) throw new Refusal('unclosed_quote');
}
