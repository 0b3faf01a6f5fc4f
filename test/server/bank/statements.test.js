import fs from 'node:fs';
import { describe, expect, it } from 'vitest';
import { hasPublicData, publicData } from '../../support/publicData.js';
import { accepted } from '../../support/sandbox.js';
import { workbook } from '../../support/workbook.js';
import { customer, operate, reviewer, openBackOffice } from './backOffice.js';

openBackOffice();

async function upload(content, currency = 'AUD') {
  const form = new FormData();
  form.set('file', new Blob([Array.isArray(content) ? content.join('\r\n') : content]), 'statement');
  form.set('currency', currency);
  return (await reviewer.post('/console/bank-statements', form)).body;
}

describe('bank statements', () => {
  it('credit equal deposits twice, and overlapping statements once, in any layout', async () => {
    const ann = await customer();
    const { reference } = await ann.read('/funding');
    const line = (day, balance) =>
      `0${day}/03/2027,"+1,000.00","Fast Transfer ${reference.toLowerCase()}","+${balance}.00"`;
    const first = [line(1, 1000), line(1, 2000)];
    const results = await Promise.all([upload(first), upload(first)]);
    expect(results.map(result => result.already_seen).sort()).toEqual([0, 2]);
    expect(await upload([line(2, 3000), ...first.toReversed()])).toMatchObject({ credited: 1, already_seen: 2 });

    const resaved = [
      ['Date', 'Amount', 'Transaction Details', 'Balance'],
      ['2-Mar-27', '1000', reference, '3000'],
    ];
    expect(await upload(workbook(resaved))).toMatchObject({ credited: 0, queued: 0, already_seen: 1 });
    expect((await ann.balance('AUD')).available).toBe('3000.00');
    expect((await ann.read('/transfers')).items).toMatchObject(Array(3).fill({ kind: 'deposit', status: 'done' }));
  });

  it('uploaded under the wrong currency credit once, and can be put right', async () => {
    const ann = await customer();
    const statement = [`01/03/2027,+500.00,${(await ann.read('/funding')).reference},+500.00`];
    await upload(statement, 'USD');
    expect(await upload(statement, 'AUD')).toMatchObject({ credited: 0, queued: 1 });
    const [id] = (await operate('deposits', { account: ann.account_id })).message.split(' ');
    await operate('reverse-deposit', { id });
    expect((await reviewer.run('reverse-deposit', { id })).body.code).toBe('already_decided');
    const [queued] = accepted(await reviewer.get('/console/bank-credits')).items;
    await operate('assign-deposit', { id: queued.id, account: ann.account_id });
    expect((await ann.read('/cash')).items.map(row => row.available)).toEqual(['500.00', '0.00']);
  });

  it('queue what cannot be matched, for one decision each', async () => {
    const ann = await customer();
    const { reference } = await ann.read('/funding');
    const typo = reference.replace(/\d$/, digit => (Number(digit) + 1) % 10);
    expect(await upload([`01/03/2027,70.00,${typo},70`, '01/03/2027,5.00,Interest,75'], 'USD')).toMatchObject({
      queued: 2,
    });
    const [mistyped, interest] = accepted(await reviewer.get('/console/bank-credits')).items;
    const assignments = await Promise.all(
      [1, 2].map(() => reviewer.run('assign-deposit', { id: mistyped.id, account: reference })),
    );
    expect(assignments.map(reply => reply.status).sort()).toEqual([200, 404]);
    await operate('dismiss-deposit', { id: interest.id, reason: 'not_a_deposit' });
    expect((await ann.balance('USD')).available).toBe('70.00');
    expect(accepted(await reviewer.get('/console/bank-credits')).items).toEqual([]);
    expect((await ann.get('/console/bank-credits')).status).toBe(401);
  });

  it('change nothing when one line cannot be read', async () => {
    const ann = await customer();
    const good = `01/03/2027,9.00,${(await ann.read('/funding')).reference},9`;
    for (const bad of ['31/02/2027,1.00,x,1', '01/03/2027,ten,x,1', '01/03/2027,1,000.00,x,1', '01/03/2027,25']) {
      expect((await upload([good, bad])).message).toMatch(/^Line 2/);
    }
    expect((await ann.balance('AUD')).available).toBe('0.00');
  });

  it.skipIf(!hasPublicData)("read three banks' own layouts", async () => {
    const results = [];
    for (const bank of ['commbank', 'nab', 'westpac'])
      results.push(await upload(fs.readFileSync(publicData('bank', `${bank}.csv`))));
    expect(results).toMatchObject([7, 2, 2].map(debits => ({ debits, queued: 1 })));
    expect(accepted(await reviewer.get('/console/bank-credits')).items).toMatchObject([
      { date: '2026-10-05', amount: '4000.00' },
      { date: '2026-10-09', amount: '250.00' },
      { date: '2026-10-15', amount: '4000.00' },
    ]);
  });
});
