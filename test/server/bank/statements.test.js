import fs from 'node:fs';
import { describe, expect, it } from 'vitest';
import { hasPublicData, publicData } from '../../support/publicData.js';
import { accepted } from '../../support/sandbox.js';
import { workbook } from '../../support/workbook.js';
import { AUD_BANK, customer, operate, reviewer, openBackOffice } from './backOffice.js';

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

const queueOf = async ({ account_id: id }) =>
  accepted(await reviewer.get('/console/bank-credits?limit=200')).items.filter(line => line.account_id === id);
const cashOf = async investor => (await investor.balance('AUD')).available;

async function depositor() {
  const investor = await customer();
  return { ...investor, reference: (await investor.read('/funding')).reference };
}

describe('statements without balances', () => {
  it('queue an equal deposit in a later file, and pass over the same file again', async () => {
    const ann = await depositor();
    const deposit = `01/03/2027,40.00,${ann.reference}`;
    const morning = [deposit, '01/03/2027,-1.00,Fee'];
    await upload(morning);
    expect(await upload(morning)).toMatchObject({ credited: 0, queued: 0, already_seen: 1 });
    expect(await upload([deposit])).toMatchObject({ credited: 0, queued: 1, already_seen: 0 });
    await operate('assign-deposit', { id: (await queueOf(ann))[0].id, account: ann.reference });
    expect(await upload(['28/02/2027,-1.00,Fee', ...morning, deposit, '02/03/2027,-1.00,Fee'])).toMatchObject({
      queued: 0,
      already_seen: 2,
    });
    expect(await cashOf(ann)).toBe('80.00');
  });

  it('credit equal deposits in each currency', async () => {
    const ann = await depositor();
    for (const currency of ['AUD', 'USD']) await upload([`01/03/2027,40.00,${ann.reference}`], currency);
    expect((await ann.read('/cash')).items.map(row => row.available)).toEqual(['40.00', '40.00']);
  });
});

describe('a reversal', () => {
  async function reversed(amount = '300.00', between = () => {}) {
    const ann = await depositor();
    const lines = [
      `01/03/2027,300.00,${ann.reference},1300`,
      `02/03/2027,-${amount},Recall ${ann.reference},${1300 - amount}`,
    ];
    await upload(lines.slice(0, 1));
    await between(ann);
    expect(await upload(lines)).toMatchObject({ credited: 0, queued: 1, reversals: 1, debits: 0 });
    expect(await upload(lines)).toMatchObject({ queued: 0, already_seen: 2 });
    return { ann, id: (await queueOf(ann))[0].id };
  }

  it('is never credited, stops payments until it is decided, and is booked once, as a debt if need be', async () => {
    const { ann, id } = await reversed('300.00', async owner =>
      (await owner.verifiedBank(AUD_BANK))({ amount: '250' }),
    );
    expect((await reviewer.run('assign-deposit', { id, account: ann.reference })).status).toBe(404);
    expect(accepted(await reviewer.get('/console/withdrawals')).items).toMatchObject([{ awaits_reversal: true }]);
    expect((await reviewer.run('batch-payments', { currency: 'AUD' })).body.code).toBe('nothing_waiting');

    const replies = await Promise.all([1, 2].map(() => reviewer.run('book-reversal', { id })));
    expect(replies.filter(reply => reply.status === 200)).toHaveLength(1);
    expect(await cashOf(ann)).toBe('-250.00');
    expect(accepted(await ann.get('/accounts')).items).toMatchObject([{ state: 'restricted' }]);
    expect((await operate('audit')).ok).toBe(true);
  });

  it('keeps a payment that is already in a batch out of its file', async () => {
    let batch;
    const { ann } = await reversed('300.00', async owner => {
      await (
        await owner.verifiedBank(AUD_BANK)
      )({ amount: '250' });
      batch = await operate('batch-payments', { currency: 'AUD' });
    });
    expect((await reviewer.get(`/console/payment-batches/${batch.subject}/file`)).status).toBe(422);
    const waiting = accepted(await reviewer.get('/console/withdrawals')).items;
    expect(waiting.at(-1)).toMatchObject({ account_id: ann.account_id, awaits_reversal: true });
  });

  it('of part of a deposit takes that part', async () => {
    const { ann, id } = await reversed('120.00');
    await Promise.all([1, 2].map(() => reviewer.run('book-reversal', { id })));
    expect(await cashOf(ann)).toBe('180.00');
    expect((await operate('audit')).ok).toBe(true);
  });

  it('takes nothing more from a deposit that was already reversed', async () => {
    const { ann, id } = await reversed();
    await operate('reverse-deposit', { id: (await ann.read('/transfers')).items[0].id });
    expect((await operate('book-reversal', { id })).message).toMatch('No cash moved');
    expect([await cashOf(ann), await queueOf(ann)]).toEqual(['0.00', []]);
  });
});

it.skipIf(!hasPublicData).each([
  [['bank-debit-flag.csv'], '500.00', ['reversal']],
  [['bank-redated-1.csv', 'bank-redated-2.csv'], '500.00', ['possible_duplicate']],
  [['bank-reversal.csv'], '500.00', ['reversal']],
  [['bank-usd.csv'], '0.00', []],
  [['bank-bendigo.csv'], '500.00', []],
  [['bank-up.csv', 'bank-up.csv'], '500.00', []],
  [['bank.ofx', 'bank.ofx'], '500.00', []],
])('%s credits %s', async (names, cash, reasons) => {
  const ann = await depositor();
  for (const name of names) {
    await upload(fs.readFileSync(publicData('misread', name), 'utf8').replaceAll('BRG1234567889', ann.reference));
  }
  expect([await cashOf(ann), (await queueOf(ann)).map(line => line.reason)]).toEqual([cash, reasons]);
});
