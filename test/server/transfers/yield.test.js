import { DateTime } from 'luxon';
import { expect, it } from 'vitest';
import { brolga, customer, openBackOffice, switchYield } from '../bank/backOffice.js';

openBackOffice();

it('pays a year of yield that matches an independent sum, through downtime, holds and the switch', async () => {
  const ann = await customer({ AUD: '25000' });
  const account = { id: ann.account_id, user_id: ann.user_id };
  await switchYield(ann, true);
  // In whole ten-thousandths of a dollar, at 3.50% a year.
  const model = { available: 250_000_000n, accrued: 0n, paid: 0n, isOn: true };
  const written = (amount, places) => (Number(amount) / 10_000).toFixed(places);
  let day = DateTime.fromJSDate(brolga.ctx.clock.now(), { zone: 'Australia/Sydney' }).set({ hour: 12 });

  const deposit = book =>
    book.post({ currency: 'AUD', amount: '1234.56', contra: 'bank', kind: 'deposit', description: 'Deposit' });
  const steps = [
    [1, deposit, 12_345_600n],
    [40, book => book.hold('AUD', '20000'), -200_000_000n],
    [23, book => book.release('AUD', '20000'), 200_000_000n],
    [97],
    [35, deposit, 12_345_600n],
    [9],
    [160, deposit, 12_345_600n],
  ];
  for (const [days, decide, change] of steps) {
    for (let count = 0; count < days; count += 1) {
      if (model.isOn) model.accrued += (model.available * 350n * 2n + 3_650_000n) / (3_650_000n * 2n);
      day = day.plus({ days: 1 });
      const due = day.day === 1 ? model.accrued - (model.accrued % 100n) : 0n;
      Object.assign(model, { accrued: model.accrued - due, available: model.available + due, paid: model.paid + due });
    }
    // Back from downtime, money moves before the accrual has caught up.
    await brolga.ctx.jobs.stop();
    brolga.sandbox.clock.set(day.toJSDate());
    if (decide) await brolga.ctx.books.run({ account, decide });
    else await switchYield(ann, (model.isOn = !model.isOn));
    model.available += change ?? 0n;
    await Promise.all([1, 2].map(() => brolga.ctx.jobs.step('accrue_yield')));

    const { available, paid_yield: paid, accrued_yield: accrued } = await ann.balance('AUD');
    expect([available, paid, Number(accrued).toFixed(4)]).toEqual([
      written(model.available, 2),
      written(model.paid, 2),
      written(model.accrued, 4),
    ]);
  }
  expect(model.paid).toBeGreaterThan(7_000_000n);
  expect((await ann.read('/yield-days?limit=1')).items).toMatchObject([
    { date: day.minus({ days: 1 }).toISODate(), rate_pct: '3.5' },
  ]);
});
