import { describe, expect, test } from 'vitest';
import { readTable } from '../../../server/src/platform/tables/index.js';
import { workbook } from '../../support/workbook.js';

const LAYOUT = {
  columns: { name: ['Name'], fee: ['Fee (%)', 'MER'], date: ['Date'] },
  required: ['name', ['fee', 'date']],
};

async function read(content, layout) {
  const { rows } = await readTable(Buffer.from(content), { ...LAYOUT, ...layout });
  return rows.map(row => [row.text('name'), row.number('fee'), row.date('date')]);
}

describe('the same table, however it was saved', () => {
  const clean = 'name,fee_pct,date\nNA,0.09,2026-01-31\n"Nestlé, SA",1234.5,2026-02-01\n';
  const cells = [
    ['Name', 'MER', 'Date'],
    ['NA', '0.09%', '2026-01-31'],
    ['Nestlé, SA', '1,234.50', '2026-02-01'],
  ];

  test.each(
    Object.entries({
      clean,
      'a byte-order mark and Windows line ends': `\ufeff${clean.replaceAll('\n', '\r\n')}`,
      'old Mac line ends and separate accents': clean.replaceAll('\n', '\r').normalize('NFD'),
      'title rows and empty rows': `Funds, all of them\n\n${clean},,\n  \n`,
      'semicolons and decimal commas': 'sep=;\nName;Fee;Date\nNA;0,09;31.01.2026\nNestlé, SA;1.234,5;01.02.2026',
      'semicolons and decimal points': 'Name;Fee;Date\nNA;0.09;31/01/2026\nNestlé, SA;1234.5;01/02/2026',
      'pipes and American dates': ' DATE |Extra|name|MER\n1/31/26|x|NA|9E-2\n2/1/26|y|Nestlé, SA|$1,234.50',
      'Unicode text with tabs': Buffer.from(
        '\ufeffName\tNote\tFee\tDate\r\nNA\t\t0.09%\t31-Jan-26\r\nNestlé, SA\t\t1 234.5\t46054\r\n',
        'utf16le',
      ),
      'a workbook with a cover sheet': workbook([['About this export']], [['Funds'], [''], ...cells]),
    }),
  )('%s', async (_, content) => {
    expect(await read(content)).toEqual([
      ['NA', '0.09', '2026-01-31'],
      ['Nestlé, SA', '1234.5', '2026-02-01'],
    ]);
  });
});

test.each([
  ['"+4,000.00"', '4000'],
  ['(85.40)', '-85.4'],
  ['85.40 DR', '-85.4'],
  ['"-$4,630.81"', '-4630.81'],
  ['"3,480"', '3480'],
  ['1.234', '1.234'],
  ['000', '0'],
  ['99999999999999999999.12345678', '99999999999999999999.12345678'],
  ['N/A', null],
  ['---', null],
])('the number %s', async (cell, expected) => {
  expect(await read(`name,fee\nA,${cell}`)).toEqual([['A', expected, null]]);
});

test('a percentage in a custom format keeps its face value', async () => {
  expect(
    await read(
      workbook([
        ['Date', 'Fee', 'Name'],
        ['', '0.095%', 'TRUE'],
      ]),
    ),
  ).toEqual([['TRUE', '0.095', null]]);
});

test('a file without a header is read by position', async () => {
  const layout = { headerless: ['date', 'fee', 'name'], dateOrder: 'day-first' };
  expect(await read('02/10/2026,"-85.40","Shop"', layout)).toEqual([['Shop', '-85.4', '2026-10-02']]);
});

test('a later section may order its columns another way', async () => {
  expect(await read('name,fee\nA,1\n\nfee,name\n2,B')).toEqual([
    ['A', '1', null],
    ['B', '2', null],
  ]);
});

test.each([
  ['', 'The file is empty.'],
  ['name,colour\nA,red', 'no column named "Fee (%)" or "Date"'],
  ['name,fee\n"two\nlines",1\nB,about 3', 'Line 4: fee "about 3" is not a number'],
  ['name,date\nA,2026-02-30', 'Line 2: date "2026-02-30" is not a date'],
  ['name,date\nA,01/02/2026', 'could have the day or the month first'],
  ['name;fee\nA;1.234', 'could be a decimal or thousands'],
  ['name,fee\nA,1\n"B,2', 'Line 3: a quotation mark is not closed'],
  [Buffer.from('name,fee\nNestlé,1', 'latin1'), 'Save the file as "CSV UTF-8"'],
  ['%PDF-1.7 and so on', 'This is a PDF file'],
  [Buffer.from('d0cf11e0a1b11ae10000', 'hex'), 'old or password-protected Excel file'],
  [Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 'no column named'],
  [workbook([['name', 'fee']]).subarray(0, 200), 'The file is damaged'],
])('a file that cannot be read says why (%#)', async (content, message) => {
  await expect(read(content)).rejects.toMatchObject({
    code: 'unreadable_file',
    message: expect.stringContaining(message),
  });
});
