import { beforeEach, describe, expect, test } from 'vitest';
import { addDays, MINUTE_MS } from '#core/calendar/dates';
import { optionInstrument } from '#core/instruments/optionSymbol';
import { lastCloseOf } from '#core/options/contracts';
import { migrate } from '../../../server/src/platform/db/migrate.js';
import { accepted } from '../../support/sandbox.js';
import { useTradingSandbox } from '../orders/trading.js';

const desk = useTradingSandbox();
const pin = (symbol, quote) => desk.brolga.pin(symbol, quote);

// The clock only goes forward, so each test has a Friday of its own.
let expiry = '2027-02-26';
let call;
const callOn = (underlying, strike) => optionInstrument({ underlying, strike, expiry, right: 'call' }).symbol;
const minutesLeft = minutes =>
  desk.brolga.setClock(lastCloseOf({ expiry }, desk.brolga.ctx.controls.calendar()) - minutes * MINUTE_MS);

async function nextFriday() {
  expiry = addDays(expiry, 7);
  call = callOn('AAPL', '200');
  await minutesLeft(60);
  await pin('AAPL', '210');
  await pin(call, '10');
}
beforeEach(nextFriday);

async function holder(qty, usd) {
  const investor = await desk.investor({ USD: usd }, { options: true });
  const { account_id, approval } = investor;
  await investor.order({ symbol: call, qty });
  return {
    ...investor,
    sell: fields => investor.order({ symbol: call, side: 'sell', ...fields }),
    held: async () => (await investor.cash('USD')).held,
    sales: async () => (await investor.own('orders')).filter(order => order.side === 'sell').reverse(),
    exceptions: () => desk.brolga.ctx.db.models.Exception.findAll({ where: { account_id }, order: ['seq'], raw: true }),
    choose: (exercise, fields) =>
      investor
        .put(`/accounts/${account_id}/exercise-choice`, { symbol: call, exercise, approval, ...fields })
        .finally(desk.brolga.settle),
  };
}

describe('a covered contract', () => {
  test('can be sold, which frees its cash, and is still exercised if its sale does not fill', async () => {
    const ann = await holder('2', '45000');
    await minutesLeft(20);
    expect(await ann.held()).toBe('40000.00');
    expect(await ann.sell({ qty: '1' })).toMatchObject({ status: 'filled' });
    expect(await ann.held()).toBe('20000.00');
    await ann.sell({ qty: '1', limit_price: '11' });
    expect(await ann.held()).toBe('20000.00');

    await minutesLeft(0);
    expect(await ann.sales()).toMatchObject([{ status: 'filled' }, { status: 'cancelled' }]);
    expect(await ann.own('positions')).toMatchObject([{ symbol: 'AAPL', qty: '100' }]);
  });

  test('is not exercised while its sale is in doubt, nor once that turns out to have filled', async () => {
    const ann = await holder('2', '45000');
    await minutesLeft(20);
    const sale = await ann.sell({ qty: '1', limit_price: '11' });
    await desk.brolga.setFaults({ broker: 'down' });
    await pin(call, '11');
    await minutesLeft(0);
    await minutesLeft(-6);
    expect(await ann.held()).toBe('40000.00');
    expect(await desk.exceptionsOf(sale)).toContain('option_sale_open');

    await desk.brolga.setFaults({ broker: null });
    expect(await ann.sales()).toMatchObject([{ status: 'filled' }]);
    expect(await ann.own('positions')).toMatchObject([{ symbol: 'AAPL', qty: '100' }]);
    expect(await ann.held()).toBe('0.00');
  });

  test('is offered for sale instead if its holder declines exercise, which they may undo until the close', async () => {
    const [ann, bo, cy] = [await holder('1', '25000'), await holder('1', '25000'), await holder('1', '25000')];
    await minutesLeft(20);
    expect((await ann.choose(false, { approval: bo.approval })).body.code).toBe('approval_failed');
    expect((await ann.choose(false, { symbol: 'AAPL' })).status).toBe(404);
    expect((await bo.get(`/accounts/${ann.account_id}/expiring-options`)).status).toBe(404);
    expect(await ann.own('expiring-options')).toMatchObject([{ symbol: call, exercise: true, covered_qty: '1' }]);
    accepted(await ann.choose(false));
    expect([await ann.held(), await ann.sales()]).toMatchObject(['0.00', [{ status: 'filled' }]]);

    await desk.brolga.setFaults({ broker: 'reject' });
    for (const investor of [bo, cy]) accepted(await investor.choose(false));
    expect(await bo.own('expiring-options')).toMatchObject([{ exercise: false, covered_qty: '0' }]);
    accepted(await cy.choose(true));
    await desk.brolga.setFaults({ broker: 'down' });
    await minutesLeft(0);
    expect((await bo.choose(true)).body.code).toBe('wrong_state');
    await desk.brolga.setFaults({ broker: null });
    expect(await bo.own('positions')).toEqual([]);
    expect(await cy.own('positions')).toMatchObject([{ symbol: 'AAPL', qty: '100' }]);
  });

  test('gives up scarce cash to one that comes to be worth more', async () => {
    const better = callOn('MSFT', '220');
    await pin('MSFT', '219');
    await pin(better, '1');
    const ann = await holder('1', '25000');
    await ann.order({ symbol: better, qty: '1' });
    await minutesLeft(20);
    expect(await ann.held()).toBe('20000.00');
    await pin('MSFT', '260');
    await minutesLeft(0);
    expect(await ann.sales()).toMatchObject([{ symbol: call, status: 'filled' }]);
    expect(await ann.own('positions')).toMatchObject([{ symbol: 'MSFT', qty: '100' }]);
  });
});

