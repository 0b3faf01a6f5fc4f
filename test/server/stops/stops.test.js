import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { join } from '../../support/members.js';
import { accepted, ASX_OPEN } from '../../support/sandbox.js';
import { useTradingSandbox } from '../orders/trading.js';

const desk = useTradingSandbox();
const pin = (symbol, quote) => desk.brolga.pin(symbol, quote);
const kindsOf = stop => stop.events.map(event => event.kind);

/** Someone who has just bought `qty` of `symbol` at `price`. */
async function holder(symbol, price, { qty = '10', isPaper } = {}) {
  await pin(symbol, price);
  const investor = await desk.investor({ AUD: '9000', USD: '9000' }, { crypto: true });
  const approval = { method: 'password', password: investor.password };
  const path = `/accounts/${isPaper ? accepted(await investor.post('/paper')).id : investor.account_id}`;
  const draft = accepted(await investor.post(`${path}/orders`, { symbol, side: 'buy', type: 'market', qty }));
  const bought = accepted(await investor.post(`/orders/${draft.id}/submit`, { approval }));
  await desk.brolga.settle();
  const ask = terms => investor.post(`${path}/stops`, { symbol, qty, approval, ...terms });
  const list = async part => accepted(await investor.get(`${path}/${part}`)).items;
  return {
    ...investor,
    ...{ bought, ask, list },
    set: async terms => accepted(await ask(terms)),
    change: ({ id }, terms) => investor.put(`/stops/${id}`, { qty, approval, ...terms }),
    cancel: async ({ id }) => accepted(await investor.post(`/stops/${id}/cancel`)),
    read: async ({ id }) => accepted(await investor.get(`/stops/${id}`)),
    sales: async () => (await list('orders')).filter(order => order.side === 'sell'),
  };
}

