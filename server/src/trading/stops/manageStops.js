import { randomUUID } from 'node:crypto';
import { DAY_MS, formatSydneyTime } from '#core/calendar/dates';
import { ratesAt } from '#core/fees/rates';
import { dec } from '#core/money';
import { Refusal, found } from '#core/refusal';
import { reviewStop } from '#core/stops/review';
import { STOP_DAYS, stopApproval, stopChangeApproval, termsOf } from '#core/stops/terms';
import { describeStop } from '#core/stops/words';
import { positionRows, requested } from '#money/books';
import { actOnEach, BookedStop, stopCommand } from './bookedStop.js';
import { conditionsOf } from './sell.js';
import { headsAgeing, headsOf, headsRestored, joinTrail } from './sql.js';

const MOST_PER_HOLDING = 50;
const NOTICE_MS = 7 * DAY_MS;
const BATCH = 200;

/** Rows to load in order to find the stops that hold or are selling units of `symbol`, or of anything. */
export const stopRows = (accountId, symbol) => [
  { from: 'stops', by: { account_id: accountId, ...(symbol && { symbol }) }, where: '(held > 0 OR is_selling)' },
];

/** Gives a check, for use inside the books, that gives the fields of a stop which `user` arms now, or refuses. */
async function reviewerFor(ctx, user, symbol) {
  const instrument = found(ctx.instruments.get(symbol), symbol);
  await ctx.prices.quotes([symbol]);
  // A stop inside a wide spread is a way to sell at a bad price, which a recent password reset forbids.
  const checkWarnings = await ctx.orders.warningGuard(user, ['wide_spread']);

  return (book, terms, current) => {
    const { account, now } = book;
    ctx.access.check(user, account, 'trade');
    const position = book.position(symbol);
    const quote = ctx.prices.latest(symbol);
    const { refusal, stop, warnings } = reviewStop(terms, {
      ...conditionsOf(ctx, instrument, now),
      account,
      now,
      quote,
      fxRate: ctx.prices.fxRate(),
      rates: ratesAt(ctx.controls.fees(), now),
      position: { qty: position.qty, held_qty: dec(position.held_qty).minus(current?.held ?? 0) },
      high: current?.high_price,
    });
    if (refusal) throw refusal;
    checkWarnings(warnings);
    const armed = {
      approved_by: user.id,
      armed_at: now,
      armed_price: quote.last,
      restore_number: ctx.restoreHold.hold()?.id ?? null,
    };
    return { ...stop, ...armed, held: stop.qty, remind_at: new Date(stop.expires_at - NOTICE_MS) };
  };
}

function arm(stop, fields, kind) {
  stop.write(fields);
  stop.record(kind, describeStop(stop.row, stop.instrument));
  stop.book.announce('stops_moved', stop.row.symbol);
}

const runArming = (ctx, id, terms, command) =>
  ctx.books.runTogether([command], () => terms.trail_pct && joinTrail(ctx.db, id));

/** Gives the stop's id. Sending the same `id` and terms again sets nothing more. */
export async function createStop(ctx, account, body, { user, session }) {
  const { id = randomUUID(), symbol, approval } = body;
  const terms = { symbol, ...termsOf(body) };
  const review = await reviewerFor(ctx, user, symbol);
  await ctx.approvals.verify({ user, session, approval, subject: stopApproval(account.id, terms) });
  await runArming(ctx, id, terms, {
    account,
    ...requested('stops', id, terms),
    load: [...positionRows(account.id, symbol), ...stopRows(account.id, symbol)],
    decide(book) {
      const { held, ...fields } = review(book, terms);
      if (book.find('stops', { account_id: account.id, symbol, state: 'armed' }).length >= MOST_PER_HOLDING)
        throw new Refusal('too_many', `A holding can have ${MOST_PER_HOLDING} stops. Cancel one first.`);
      const owner = { account_id: account.id, user_id: book.account.user_id };
      const row = book.insert('stops', { ...fields, ...owner, id, created_at: book.now });
      arm(new BookedStop(ctx, book, row), { held }, 'approved');
    },
  });
  return id;
}

/** Replaces a stop's terms. A trail keeps its high, and the new approval starts the stop's life afresh. */
export async function changeStop(ctx, { id, symbol }, body, { user, session }) {
  const { edit_id: editId = randomUUID(), approval } = body;
  const terms = termsOf(body);
  const review = await reviewerFor(ctx, user, symbol);
  await ctx.approvals.verify({ user, session, approval, subject: stopChangeApproval(id, terms) });

  function change(stop) {
    const { row, book } = stop;
    if (!stop.isArmed) {
      const fate = row.state === 'triggered' ? 'already fired' : 'been cancelled';
      throw new Refusal('stop_not_armed', `This stop has ${fate}, so it cannot be changed`);
    }
    const trail = { trail_number: terms.trail_pct && row.trail_number };
    arm(stop, { ...review(book, terms, row), ...trail, edit_id: editId }, 'changed');
  }
  const [head] = await headsOf(ctx.db, [id]);
  await runArming(ctx, id, terms, stopCommand(ctx, head, change, requested('stop_edits', editId, { id, ...terms })));
}

/** A stop that has fired leaves its sale standing, but sends no more of what is still waiting. */
export async function cancelStop(ctx, id) {
  const [head] = await headsOf(ctx.db, [id]);
  const cancel = stop => dec(stop.row.held).gt(0) && stop.finish('cancelled', 'You cancelled it.');
  await ctx.books.run(stopCommand(ctx, head, cancel));
}

/** After a restore: ends a stop whose sale the database has forgotten. */
export async function markFired(ctx, id) {
  const reason = 'It sold during a fault of ours, so it sells nothing more. Contact us if that sale is not shown.';
  const end = stop => (stop.isArmed || stop.row.is_selling) && stop.cancelAndTell(reason);
  await ctx.books.run(stopCommand(ctx, found((await headsOf(ctx.db, [id]))[0], 'Stop'), end));
}

/** After a restore, only its holder knows whether a stop was since cancelled or changed. None fires during the hold. */
export async function askAboutRestored(ctx) {
  const hold = ctx.restoreHold.hold();
  if (!hold) return 0;
  return actOnEach(ctx, await headsRestored(ctx.db, hold.id, BATCH), stop => {
    if (!stop.isArmed || stop.row.restore_number === hold.id) return false;
    const message = `After a fault of ours, any recent change or cancel of this stop was lost. ${describeStop(stop.row, stop.instrument)} If you do not want that, cancel or change it now.`;
    stop.write({ restore_number: hold.id });
    stop.record('restored', message);
    stop.notify('stop_restored', 'Check your stop', message);
    return true;
  });
}

function age(stop) {
  const { row, book } = stop;
  if (!stop.isArmed || (row.remind_at ?? row.expires_at) > book.now) return false;
  if (row.expires_at <= book.now) {
    stop.cancelAndTell(`Its ${STOP_DAYS} days ended, so these units have no stop.`);
  } else {
    const message = `It ends on ${formatSydneyTime(row.expires_at)}. Renew it to keep it for another ${STOP_DAYS} days.`;
    stop.write({ remind_at: null });
    stop.record('ending', message);
    stop.notify('stop_ending', 'Stop ends soon', message);
  }
  return true;
}

/** Warns of a batch of the stops that have a week left, and ends those that have no time left. */
export const ageStops = async (ctx, now) => actOnEach(ctx, await headsAgeing(ctx.db, now, BATCH), age);
