import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dec } from '../money.js';
import { totalsOf } from './fills.js';
import { phaseOf, PHASES, TABLE, transition } from './lifecycle.js';
import { isOpen } from './states.js';

const at = new Date('2027-01-07T15:00:00Z');
const instrument = { symbol: 'AAPL', currency: 'USD' };
const session = { opensAt: new Date('2027-01-08T14:30:00Z'), closesAt: new Date('2027-01-08T21:00:00Z') };
const FILL = { ...totalsOf([]), qty: '1', first_qty: '1', residue: '0', price: '10', pay_total: '10' };
const TERMS = { side: 'buy', qty: '3', tif: 'day', max_total: '30', pay_currency: 'USD', release_at: at };
const UNTRADED = { held: '0', filled_qty: '0', pay_total: '0' };
const DRAFT = { ...TERMS, ...UNTRADED, status: 'draft', source: 'manual', venue: 'us_broker' };
const FACTS = { at, instrument, session, cause: 'user', reason: 'No', status: 'cancelled', report: {}, fills: [] };

/** Gives the order after an event, with its hold and the event's `effects`. */
function after(order, type, facts) {
  const { changes, effects } = transition(Object.freeze(order), { ...FACTS, type, ...facts });
  const held = effects.find(effect => effect.type === 'hold')?.amount ?? order.held;
  return { ...order, ...changes, held: dec(held).toFixed(), effects };
}

const queued = after(DRAFT, 'placed');
const waiting = after(DRAFT, 'placed', { original: { held: '20' } });
const sent = after(queued, 'sent');
const live = after(sent, 'accepted');
const cancelDue = after(live, 'cancel_asked');
const cancelSent = after(cancelDue, 'cancel_sent');
const ending = after(live, 'end_reported');
const ended = after(ending, 'reported');
const endedUnsent = after(queued, 'cancel_asked');
const SAMPLES = [DRAFT, waiting, queued, sent, live, cancelDue, cancelSent, ending, ended, endedUnsent];

// The phase that follows. `!` throws, `-` does nothing, and `=` does something within the phase.
const CELLS = `
                  draft   waiting      queued       sent       live       cancelDue   cancelSent  ending  ended  endedUnsent
  placed          queued  !            !            !          !          !           !           !       !      !
  market_closed   !       =            =            -          -          -           -           -       -      -
  market_reopened !       =            =            -          -          -           -           -       -      -
  price_missing   !       !            =            !          !          !           !           !       !      !
  check_failed    !       !            endedUnsent  !          !          !           !           !       !      !
  sent            !       !            sent         !          !          !           !           !       !      !
  found_sent      !       sent         sent         -          -          -           -           -       -      ended
  cancel_asked    !       endedUnsent  endedUnsent  cancelDue  cancelDue  -           -           =       -      -
  cancel_sent     !       !            !            =          =          cancelSent  =           =       !      !
  chased          !       !            !            =          =          =           =           =       !      !
  original_ended  !       queued       !            =          =          =           =           =       !      !
  change_failed   !       endedUnsent  !            cancelDue  cancelDue  -           -           =       !      !
  accepted        !       !            !            live       -          -           -           -       -      !
  cancel_refused  !       !            !            -          -          =           =           -       -      !
  end_reported    !       !            !            ending     ending     ending      ending      -       -      !
  reported        !       !            !            -          =          -           -           ended   -      !
  traded          !       !            !            -          -          -           -           -       -      !
  trade_amended   !       !            !            -          -          -           -           -       -      !
  fills_booked    !       !            !            =          =          =           =           =       =      !
  past_changed    !       !            !            =          =          =           =           =       =      !`;

function outcomeOf(order, type) {
  try {
    const { changes, effects } = transition(order, { ...FACTS, type });
    const next = phaseOf({ ...order, ...changes });
    if (next !== phaseOf(order)) return next;
    return Object.keys(changes).length + effects.length > 0 ? '=' : '-';
  } catch (error) {
    expect(error.message).toBe(`An order that is ${phaseOf(order)} cannot take the event ${type}`);
    return '!';
  }
}