describe('in regular hours', () => {
  it('sets its units aside, and sells them once when the last price and the bid have both fallen', async () => {
    const ann = await holder('AAPL', '200');
    const stop = await ann.set({ stop_price: '190' });
    expect(stop).toMatchObject({ state: 'armed', stop_price: '190', order_id: null });
    expect((await ann.ask({ qty: '1', stop_price: '180' })).body.code).toBe('insufficient_position');

    await pin('AAPL', { last: '189', bid: '191', ask: '191.1' });
    await pin('AAPL', { last: '191', bid: '189', ask: '191.1' });
    expect(await ann.list('stops?state=armed')).toHaveLength(1);

    // A gap far past 2% of the stop price.
    await pin('AAPL', '150');
    await pin('AAPL', '149');
    const fired = await ann.cancel(stop);
    expect([fired.state, ...kindsOf(fired)]).toEqual(['triggered', 'approved', 'triggered', 'sold']);
    expect(await ann.sales()).toMatchObject([
      { id: fired.order_id, type: 'market', source: 'manual', status: 'filled', avg_price: '150' },
    ]);
    expect(await ann.notified()).toContain('stop_fired');
    expect((await ann.change(stop, { stop_price: '100' })).body.code).toBe('stop_not_armed');
  });

  it('refuses one that would fire at once or lacks approval, and takes a repeated request once', async () => {
    const bo = await holder('AAPL', '200');
    expect((await bo.ask({ stop_price: '200' })).body.code).toBe('would_trigger');
    const approval = { method: 'password', password: 'not the password' };
    expect((await bo.ask({ stop_price: '190', approval })).body.code).toBe('approval_failed');

    const terms = { id: randomUUID(), qty: '4', stop_price: '190' };
    await Promise.all([bo.set(terms), bo.set(terms)]);
    expect((await bo.ask({ ...terms, qty: '5' })).body.code).toBe('id_in_use');
    expect(await bo.list('positions')).toMatchObject([{ held_qty: '4' }]);
    expect((await bo.cancel(terms)).state).toBe('cancelled');
    await pin('AAPL', '180');
    expect(await bo.list('positions')).toMatchObject([{ qty: '10', held_qty: '0' }]);
  });

  it('trails the high since it was set, through a change and a restart', async () => {
    const cy = await holder('MSFT', '170');
    const early = await cy.set({ qty: '5', trail_pct: '5' });
    expect(early.stop_price).toBe('161.5');
    await pin('MSFT', '180');
    await pin('MSFT', '175');
    const late = await cy.set({ qty: '5', trail_pct: '5' });
    await desk.brolga.restart();
    expect((await cy.list('stops')).map(stop => stop.stop_price)).toEqual(['166.25', '171']);

    expect((await cy.change(early, { qty: '5', trail_pct: '2' })).body.code).toBe('would_trigger');
    expect(accepted(await cy.change(early, { qty: '4', trail_pct: '4' })).stop_price).toBe('172.8');
    await pin('MSFT', '172.8');
    expect(await cy.read(early)).toMatchObject({ state: 'triggered', stop_price: '172.8', high_price: '180' });
    expect((await cy.read(late)).state).toBe('armed');
    expect(await cy.list('positions')).toMatchObject([{ qty: '6', held_qty: '5' }]);
  });

  it('places its limit, which rests after a gap, or its target, which ends the stop', async () => {
    const di = await holder('QQQ', '400');
    await di.set({ qty: '3', stop_price: '390', limit_price: '388' });
    await di.set({ qty: '7', stop_price: '395', target_price: '420' });
    await pin('QQQ', '421');
    await pin('QQQ', '350');
    expect(await di.sales()).toMatchObject([
      { qty: '3', type: 'limit', limit_price: '388', tif: 'gtc', status: 'working' },
      { qty: '7', type: 'limit', limit_price: '420', avg_price: '421' },
    ]);
  });

  it('waits out a halt', async () => {
    const ed = await holder('ETH-USD', '3000', { qty: '0.5' });
    const stop = await ed.set({ stop_price: '2900' });
    await desk.operate('halt', { symbol: 'ETH-USD', reason: 'News' });
    await pin('ETH-USD', '2800');
    expect(await ed.read(stop)).toMatchObject({ state: 'armed', status_note: expect.stringContaining('halted') });
    await desk.operate('resume', { symbol: 'ETH-USD' });
    expect(await ed.sales()).toMatchObject([{ status: 'filled', avg_price: '2791.6' }]);
  });

  it('says so when its sale is rejected, and frees the units', async () => {
    const gus = await holder('VTI', '300');
    const stop = await gus.set({ stop_price: '290' });
    await desk.brolga.setFaults({ broker: 'reject' });
    await pin('VTI', '290');
    await desk.brolga.setFaults({ broker: null });
    expect(kindsOf(await gus.read(stop)).at(-1)).toBe('failed');
    expect(await gus.notified()).toContain('stop_failed');
    expect(await gus.list('positions')).toMatchObject([{ qty: '10', held_qty: '0' }]);
  });

  it("waits for its holder's own buy, says so once, and sells when that has filled", async () => {
    const flo = await holder('VTI', '300');
    await flo.order({ symbol: 'VTI', qty: '1', limit_price: '287' });
    const stop = await flo.set({ stop_price: '290' });
    await pin('VTI', '290');
    await pin('VTI', '289');
    const waiting = await flo.read(stop);
    expect(waiting).toMatchObject({ state: 'armed', held_qty: '10', status_note: expect.stringMatching(/open buy/) });
    expect(kindsOf(waiting)).toEqual(['approved', 'waiting']);
    expect(await flo.notified()).toContain('stop_waiting');
    await pin('VTI', '287');
    expect(await flo.sales()).toMatchObject([{ status: 'filled', qty: '10', avg_price: '287' }]);
  });

  it("sells on a member's approval, and ends with their membership", async () => {
    await pin('AAPL', '200');
    const owner = await desk.investor({ USD: '9000' }, { account_type: 'smsf' });
    await owner.order({ symbol: 'AAPL', qty: '10' });
    const trader = await join(owner, await desk.brolga.investor(), 'trade');
    const path = `/accounts/${owner.account_id}`;
    for (const stop_price of ['195', '150'])
      accepted(await trader.post(`${path}/stops`, { symbol: 'AAPL', qty: '5', stop_price, approval: trader.approval }));
    await pin('AAPL', '195');
    expect((await owner.own('orders'))[0]).toMatchObject({ side: 'sell', approved_by: trader.user_id });

    accepted(await owner.delete(`${path}/members/${trader.user_id}`));
    expect((await owner.own('stops')).map(stop => stop.state)).toEqual(['cancelled', 'triggered']);
    expect(await owner.own('positions')).toMatchObject([{ qty: '5', held_qty: '0' }]);
  });

  it('works on paper, where a reset ends it', async () => {
    const hal = await holder('IVV', '500', { isPaper: true });
    const [near, far] = [await hal.set({ qty: '5', trail_pct: '1' }), await hal.set({ qty: '5', stop_price: '400' })];
    await pin('IVV', '495');
    expect(await hal.sales()).toMatchObject([{ source_id: near.id, status: 'filled', is_paper: true }]);
    accepted(await hal.post('/paper/reset'));
    expect(await hal.read(far)).toMatchObject({ state: 'cancelled', status_note: 'The paper account was reset.' });
  });
});

