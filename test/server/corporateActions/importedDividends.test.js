import { expect, it } from 'vitest';
import { useActionsDesk } from './desk.js';

const desk = useActionsDesk(['CBA.AX', 'WOW.AX', 'CSL.AX', 'OLD.AX', 'WES.AX', 'ANZ.AX', 'WAS.AX'], {
  funds: ['VAS.AX'],
});
const HEADER = 'symbol,ex_date,pay_date,amount,franked_pct,franking_credit';
let savedAt = 0;

async function load(rows, { header = HEADER, ...options } = {}) {
  const open = async () => ({ name: 'd.csv', bytes: Buffer.from(`${header}\n${rows}\n`), saved_at: (savedAt += 1) });
  return (await desk.ctx().imports.run([{ label: 'd.csv', open }], options))[0];
}
const confirm = (symbol, ex_date, options) => desk.operate('confirm-dividend', { symbol, ex_date, ...options });
const waiting = async symbol =>
  (await desk.operate('dividends', {})).message.split('\n').filter(line => line.startsWith(symbol));
const history = async symbol => (await desk.ctx().dividends.history([symbol])).get(symbol);

async function holderOf(symbol, until) {
  const holder = await desk.investor({ AUD: '1000' });
  await desk.trade(holder, symbol, 10, '100');
  await desk.goTo(until);
  return holder;
}

it('pays an imported dividend only once it is confirmed, at its corrected amount, and once', async () => {
  const holder = await holderOf('CBA.AX', '2027-03-09T01:00Z');
  const row = amount => `CBA.AX,2027-03-05,2027-03-08,${amount},100,\nCBA.AX,2026-08-18,2026-09-29,2.6,100,`;
  expect(await load(row('2'), { dry_run: true })).toMatchObject({ kind: 'dividends', added: 2 });
  expect(await history('CBA.AX')).toEqual([]);
  await load(row('2'));
  expect(await load(row('2.00'))).toMatchObject({ added: 0, changed: 0, unchanged: 2 });
  expect(await load(row('2.1'))).toMatchObject({ changed: 1, unchanged: 1 });

  const preview = '2.10 a unit pays AUD 21.00, before tax, to 1 holder of 10 units.';
  expect(await waiting('CBA.AX')).toEqual([`CBA.AX 2027-03-05: ${preview}`]);
  expect((await confirm('CBA.AX', '2027-03-05', { dry_run: true })).message).toContain(preview);
  await expect(confirm('CBA.AX', '2027-03-05', { amount: '2' })).rejects.toThrow('The imported amount is 2.10');
  expect(await desk.cash(holder, 'AUD')).toBe('0.00');

  const outcomes = await Promise.allSettled([confirm('CBA.AX', '2027-03-05'), confirm('CBA.AX', '2027-03-05')]);
  expect(outcomes.map(outcome => outcome.reason?.code).sort()).toEqual(['already_recorded', undefined]);
  const byHand = desk.operate('dividend', { symbol: 'CBA.AX', amount: '2.11', ex_date: '2027-03-04' });
  await expect(byHand).rejects.toThrow('already confirmed');
  expect(await desk.income(holder)).toMatchObject([{ gross: '21.00', franking_credit_aud: '9.00' }]);
  expect(await waiting('CBA.AX')).toEqual([]);
  expect(await history('CBA.AX')).toMatchObject([{ is_confirmed: false }, { amount: '2.1', is_confirmed: true }]);
});

it('knows a payment that was entered by hand a day out, and asks before repeating one that was reversed', async () => {
  const holder = await holderOf('WOW.AX', '2027-03-16T01:00Z');
  const reverse = ({ id }) => desk.operate('reverse-action', { id, reason: 'Wrong day' });
  const byHand = await desk.operate('dividend', { symbol: 'WOW.AX', amount: '1', ex_date: '2027-03-12' });
  await load('WOW.AX,2027-03-11,2027-03-15,1,100,');
  await expect(confirm('WOW.AX', '2027-03-11', { confirm: true })).rejects.toThrow(byHand.id);
  expect(await waiting('WOW.AX')).toEqual([expect.stringContaining('on other terms')]);

  await reverse(byHand);
  await reverse(await confirm('WOW.AX', '2027-03-11'));
  await expect(confirm('WOW.AX', '2027-03-11')).rejects.toMatchObject({ code: 'confirmation_required' });
  await confirm('WOW.AX', '2027-03-11', { confirm: true });
  expect(await desk.cash(holder, 'AUD')).toBe('10.00');
});

