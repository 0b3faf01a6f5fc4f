import { formatQty } from '#core/format';
import { dec } from '#core/money';
import { pathTo } from '#core/paths';
import { atHigh } from '#core/stops/trigger';
import { accountOf, positionRows } from '#money/books';

/** One stop inside a books command. The owner's lock is what lets only one of a firing, a change and a cancel win. */
export class BookedStop {
  #ctx;
  #head;

  /** `head` may bring the `high` that its trail had reached when it was read. */
  constructor(ctx, book, head) {
    this.#ctx = ctx;
    this.#head = head;
    this.book = book;
    this.id = head.id;
  }

  get row() {
    const row = this.book.get('stops', this);
    const isSameTrail = row.state === 'armed' && row.trail_number === this.#head.trail_number;
    return isSameTrail ? atHigh(row, this.#head.high) : row;
  }

  get isArmed() {
    return this.row.state === 'armed';
  }

  get instrument() {
    return this.#ctx.instruments.get(this.row.symbol);
  }

  /** Keeps the position's held units in step with the stop's. */
  write(changes) {
    const { row, book } = this;
    const more = dec(changes.held ?? row.held).minus(row.held);
    if (!more.eq(0)) book.holdUnits(row.symbol, more);
    book.update('stops', this, { ...row, ...changes });
  }

  /** Adds to its timeline, and has the account's screens read it again. */
  record(kind, message) {
    this.book.insert('stop_events', { stop_id: this.id, kind, message, at: this.book.now });
    this.#ctx.accounts.announce(this.book);
  }

  notify(kind, headline, body) {
    const { qty, symbol } = this.row;
    const title = `${headline}: ${formatQty(qty)} ${symbol}`;
    this.#ctx.notifications.write(this.book, { kind, title, body, link: pathTo.stop(this.id) });
  }

  /** Leaves it with nothing more to do. One that has placed a sale stays triggered. */
  finish(kind, outcome) {
    const ending = this.isArmed && { state: 'cancelled', ended_at: this.book.now };
    this.write({ ...ending, held: '0', is_selling: false, outcome });
    this.record(kind, outcome);
  }

  /** For a cancel that nobody in the account asked for. */
  cancelAndTell(reason) {
    this.finish('cancelled', reason);
    this.notify('stop_cancelled', 'Stop cancelled', reason);
  }

  fail(reason) {
    this.finish('failed', reason);
    this.notify('stop_failed', 'Stop did not sell', reason);
  }
}

/** Runs `act` on an existing stop. `head` is as `headsOf` gives it. */
export const stopCommand = (ctx, head, act, { load = [], ...options } = {}) => ({
  ...options,
  account: accountOf(head),
  load: [{ from: 'stops', by: { id: head.id } }, ...positionRows(head.account_id, head.symbol), ...load],
  decide: book => act(new BookedStop(ctx, book, head)),
});

/** Counts the stops that `act` says it changed. One that fails must not hold up the others, and is tried again. */
export async function actOnEach(ctx, heads, act, rowsOf = () => []) {
  async function actOn(head) {
    try {
      return await ctx.books.run(stopCommand(ctx, head, stop => act(stop, head), { load: rowsOf(head) }));
    } catch (error) {
      ctx.log.error({ err: error, stop_id: head.id }, 'stop failed');
      const message = `A stop on ${head.symbol} could not be carried out. It is being tried again; see the log.`;
      await ctx.exceptions.raise({ key: `stop ${head.id}`, kind: 'stop_failed', message, account_id: head.account_id });
      return false;
    }
  }
  return (await Promise.all(heads.map(actOn))).filter(Boolean).length;
}
