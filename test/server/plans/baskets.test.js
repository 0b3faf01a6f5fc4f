import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { addDays } from '#core/calendar/dates';
import { audit } from '../../../server/src/office/system/audit.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { comingWednesday, expectSumHolds, inSydney, legsOf, planner, unitsOf } from './planner.js';

const PRICES = { AUDUSD: '0.65', 'VAS.AX': '99.90', 'VGS.AX': '155', 'NDQ.AX': '50', 'IVV.AX': '60', 'VAF.AX': '4' };

let brolga;
let today;

async function builder(AUD = '1000') {
  const ann = await planner(brolga, { cash: { AUD } });
  const trySave = (weights, more) =>
    ann.post(`${ann.base}/baskets`, { name: 'Home', legs: legsOf(weights, 'weight'), ...more });
  async function basket(...terms) {
    const path = `/baskets/${accepted(await trySave(...terms)).id}`;
    return {
      path,
      async invest(amount, more) {
        const { body } = await ann.post(`${path}/runs`, { amount, currency: 'AUD', approval: ann.approval, ...more });
        await brolga.settle();
        return body;
      },
      preview: async amount => accepted(await ann.post(`${path}/runs/preview`, { amount, currency: 'AUD' })),
      async runs() {
        const { items } = await ann.read(`${path}/runs`);
        items.forEach(expectSumHolds);
        return items.map(run => [unitsOf(run), run.returned]);
      },
    };
  }
  return { ...ann, trySave, basket };
}

beforeAll(async () => {
  brolga = await startTestSandbox({ now: '2027-02-01T00:00:00Z' });
});
beforeEach(async () => {
  for (const [symbol, last] of Object.entries(PRICES)) brolga.exchange.pins.set(symbol, { bid: last, ask: last, last });
  today = comingWednesday(brolga);
  await brolga.setClock(inSydney(today));
});
afterAll(() => brolga.close());

describe('investing in a basket', () => {
  it('takes one approval, and carries nothing', async () => {
    const ann = await builder();
    expect((await ann.trySave({ 'IVV.AX': 60, 'NDQ.AX': 30 })).body.code).toBe('weights_not_100');
    const { path, invest, preview, runs } = await ann.basket({ 'IVV.AX': 60, 'NDQ.AX': 40 });

    expect(await preview('250')).toMatchObject({
      spent: '220.00',
      returned: '30.00',
      legs: [{ qty: '2' }, { qty: '2' }],
    });
    expect([(await invest('20')).code, (await invest('1000.01')).code]).toEqual(['below_minimum', 'insufficient_cash']);
    for (const amount of ['250', '250']) await invest(amount);
    expect(await runs()).toEqual(Array(2).fill(['2/2', '30.00']));
    expect((await ann.read(path)).positions).toMatchObject([{ actual_pct: '54.55' }, { actual_pct: '45.45' }]);
    expect((await ann.read(`${ann.base}/orders`)).items.map(order => order.source)).toEqual(Array(4).fill('diy'));

    expect(accepted(await ann.patch(path, { name: 'Away' })).name).toBe('Away');
    accepted(await ann.delete(path));
    expect((await ann.read(`${ann.base}/runs`)).items).toMatchObject(
      Array(2).fill({ name: 'Away', is_source_deleted: true }),
    );
    expect((await audit(brolga.ctx)).problems).toEqual([]);
  });

  it('buys the cheap leg although the dear one is out of reach', async () => {
    const { invest, preview, runs } = await (await builder()).basket({ 'VGS.AX': 50, 'VAF.AX': 50 });
    expect((await preview('150')).legs).toMatchObject([{ note: 'too_small' }, { qty: '19' }]);
    await invest('150');
    expect(await runs()).toEqual([['0/19', '74.00']]);
  });

  it('refuses an id that is repeated with other terms', async () => {
    const ann = await builder();
    const [basketId, id] = [randomUUID(), randomUUID()];
    const [first, second] = [
      await ann.basket({ 'NDQ.AX': 100 }, { id: basketId }),
      await ann.basket({ 'IVV.AX': 100 }),
    ];
    expect((await ann.trySave({ 'IVV.AX': 100 }, { id: basketId })).body.code).toBe('id_in_use');

    await first.invest('500', { id });
    expect(await first.invest('500', { id })).toMatchObject({ id, spent: '500.00' });
    expect((await first.invest('100', { id })).code).toBe('id_in_use');
    expect((await second.invest('500', { id })).code).toBe('id_in_use');
    expect((await ann.cash('AUD')).available).toBe('500.00');
  });

  it('needs a wide spread and a leveraged fund acknowledged, and takes no wide spread after a password reset', async () => {
    const ann = await builder();
    await brolga.pin('GEAR.AX', '25');
    await brolga.pin('NDQ.AX', { bid: '48', ask: '50', last: '49' });
    const { path, invest, preview, runs } = await ann.basket({ 'GEAR.AX': 50, 'NDQ.AX': 50 });
    const warnings = [
      { code: 'leveraged_fund', symbol: 'GEAR.AX' },
      { code: 'wide_spread', symbol: 'NDQ.AX' },
    ];
    const acknowledged = warnings.map(warning => warning.code);
    expect((await preview('100')).warnings).toMatchObject(warnings);
    for (const code of acknowledged) {
      expect(await invest('100', { acknowledged: [code] })).toMatchObject({ code: 'warning_unacknowledged', warnings });
    }
    await invest('100', { acknowledged });
    expect(await runs()).toEqual([['2/1', '0.00']]);

    await brolga.anonymous.post('/auth/codes', { email: ann.email, purpose: 'reset' }).then(brolga.settle);
    const [code] = (await brolga.mail(ann.email))[0].text.match(/\b\d{6}\b/);
    const password = 'a different long password';
    const reset = accepted(await brolga.anonymous.post('/auth/reset', { email: ann.email, code, password }));
    const request = { amount: '100', currency: 'AUD', acknowledged, approval: { method: 'password', password } };
    expect((await brolga.client(reset.access_token).post(`${path}/runs`, request)).body.code).toBe(
      'recent_password_reset',
    );
  });
});