describe('when its holding changes', () => {
  it('shrinks to what a bust leaves, with no debt', async () => {
    const ida = await holder('BHP', '50');
    await ida.order({ symbol: 'BHP', qty: '4' });
    await ida.set({ qty: '6', stop_price: '45' });
    await ida.set({ qty: '8', stop_price: '44' });
    accepted(await desk.brolga.anonymous.post(`/sandbox/exchange/orders/${ida.bought.id}/bust`, {}));
    expect(await ida.list('stops')).toMatchObject([{ state: 'cancelled' }, { state: 'armed', qty: '4' }]);
    expect(await ida.notified()).toEqual(expect.arrayContaining(['stop_cancelled', 'stop_reduced']));
    expect(await ida.notified()).not.toContain('account_restricted');
  });

  it('is rescaled by a split, and cancelled by a change of symbol', async () => {
    await desk.brolga.setClock(ASX_OPEN);
    const jo = await holder('CBA.AX', '170');
    await jo.set({ qty: '5', stop_price: '150', limit_price: '149.01', target_price: '200' });
    await jo.set({ qty: '5', trail_pct: '10' });
    await pin('CBA.AX', '180');
    await desk.operate('split', { symbol: 'CBA.AX', to: 4, from: 1 });
    await pin('CBA.AX', '44');
    expect(await jo.list('stops?state=armed')).toMatchObject([
      { qty: '20', stop_price: '40.5', high_price: '45' },
      { qty: '20', stop_price: '37.5', limit_price: '37.26', target_price: '50' },
    ]);
    await desk.brolga.setClock('2027-03-04T00:00:00Z');
    await desk.operate('split', { symbol: 'CBA.AX', to: 1, from: 3 });
    await pin('CBA.AX', '121.5');
    expect(await jo.sales()).toMatchObject([{ qty: '6', status: 'filled' }]);

    await desk.operate('change-symbol', { symbol: 'CBA.AX', new_symbol: 'CBZ.AX' });
    expect(await jo.list('stops')).toMatchObject([{ state: 'triggered' }, { state: 'cancelled' }]);
    expect(await jo.list('positions')).toMatchObject([{ symbol: 'CBZ.AX', qty: '7', held_qty: '0' }]);
    expect(await jo.notified()).toContain('stop_cancelled');
  });
});

describe('as time passes', () => {
  it("leaves a US ETF's overnight fall until regular hours", async () => {
    const kit = await holder('VOO', '500');
    const stop = await kit.set({ stop_price: '490' });
    await pin('VOO', '480');
    expect((await kit.read(stop)).state).toBe('armed');
    await desk.brolga.setClock('2027-03-04T14:31:00Z');
    expect(await kit.sales()).toMatchObject([{ status: 'filled', avg_price: '480' }]);
  });

  it('warns once with a week left, and ends after 90 days', async () => {
    const lu = await holder('AAPL', '200');
    const stop = await lu.set({ stop_price: '100' });
    for (const day of ['05-25', '05-26', '06-02']) await desk.brolga.setClock(`2027-${day}T15:00:00Z`);
    expect(kindsOf(await lu.read(stop))).toEqual(['approved', 'ending', 'cancelled']);
    expect((await lu.notified()).filter(kind => kind.startsWith('stop'))).toEqual(['stop_cancelled', 'stop_ending']);
    expect(await lu.list('positions')).toMatchObject([{ held_qty: '0' }]);
  });
});
