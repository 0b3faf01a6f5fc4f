import { describe, expect, it } from 'vitest';
import { createCalendar } from '../calendar/calendar.js';
import { DEFAULT_RATES } from '../fees/rates.js';
import { reviewStop } from './review.js';
import { predatesSplit } from './split.js';
import { movedTerms } from './terms.js';
import { canSellOn, levelReached, saleAt, stopSession } from './trigger.js';
import { describeStop } from './words.js';

const CBA = { symbol: 'CBA.AX', market: 'ASX', class: 'share', currency: 'AUD', multiplier: 1, state: 'active' };
const VOO = { ...CBA, symbol: 'VOO', market: 'US', class: 'etf', currency: 'USD' };
const calendar = createCalendar();
const now = new Date('2027-03-03T00:00:00Z');
const FACTS = {
  account: { state: 'active', type: 'individual' },
  instrument: CBA,
  quote: { bid: '169.9', ask: '170.1', last: '170' },
  position: { qty: '10', held_qty: '0' },
  session: stopSession(calendar, CBA, now),
  rates: DEFAULT_RATES,
  fxRate: '0.65',
  now,
};
const review = (terms, facts) => reviewStop({ qty: '10', ...terms }, { ...FACTS, ...facts });

describe('reviewing a stop', () => {
  it('estimates each of its sales after fees, and says what it will do', () => {
    const { refusal, stop, atStop, atTarget } = review({ trail_pct: '5', target_price: '190' });
    expect([refusal, String(atStop.total), String(atTarget.total)]).toEqual([null, '1614', '1899']);
    expect(describeStop(stop, CBA)).toBe(
      'If the price falls 5% from its highest (at present, to AUD 161.50), this sells 10 CBA.AX at the market. If the bid reaches 190.00 first, it sells for at least that.',
    );
  });

  it('keeps the high that a trail has reached', () => {
    expect(review({ trail_pct: '10' }, { high: '180' }).stop.stop_price).toBe('162');
  });

  it.each([
    [{}, 'invalid_request', 'stop_price'],
    [{ stop_price: '160', trail_pct: '5' }, 'invalid_request', 'stop_price'],
    [{ trail_pct: '100' }, 'invalid_request', 'trail_pct'],
    [{ trail_pct: '0.001' }, 'invalid_request', 'trail_pct'],
    [{ stop_price: '170' }, 'would_trigger', 'stop_price'],
    [{ stop_price: '160', target_price: '169.9' }, 'would_trigger', 'target_price'],
    [{ stop_price: '160', target_price: '180.001' }, 'invalid_request', 'target_price'],
    [{ stop_price: '160', limit_price: '161' }, 'invalid_request', 'limit_price'],
    [{ stop_price: '160', limit_price: '159.001' }, 'invalid_request', 'limit_price'],
    [{ stop_price: '160', qty: '1.5' }, 'invalid_request', 'qty'],
    [{ stop_price: '160', qty: '11' }, 'insufficient_position', undefined],
  ])('refuses %o as %s', (terms, code, field) => {
    const { refusal } = review(terms);
    expect([refusal.code, refusal.details.field]).toEqual([code, field]);
  });

  it.each([
    [{ account: { state: 'pending_review' } }, 'pending_review'],
    [{ halt: { reason: 'News' } }, 'halted'],
    [{ isFeedSilent: true }, 'quote_stale'],
    [{ quote: null }, 'quote_stale'],
  ])('refuses in %o', (facts, code) => expect(review({ stop_price: '160' }, facts).refusal.code).toBe(code));
});

it.each([
  ['160', '160', 'stop'],
  ['159', '160.01', null],
  ['160.01', '150', null],
  ['179', '180', 'target'],
  ['185', '179.99', null],
])('with the last price at %s and the bid at %s, the level reached is %s', (last, bid, level) => {
  expect(levelReached({ stop_price: '160', target_price: '180' }, { last, bid })).toBe(level);
});

it('sells only on a live quote from regular hours', () => {
  const at = (time, ts, more) =>
    canSellOn({ ts }, { instrument: VOO, session: stopSession(calendar, VOO, new Date(time)), ...more });
  const [early, open] = ['2027-03-02T14:29:59Z', '2027-03-02T14:30:00Z'];
  expect(at(open, open)).toBe(true);
  expect([at(early, early), at(open, early), at(open, open, { isFeedSilent: true })]).toEqual([false, false, false]);
});

it('leaves its limit open, unless that is for a fraction of a share', () => {
  const tifOf = qty => saleAt('stop', { qty, limit_price: '490' }, VOO).tif;
  expect([tifOf('2'), tifOf('2.5')]).toEqual(['gtc', 'day']);
});

it('moves a trail by changing its percentage', () => {
  const trail = { qty: '10', trail_pct: '5', high_price: '180', stop_price: '171' };
  expect(movedTerms(trail, { stop_price: '162' })).toMatchObject({ trail_pct: '10', stop_price: null });
  expect(movedTerms(trail, { target_price: '200' })).toMatchObject({ trail_pct: '5', target_price: '200' });
});

it("leaves alone a stop that was set at a late split's new prices", () => {
  const split = { ratio: { to: 4, from: 1 }, repricedAt: now, last: '43' };
  const isOld = price => predatesSplit({ armed_price: price, armed_at: new Date(0) }, split);
  expect([isOld('170'), isOld('42')]).toEqual([true, false]);
});