it('asks for what the file left out, and doubts an amount that looks like cents', async () => {
  await holderOf('CSL.AX', '2027-03-19T01:00Z');
  await load('CSL.AX,2027-03-18,,180,,');
  const given = { pay_date: '2027-04-09' };
  await expect(confirm('CSL.AX', '2027-03-18')).rejects.toThrow('--pay-date');
  await expect(confirm('CSL.AX', '2027-03-18', given)).rejects.toThrow('--franked-pct');
  await expect(confirm('CSL.AX', '2027-03-18', { ...given, franked_pct: '0' })).rejects.toThrow('over 20%');
  await expect(confirm('CSL.AX', '2027-03-19')).rejects.toMatchObject({ code: 'not_found' });
});

it("pays a fund's published franking credit", async () => {
  const holder = await holderOf('VAS.AX', '2027-03-24T01:00Z');
  await load('VAS.AX,2027-03-22,2027-03-23,1,70,0.41');
  await confirm('VAS.AX', '2027-03-22', { pay_date: '2027-03-24' });
  expect(await waiting('VAS.AX')).toEqual([]);
  expect(await desk.income(holder)).toMatchObject([{ franked_aud: '7.00', franking_credit_aud: '4.10' }]);
});

it('follows a split and a new symbol, with history that is imported afterwards too', async () => {
  await holderOf('OLD.AX', '2027-03-25T01:00Z');
  await load('OLD.AX,2026-09-01,2026-09-20,2,100,');
  await desk.operate('split', { symbol: 'OLD.AX', to: 4, from: 1 });
  await desk.operate('change-symbol', { symbol: 'OLD.AX', new_symbol: 'NEW.AX' });
  await load('NEW.AX,2026-03-02,2026-03-20,1,100,');
  expect(await history('NEW.AX')).toMatchObject([{ amount: '0.25' }, { amount: '0.5', declared_amount: '2' }]);
});

it('pays both an ordinary dividend and an equal special one that a file lists beside it', async () => {
  const holder = await holderOf('WES.AX', '2027-04-01T01:00Z');
  const row = 'WES.AX,2027-03-31,2027-04-01,1,100,';
  await load(`${row},\n${row},yes`, { header: `${HEADER},special` });
  await confirm('WES.AX', '2027-03-31');
  expect(await waiting('WES.AX')).toEqual([expect.stringContaining('--special')]);
  expect(await history('WES.AX')).toMatchObject([{ is_confirmed: true }, { is_confirmed: false }]);
  await confirm('WES.AX', '2027-03-31', { special: true });
  expect(await desk.cash(holder, 'AUD')).toBe('20.00');
});

it('pays once when one operator confirms a payment while another types it a day out', async () => {
  const holder = await holderOf('ANZ.AX', '2027-04-08T01:00Z');
  await load('ANZ.AX,2027-04-06,2027-04-08,1,100,');
  await Promise.allSettled([
    confirm('ANZ.AX', '2027-04-06'),
    desk.operate('dividend', { symbol: 'ANZ.AX', amount: '1', franked_pct: '100', ex_date: '2027-04-07' }),
  ]);
  expect(await history('ANZ.AX')).toHaveLength(1);
  expect(await desk.cash(holder, 'AUD')).toBe('10.00');
});

it('remembers under a new symbol what was paid and reversed under the old one', async () => {
  const holder = await holderOf('WAS.AX', '2027-04-21T01:00Z');
  await load('WAS.AX,2027-04-12,2027-04-13,1,100,\nWAS.AX,2027-04-19,2027-04-20,2,100,');
  const paid = await confirm('WAS.AX', '2027-04-12');
  await desk.operate('reverse-action', { id: (await confirm('WAS.AX', '2027-04-19')).id, reason: 'Cancelled' });
  await desk.operate('change-symbol', { symbol: 'WAS.AX', new_symbol: 'NOW.AX' });

  await expect(confirm('NOW.AX', '2027-04-19')).rejects.toThrow('reversed (Cancelled)');
  const again = { symbol: 'NOW.AX', amount: '1', ex_date: '2027-04-12', confirm: true };
  await expect(desk.operate('dividend', again)).rejects.toThrow(paid.id);
  expect(await desk.cash(holder, 'AUD')).toBe('10.00');
});
