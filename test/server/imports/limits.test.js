import { afterAll, expect, test } from 'vitest';
import { readSheets } from '../../../server/src/platform/tables/index.js';
import { createUploadReader } from '../../../server/src/platform/uploads/index.js';
import { workbook } from '../../support/workbook.js';

const READERS = new URL('./misbehavingReaders.js', import.meta.url);
const REFERENCE = new URL('../../../server/src/office/imports/readReferenceFile.js', import.meta.url);

const cramped = createUploadReader({ heapMb: 48, seconds: 60 });
const hurried = createUploadReader({ heapMb: 48, seconds: 1 });
afterAll(() => Promise.all([cramped.stop(), hurried.stop()]));

const refusal = text => ({ code: 'unreadable_file', status: 422, message: expect.stringContaining(text) });

function withLastCell(text) {
  const rows = [['symbol', 'name']];
  rows[2 ** 20 - 1] = Object.assign([], { [2 ** 14 - 1]: text });
  return workbook(rows);
}

test('a stray value in the last cell of a sheet is named, and mere formatting there is ignored', async () => {
  await expect(readSheets(withLastCell('x'))).rejects.toMatchObject(refusal('The value at XFD1048576'));
  expect(await readSheets(withLastCell(''))).toMatchObject([{ rows: [{ line: 1, cells: ['symbol', 'name'] }] }]);
});

test.each([
  ['millions of short lines', 'A,1\n', 4_750_000, '500,000 rows'],
  ['one row too many', 'A,1\n', 500_001, '500,000 rows'],
  ['wide rows', `A${','.repeat(9999)}\n`, 501, '5,000,000 cells'],
])('a file of %s is refused', async (_, line, times, limit) => {
  await expect(readSheets(Buffer.from(line.repeat(times)))).rejects.toMatchObject(refusal(`more than ${limit}`));
});

test.each(['hoard', 'gulp'])(
  'a reader that runs out of memory (%s) fails alone, and the file behind it is read',
  async name => {
    const [first, second] = await Promise.allSettled([cramped.read(READERS, name), cramped.read(READERS, 'echo', 7)]);
    expect(first.reason).toMatchObject(refusal('more than 48 MB of memory'));
    expect(second.value).toBe(7);
  },
);

test('a reader that never ends is stopped', async () => {
  await expect(hurried.read(READERS, 'spin')).rejects.toMatchObject(refusal('not read within 1 seconds'));
});

test("a reader's refusal reaches the caller whole", async () => {
  const reading = cramped.read(REFERENCE, 'readReferenceFile', { name: 'a.csv', bytes: Buffer.alloc(0) }, {});
  await expect(reading).rejects.toMatchObject({ name: 'Refusal', ...refusal('The file is empty.') });
});
