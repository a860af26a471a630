import { flatLabel, placeKey } from '@society-gate/core/kit/flat-names';
import { Refusal } from '@society-gate/core/kit/refusal';
import { MAX_ROSTER_ROWS, type RosterError, type RosterRow } from '@society-gate/core/roster/contract';
import { type Line, tablesIn } from './cells';
import { type Column, findHeader, type Header, strength } from './columns';
import { namesTenant, placeOf, readRow } from './read-row';

const REQUIRED: Column[] = ['name', 'phone'];

async function findRoster(file: Uint8Array): Promise<{ header: Header; table: Line[] }> {
  let best: Header | undefined;
  for await (const table of tablesIn(file)) {
    const header = findHeader(table);
    if (header?.repeated) throw new Refusal('repeated_column', { column: header.repeated });
    if (header && REQUIRED.every((column) => column in header.positions)) return { header, table };
    if (!best || strength(header) > strength(best)) best = header;
  }
  if (!best) throw new Refusal('empty_file');
  if (strength(best) === 0) throw new Refusal('no_header');
  throw new Refusal('missing_column', { column: REQUIRED.find((column) => !(column in best.positions)) });
}

function cellsOf({ cells }: Line, { positions }: Header): Record<Column, string> {
  const at = (column: Column): string => cells[positions[column] ?? -1] ?? '';
  return {
    block: at('block'),
    flat: at('flat'),
    name: at('name'),
    phone: at('phone'),
    role: at('role'),
    occupancy: at('occupancy'),
  };
}

/** The people in a CSV file or workbook, and the lines that cannot be taken. It never guesses. */
export async function readRoster(file: Uint8Array): Promise<{ rows: RosterRow[]; errors: RosterError[] }> {
  const { header, table } = await findRoster(file);
  const lines = table
    .filter((line) => line.number > header.line.number && line.cells.join() !== header.line.cells.join())
    .map((line) => ({ line: line.number, cells: cellsOf(line, header) }))
    .filter(({ cells }) => Object.values({ ...cells, occupancy: '' }).some((cell) => cell.trim()));
  if (lines.length === 0) throw new Refusal('empty_file');
  if (lines.length > MAX_ROSTER_ROWS) throw new Refusal('too_many_rows');

  const flatKey = (cells: Record<Column, string>): string => placeKey(flatLabel(...placeOf(cells)));
  const hasBlocks = lines.some(({ cells }) => placeOf(cells).every(Boolean));
  const rented = new Set(lines.filter(({ cells }) => namesTenant(cells)).map(({ cells }) => flatKey(cells)));
  const read = lines.map(({ line, cells }) => ({ line, cells, row: readRow(line, cells, hasBlocks) }));
  const personKey = (row: RosterRow, cells: Record<Column, string>): string =>
    `${row.phone} ${row.role} ${row.flat && flatKey(cells)}`;
  // By person, since a landlord may be listed a second time as a plain resident.
  const landlords = new Set(
    read.flatMap(({ row, cells }) =>
      typeof row !== 'string' && row.occupancy === 'owner' && rented.has(flatKey(cells)) ? [personKey(row, cells)] : [],
    ),
  );
  const rows = new Map<string, RosterRow>();
  const errors: RosterError[] = [];
  for (const { line, cells, row } of read) {
    if (row === 'flat_missing' && !('flat' in header.positions))
      throw new Refusal('missing_column', { column: 'flat' });
    if (typeof row === 'string') errors.push({ line, code: row });
    else if (row.occupancy !== 'tenant' && landlords.has(personKey(row, cells)))
      errors.push({ line, code: 'owner_of_rented_flat' });
    else {
      const key = personKey(row, cells);
      const first = rows.get(key) ?? row;
      rows.set(key, { ...first, occupancy: first.occupancy ?? row.occupancy });
    }
  }
  return { rows: [...rows.values()], errors };
}