describe('in the evening', () => {
  beforeEach(() => brolga.setClock(inSydney(today, '20:00')));
  const reachOpen = () => brolga.setClock(inSydney(addDays(today, 1), '10:01'));

  it.each([
    ['100.20', '9', '98.20'],
    ['90', '11', '10.00'],
    ['1001', '0', '1000.00'],
  ])('AUD 1,000 into a fund at 99.90 that opens at %s buys %s', async (price, units, leftOver) => {
    const ann = await builder();
    const { invest, runs } = await ann.basket({ 'VAS.AX': 100 });
    await invest('1000');
    await brolga.pin('VAS.AX', price);
    await reachOpen();
    expect(await runs()).toEqual([[units, leftOver]]);
    expect(await ann.cash('AUD')).toMatchObject({ available: leftOver, held: '0.00' });
  });

  it('deleting the basket cancels what is waiting', async () => {
    const ann = await builder();
    const { path, invest } = await ann.basket({ 'VAS.AX': 100 });
    await invest('1000');
    accepted(await ann.delete(path));
    await reachOpen();
    expect(await ann.cash('AUD')).toMatchObject({ available: '1000.00', held: '0.00' });
  });
});

it('counts each unit for the one basket that bought it, until it is sold', async () => {
  const ann = await builder();
  const baskets = [await ann.basket({ 'NDQ.AX': 100 }), await ann.basket({ 'NDQ.AX': 100 })];
  const trade = (side, qty) => ann.order({ symbol: 'NDQ.AX', side, qty });
  const claims = async () =>
    (await Promise.all(baskets.map(({ path }) => ann.read(path)))).map(
      ({ positions, money_in: cost }) => `${positions[0].qty} for ${cost}`,
    );
  for (const { invest } of baskets) await invest('500');
  expect(await claims()).toEqual(['10 for 500.00', '10 for 500.00']);
  await trade('sell', '10');
  expect(await claims()).toEqual(['0 for 0.00', '10 for 500.00']);
  await trade('sell', '4');
  expect(await claims()).toEqual(['0 for 0.00', '6 for 300.00']);
  await trade('sell', '6');
  expect((await trade('buy', '15')).status).toBe('filled');
  expect(await claims()).toEqual(['0 for 0.00', '0 for 0.00']);
});
