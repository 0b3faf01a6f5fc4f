import { afterAll, beforeAll, expect, it } from 'vitest';
import { addDays } from '#core/calendar/dates';
import { startTestSandbox } from '../../support/sandbox.js';
import { comingWednesday, inSydney, planner } from '../plans/planner.js';

let brolga;
const operate = (name, date) => brolga.ctx.operations.run(name, { market: 'asx', date }, { actor: 'test' });

beforeAll(async () => {
  brolga = await startTestSandbox({ now: '2027-02-01T00:00:00Z' });
  await brolga.pin('VAS.AX', '90');
});
afterAll(() => brolga.close());

/** On the evening before a closed day, queues one order before the closure is added and one after. */
async function closeByMistake() {
  const date = comingWednesday(brolga);
  await brolga.setClock(inSydney(addDays(date, -1), '18:00'));
  const ann = await planner(brolga, { cash: { AUD: '1000' } });
  const queue = () => ann.order({ symbol: 'VAS.AX', qty: '1', type: 'limit', limit_price: '89' });
  const orders = [await queue()];
  await operate('add-closure', date);
  orders.push(await queue());
  const plan = await ann.plan({ 'VAS.AX': 100 }, { start_date: date });
  return { date, ann, plan, reread: () => Promise.all(orders.map(({ id }) => ann.read(`/orders/${id}`))) };
}

it('puts queued orders and plan dates back when a closure is removed', async () => {
  const { date, ann, plan, reread } = await closeByMistake();
  const queuedFor = day => ({
    release_at: inSydney(day, '10:00').toISOString(),
    expires_at: inSydney(day, '16:00').toISOString(),
  });
  expect(plan.next_run).toBe(addDays(date, 1));
  expect(await reread()).toMatchObject(Array(2).fill(queuedFor(addDays(date, 1))));

  expect((await operate('remove-closure', date)).message).toContain('Queued orders moved: 2');
  expect(await reread()).toMatchObject(Array(2).fill(queuedFor(date)));
  await expect(operate('remove-closure', date)).rejects.toMatchObject({ code: 'not_found' });
  await brolga.setClock(inSydney(date));
  expect(await ann.runs(plan)).toMatchObject([{ date }]);
});

it('sends them at once when the market is already open', async () => {
  const { date, ann, plan, reread } = await closeByMistake();
  await brolga.setClock(inSydney(date, '12:00'));
  expect(await ann.runs(plan)).toEqual([]);
  await operate('remove-closure', date);
  await brolga.settle();
  expect(await reread()).toMatchObject(Array(2).fill({ status: 'working' }));
  await brolga.setClock(inSydney(addDays(date, 1)));
  expect(await ann.runs(plan)).toMatchObject([{ date }]);
});