describe('the sale of an uncovered contract', () => {
  test('is raised once and tried again when the venue rejects it, on a step that every class takes', async () => {
    const ann = await holder('1', '2000');
    await pin(call, '4.5');
    await desk.brolga.setFaults({ broker: 'reject' });
    await minutesLeft(30);
    await minutesLeft(29);
    expect(await ann.exceptions()).toMatchObject([
      { kind: 'option_unsold', message: expect.stringContaining('Rejected') },
    ]);
    expect(await ann.notified()).toContain('option_unsold');

    await desk.brolga.setFaults({ broker: null });
    await minutesLeft(27);
    const sales = await ann.sales();
    expect(sales.map(sale => sale.status)).toEqual(['rejected', 'rejected', 'filled']);
    expect(sales.map(sale => Number(sale.protection_price))).toEqual([4.1, 4.1, 4.1]);
    expect(await ann.exceptions()).toMatchObject([{ resolved_by: 'Brolga' }]);
    expect((await ann.notified()).filter(kind => /unsold|rejected/.test(kind))).toEqual(['option_unsold']);
  });

  test('leaves an exception open only while contracts are at risk, or once they have lapsed', async () => {
    const ann = await holder('1', '25000');
    const areOpen = async () => (await ann.exceptions()).map(exception => !exception.resolved_at);
    await desk.brolga.setFaults({ broker: 'reject' });
    await minutesLeft(20);
    await ann.choose(false);
    await minutesLeft(19);
    expect(await areOpen()).toEqual([true]);
    await ann.choose(true);
    await minutesLeft(18);
    expect(await areOpen()).toEqual([false]);
    await ann.choose(false);
    await minutesLeft(17);
    await desk.brolga.setFaults({ broker: null });
    await minutesLeft(-1);
    expect(await ann.own('positions')).toEqual([]);
    expect(await areOpen()).toEqual([false, true]);
  });

  test('follows a bid that falls past its protection price, unless its holder has cancelled it', async () => {
    const [ann, bo] = [await holder('2', '3000'), await holder('2', '3000')];
    await pin(call, { last: '10', size: '1' });
    await minutesLeft(30);
    accepted(await bo.post(`/orders/${(await bo.sales())[0].id}/cancel`));
    await pin(call, '7');
    await minutesLeft(28);
    expect(await ann.sales()).toMatchObject([{ status: 'cancelled' }, { status: 'filled', avg_price: '7' }]);
    expect(await ann.own('positions')).toEqual([]);
    expect(await bo.sales()).toMatchObject([{ status: 'cancelled' }]);
  });
});

test('an uncovered exercise that is booked late takes its own date’s rate, and its debt names it', async () => {
  const ann = await holder('1', '2000');
  desk.brolga.ctx.venues.link('us_broker').takesExercises = false;
  await minutesLeft(-3 * 24 * 60);
  await pin('AUDUSD', '0.5');
  const [unsold, { detail }] = await ann.exceptions();
  expect(unsold).toMatchObject({ kind: 'option_unsold', resolved_at: null });
  await desk.operate('settle-option', { id: detail.exercise_id, outcome: 'exercise' });

  const parcel = await desk.brolga.ctx.db.models.Parcel.findOne({ where: { account_id: ann.account_id } });
  expect(Number(parcel.cost_aud)).toBeCloseTo(21000.55 / 0.65, 1);
  expect((await ann.exceptions())[2]).toMatchObject({ kind: 'debt', detail: { exercise_id: detail.exercise_id } });
});

test('an upgrade frees covered contracts for sale, and reopens a task that was closed unbooked', async () => {
  const { db, jobs, venues } = desk.brolga.ctx;
  venues.link('us_broker').takesExercises = false;
  const ann = await holder('1', '25000');
  await nextFriday();
  const bo = await holder('1', '25000');
  await minutesLeft(20);

  await jobs.stop();
  await db.query(`
    UPDATE positions SET held_qty = qty WHERE account_id = '${bo.account_id}';
    UPDATE exceptions SET resolved_at = now(), resolved_by = 'Jo', resolution = 'Rang them' WHERE resolved_at IS NULL;
    ALTER TABLE option_exercises DROP is_final;
    DROP TABLE option_expiries, adjusted_options;
    DELETE FROM migrations WHERE name = '210-option-expiry.sql'`);
  await migrate(db);
  jobs.start();

  expect(await ann.exceptions()).toMatchObject([{ resolved_at: null, message: expect.stringContaining('Rang them') }]);
  expect(await bo.sell({ qty: '1' })).toMatchObject({ status: 'filled' });
  expect([await ann.held(), await bo.held()]).toEqual(['20000.00', '0.00']);
});