describe('the table', () => {
  const [phases, ...rows] = CELLS.match(/\S.*/g).map(line => line.split(/ +/));

  test('is checked for every phase and event', () => {
    expect([SAMPLES.map(phaseOf), Object.keys(PHASES)]).toEqual([phases, phases]);
    expect(Object.keys(TABLE)).toEqual(rows.map(([type]) => type));
  });

  test.each(rows)('%s', (type, ...outcomes) => {
    expect(SAMPLES.map(order => outcomeOf(order, type))).toEqual(outcomes);
  });
});

describe('a change', () => {
  const replacementId = 'new';
  const changing = after(live, 'cancel_asked', { cause: 'replaced', replacementId });

  test('holds only the difference, until the original has freed its own hold', () => {
    const { effects } = after(after(changing, 'end_reported'), 'reported', { replacementId });
    expect(effects).toMatchObject([
      { type: 'hold', amount: 0 },
      { type: 'entry', message: 'You changed it, so a new order took its place.' },
      { type: 'replacement', id: replacementId, event: 'original_ended' },
      { type: 'ended' },
    ]);
    expect([waiting.held, after(waiting, 'original_ended').held]).toEqual(['10', '30']);
  });

  test('that was found sent after a restore takes over the hold, and owes the venue nothing', () => {
    const order = after(after(waiting, 'found_sent'), 'original_ended');
    expect(order).toMatchObject({ awaits_original: false, held: '30', send_at: null });
  });

  test.each(['traded', 'trade_amended', 'cancel_refused', 'cancel_asked'])('is called off by %s', type => {
    const { replaced_by_id: replacedBy, effects } = after(changing, type, { replacementId });
    expect([replacedBy, effects.at(-1)]).toMatchObject([null, { id: replacementId, event: 'change_failed' }]);
  });
});

test('the hold stays until every fill that the venue counted has arrived', () => {
  const early = after(after(live, 'end_reported', { report: { cum_qty: '1' } }), 'reported');
  expect([phaseOf(early), early.held]).toEqual(['ending', '30']);
  const facts = { fills: [FILL] };
  const settled = after(after(early, 'fills_booked', facts), 'reported', facts);
  expect(settled).toMatchObject({ status: 'cancelled', filled_qty: '1', held: '0' });
});

test('whatever happens, an order is sent at most once, and once ended never reopens or holds anything', () => {
  const anyEvent = fc.record({
    type: fc.constantFrom(...Object.keys(TABLE)),
    cause: fc.constantFrom('user', 'day_end', 'shortfall'),
    status: fc.constantFrom('filled', 'cancelled', 'rejected'),
    report: fc.record({ cum_qty: fc.constantFrom(undefined, '0', '1', '3'), is_final: fc.boolean() }),
    fills: fc.array(fc.constant(FILL), { maxLength: 3 }),
  });
  const reached = new Set();

  function holds(first, events) {
    let order = first;
    for (const { type, ...facts } of events) {
      if (outcomeOf(order, type) === '!') continue;
      const before = order;
      order = after(before, type, facts);
      reached.add(phaseOf(order)).add(order.status);

      const hasLeft = order.effects.some(({ kind }) => kind === 'sent');
      expect(hasLeft).toBe(Boolean(order.sent_at && !before.sent_at));
      if (before.sent_at) expect(order.sent_at).toBe(before.sent_at);
      if (before.ended_at) expect(order.ended_at).toBe(before.ended_at);
      expect(isOpen(order)).toBe(!order.ended_at);
      if (order.ended_at) expect(order).toMatchObject({ held: '0', send_at: null, unanswered_since: null });
      else if (!order.awaits_original) expect(dec(order.held).plus(order.pay_total).toFixed()).toBe('30');
      if (!order.sent_at) expect(Boolean(order.send_at)).toBe(phaseOf(order) === 'queued');
      else if (!order.cancel_requested_at) expect(order.send_at).toBeNull();
    }
  }

  const events = fc.array(anyEvent, { minLength: 40, maxLength: 40 });
  fc.assert(fc.property(fc.constantFrom(queued, waiting), events, holds), { seed: 5, numRuns: 200 });
  const statuses = ['submitted', 'working', 'partially_filled', 'filled', 'cancelled', 'rejected'];
  expect(reached).toEqual(new Set([...Object.keys(PHASES).slice(1), ...statuses]));
});
