import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openJournal } from './journal.js';

test('a commit that was cut short is dropped whole, and earlier ones survive', () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'brolga-journal-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  const file = path.join(folder, 'journal');
  const journal = openJournal(file);
  const orders = journal.table('orders');
  for (const id of ['a', 'b']) orders.set(id, { id });
  journal.commit();
  orders.delete('a');
  journal.commit();
  orders.delete('b');
  journal.table('numbers').set('next', 9);
  journal.close();
  fs.truncateSync(file, fs.statSync(file).size - 3);

  const reopened = openJournal(file);
  expect([reopened.table('orders').values(), reopened.table('numbers').values()]).toEqual([[{ id: 'b' }], []]);
  reopened.close();
});
