import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readRoster } from './read-roster';

const HEADER = 'block,flat,name,phone,role';
const UMA = { block: 'C', flat: '012', name: 'उमा राव', phone: '+918100000001', role: 'resident' };

function workbook(rows, firstRow = 1, columns = [...'ABCDE']) {
  const cell = (value, at) =>
    typeof value === 'number'
      ? `<c r="${at}"><v>${value}</v></c>`
      : `<c r="${at}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const xml = rows.map(
    (row, y) =>
      `<row r="${firstRow + y}">${row.map((value, x) => cell(value, columns[x] + (firstRow + y))).join('')}</row>`,
  );
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${type}"><sheets><sheet name="One" sheetId="1" r:id="a"/></sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships><Relationship Id="a" Type="${type}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    ),
    'xl/worksheets/sheet1.xml': strToU8(`<worksheet><sheetData>${xml.join('')}</sheetData></worksheet>`),
  });
}

test.each([
  ['plain CSV', Buffer.from(`${HEADER}\nC,012,उमा राव,8100000001,resident\n`), 2],
  ['Hindi headings and digits', Buffer.from('\ufeffनाम,मोबाइल नंबर,टावर,फ्लैट नं.\r\nउमा राव,८१००० ००००१,C,०१२'), 2],
  [
    'a title, gaps and semicolons',
    Buffer.from('Members, 2027;;\n\nSr;WING;Flat No.;Full Name;Mob\n;;\n1;C;012;" उमा राव";+91-8100000001'),
    5,
  ],
  [
    'Excel’s Unicode text',
    Buffer.from('\ufeffBlock\tFlat\tName\tPhone\r\nC\t012\tउमा राव\t08100000001\r\n', 'utf16le'),
    2,
  ],
  ['a sep= line', Buffer.from('sep=;\nblock;flat;name;phone\nC;012;उमा राव;8100000001'), 3],
  [
    'headings said twice',
    Buffer.from('Block/Tower,Flat / Unit No.,Name / नाम,Mobile 1,Mobile 2\nC,012,उमा राव,8100000001,8100000002'),
    2,
  ],
  ['a status that is no occupancy', Buffer.from(`${HEADER},status\nC,012,उमा राव,8100000001,,Active`), 2],
  ['full-width characters', Buffer.from(`${HEADER}\nC,012,उमा राव,８１０００００００１,ｒｅｓｉｄｅｎｔ`), 2],
  ['mixed line endings', Buffer.from(`${HEADER}\r\n\nC,012,उमा राव,8100000001,\n`), 3],
  ['numbers marked as text', Buffer.from(`${HEADER}\nC,"=""012""",उमा राव,8100000001.0,\nc,'012,Uma,'8100000001,`), 2],
  ['a workbook', workbook([HEADER.split(','), ['C', '012', 'उमा राव', 918100000001]], 3), 4],
])('reads %s', async (_, file, line) => {
  expect(await readRoster(file)).toEqual({ rows: [{ ...UMA, line, occupancy: null }], errors: [] });
});

test.each([
  ['C,1,Ravi,8.1E+09,', 'phone_exponent'],
  ['C,1,Ravi,8100000002/8100000003,', 'two_phones'],
  ['C,1,Ravi,81000000021,', 'bad_phone'],
  ['C,1.20E+02,Ravi,8100000002,', 'bad_flat'],
  ['C,3-Feb,Ravi,8100000002,', 'flat_is_date'],
  ['C,1,??? ???,8100000002,', 'name_garbled'],
  ['C,1,Ra\u0000vi,8100000002,', 'name_garbled'],
  ['C,1,Ravi 432143214321,8100000002,', 'aadhaar'],
  ['C,N/A,Ravi,8100000002,', 'flat_missing'],
  ['C,#DIV/0!,Ravi,8100000002,', 'bad_flat'],
  ['C,1,#REF!,8100000002,', 'name_missing'],
  ['-,1,Ravi,8100000002,', 'block_missing'],
  [',1,Ravi,8100000002,', 'block_missing'],
  ['C,1,Ravi,8100000002,?????', 'unknown_role'],
  ['C,2,Ravi,8100000002,owner', 'owner_of_rented_flat'],
])('reports %j as %s', async (line, code) => {
  const { rows, errors } = await readRoster(Buffer.from(`${HEADER}\n${line}\nC,2,Uma,8100000001,tenant`));
  expect([rows.length, errors]).toEqual([1, [{ line: 2, code }]]);
});

test.each([
  ['beside the role', 'role,Owner/Tenant\n2,Uma,8100000001,resident,Tenant\n2,Ravi,8100000002,resident,Owner', [3]],
  ['under Status', 'Status\n2,Uma,8100000001,Tenant\n2,Ravi,8100000002,Owner', [3]],
  ['on one of two lines', 'role\n2,Uma,8100000001,tenant\n2,Ravi,8100000002,\n2,Ravi,8100000002,owner', [3, 4]],
])('leaves out a landlord who is called the owner %s', async (_, rest, lines) => {
  expect(await readRoster(Buffer.from(`flat,name,phone,${rest}`))).toMatchObject({
    rows: [{ name: 'Uma', occupancy: 'tenant' }],
    errors: lines.map((line) => ({ line, code: 'owner_of_rented_flat' })),
  });
});

test.each([
  ['repeated_column', Buffer.from('flat,owner name,mobile,tenant name\n1,Ravi,8100000002,Uma')],
  ['too_large', workbook([['far corner']], 19_000, ['ZZ'])],
  ['missing_column', Buffer.from('flat,name\n1,Uma')],
  ['repeated_column', Buffer.from('flat,name,phone,phone\n1,Uma,8100000001,8100000002')],
  ['no_header', Buffer.from('C,1,Uma,8100000001')],
  ['empty_file', Buffer.from(HEADER)],
  ['unclosed_quote', Buffer.from(`${HEADER}\nC,1,"Uma,8100000001,\nC,2,Ravi,8100000002,`)],
  ['too_many_rows', Buffer.from(HEADER + '\nC,1,Uma,8100000001,'.repeat(2001))],
  ['too_many_rows', workbook([['far down']], 1_000_000)],
  ['too_large', zipSync({ 'xl/workbook.xml': new Uint8Array(9_000_000) })],
  ['unreadable_file', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
])('refuses a whole file with %s', async (code, file) => {
  await expect(readRoster(file)).rejects.toMatchObject({ code });
});
