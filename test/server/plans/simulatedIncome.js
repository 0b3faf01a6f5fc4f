import { expect } from 'vitest';
import { addDays, sydneyDate } from '#core/calendar/dates';
import { dec, sum, sumOf } from '#core/money';

/** The first account reinvests everything. The second reinvests VAS, and adds the rest to its US dollar plan. */
export async function chooseIncome({ db }, [first, second]) {
  const plan = await db.models.Plan.findOne({ where: { account_id: second.id, currency: 'USD' }, order: ['seq'] });
  const choice = (account, fields) => ({ account_id: account.id, user_id: account.user_id, legs: [], ...fields });
  await db.models.Reinvestment.bulkCreate([
    choice(first, { mode: 'reinvest' }),
    choice(second, { mode: 'plan', plan_id: plan.id }),
    choice(second, { mode: 'reinvest', symbol: 'VAS.AX', legs: [{ symbol: 'VAS.AX', pct: '100' }] }),
  ]);
}

/** Plays an operator who enters each payment late, and sometimes reverses the last to enter another amount. */
export function incomePayer(server, random, prices) {
  const operate = (name, input) => server.ctx.operations.run(name, input, { actor: 'test' });
  const payers = [...prices.keys()].filter(symbol => !symbol.endsWith('-USD'));
  let last;
  return {
    async payOrCorrect() {
      const corrects = last && random.chance(0.25);
      if (corrects) await operate('reverse-action', { id: last.id, reason: 'Mistyped' });
      const { symbol, date } = corrects
        ? last
        : { symbol: random.pick(payers), date: addDays(sydneyDate(server.clock.now()), -2) };
      const amount = prices.get(symbol).times(random.between(5, 40)).div(1000).toFixed(4);
      const { id } = await operate('dividend', { symbol, amount, ex_date: date, confirm: true });
      last = { id, symbol, date };
    },
  };
}

/** Every cent of every payment went to one run, replaced a reversed payment, or was left as cash. */
export async function checkIncome({ db }, runs) {
  const payments = await db.query(
    'SELECT *, gross - withheld AS net FROM income LEFT JOIN income_uses ON income_id = id',
  );
  for (const payment of payments) {
    expect(sum([payment.amount, payment.already_invested]).toFixed(2)).toBe(dec(payment.net).toFixed(2));
    expect(payment.reversed_at ? ['reversed'] : ['used', 'kept']).toContain(payment.state);
    if (!payment.reversed_at) expect(Boolean(payment.run_id)).toBe(payment.state === 'used');
  }
  for (const run of runs) {
    const added = payments.filter(payment => payment.run_id === run.id).map(payment => payment.conversion ?? payment);
    expect(sumOf(added, 'amount').toFixed(2)).toBe(run.income);
  }
  const used = payments.filter(payment => payment.state === 'used');
  expect(new Set(used.map(payment => payment.mode))).toEqual(new Set(['reinvest', 'plan']));
  expect(used.some(payment => payment.conversion)).toBe(true);
  expect(payments.some(payment => dec(payment.already_invested).gt(0))).toBe(true);
}

/** Each with what reversals have taken out of its carry. */
export const readReinvestments = ({ db }) =>
  db.query(
    'SELECT *, (SELECT sum(uncarried) FROM income_uses WHERE reinvestment_id = id) AS uncarried FROM reinvestments',
  );
