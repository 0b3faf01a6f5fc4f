import { accountName } from '#core/accounts';
import { ratesAt } from '#core/fees/rates';
import { dec } from '#core/money';
import { transition } from '#core/orders/lifecycle';
import { tradeOf } from '#core/orders/pricing';
import { describeOrder, VENUE_NAMES } from '#core/orders/progress';
import { isOpen } from '#core/orders/states';
import { pathTo } from '#core/paths';
import { accountOf, positionRows } from '#money/books';

/** What can change outside the table of transitions. */
const TERMS = ['qty', 'notional', 'protection_price', 'venue_amount', 'estimate', 'is_deferred', 'parked_reports'];

const heldProceeds = order => dec(order.holds_proceeds ? order.pay_total : 0);

/** One order inside a books command, and the only writer of its state. */
export class BookedOrder {
  #ctx;

  constructor(ctx, book, id) {
    this.#ctx = ctx;
    this.book = book;
    this.id = id;
  }

  get row() {
    return this.book.get('orders', this);
  }

  get isOpen() {
    return isOpen(this.row);
  }

  get instrument() {
    return this.#ctx.instruments.get(this.row.symbol);
  }

  get venueName() {
    return VENUE_NAMES[this.row.venue];
  }

  /** An order keeps the rates of the day it was priced. */
  get trade() {
    return tradeOf(this.row, this.instrument, ratesAt(this.#ctx.controls.fees(), this.row.created_at));
  }

  /** Carries out what the table says of an event. Says whether the order changed. */
  apply(type, facts) {
    const { row, book, instrument } = this;
    const replacementId = row.replaced_by_id && this.#replacement?.id;
    const { changes, effects } = transition(row, { type, at: book.now, instrument, replacementId, ...facts });
    this.#write(changes);
    for (const effect of effects) BookedOrder.#EFFECTS[effect.type](this, effect);
    return this.row !== row;
  }

  static #EFFECTS = {
    entry: (order, { kind, message }) => order.addEvent(kind, message),
    hold: (order, { amount }) => order.#holdExactly(amount),
    notice: (order, notice) => order.#notify(notice),
    exception: (order, { kind, message, detail }) => order.raise(kind, message, detail),
    replacement: (order, { id, event, facts }) => applyTo(order.#ctx, order.book, id, event, facts),
    ended: order => order.#ctx.hooks.onOrderEnded(order.book, order.row),
  };

  get #replacement() {
    const { account_id, user_id, symbol, side } = this.row;
    return this.book
      .find('orders', { account_id, user_id, symbol, side, replaces_id: this.id, awaits_original: true })
      .find(isOpen);
  }

  #write(changes) {
    if (Object.keys(changes).length === 0) return;
    const before = this.row;
    const after = this.book.update('orders', this, changes);
    // The hold follows every fill, bust and correction, in the command that books it.
    const more = before.holds_proceeds && heldProceeds(after).minus(heldProceeds(before));
    if (more && !more.eq(0)) this.book.hold(after.pay_currency, more);
  }

  /** Makes available what a sale that was placed with `holds_proceeds` has brought in, and may yet bring. */
  freeProceeds() {
    if (this.row.holds_proceeds) this.#write({ holds_proceeds: false });
  }

  amend(terms) {
    const field = Object.keys(terms).find(name => !TERMS.includes(name));
    if (field) throw new Error(`Only an event changes an order's ${field}`);
    this.#write(terms);
  }

  #holdExactly(amount) {
    const { side, held, pay_currency: currency, symbol } = this.row;
    const more = dec(amount).minus(held);
    if (more.eq(0)) return;
    if (side === 'buy') this.book.hold(currency, more);
    else this.book.holdUnits(symbol, more);
    this.#write({ held: dec(amount).toFixed() });
  }

  addEvent(kind, message) {
    this.book.insert('order_events', { order_id: this.id, kind, message, at: this.book.now });
  }

  #notify({ kind, headline, body, options }) {
    const named = this.row.venue === 'paper' ? '' : ` · ${accountName(this.book.account)}`;
    const title = `${headline}: ${describeOrder(this.row, this.instrument)}${named}`;
    this.#ctx.notifications.write(this.book, { kind, title, body, link: pathTo.order(this.id), ...options });
  }

  raise(kind, message, detail) {
    this.#ctx.exceptions.write(this.book, { kind, message, detail, order_id: this.id });
  }

  /** Tells the owner's devices, and the venue's sender if it is owed a message. Call it once the order is as it will be committed. */
  announce() {
    this.#write({ revision: this.row.revision + 1 });
    const { id, revision, send_at: dueAt, venue } = this.row;
    this.book.emit('order_update', this.row, { latestOf: id, pointer: { id, revision } });
    this.#ctx.accounts.announce(this.book);
    if (dueAt && dueAt <= this.book.now) this.book.announce('wake_job', `send_to_${venue}`);
  }
}

/** Gives an event to an order other than the command's own, and announces it. Gives its row. */
export function applyTo(ctx, book, id, type, facts) {
  const order = new BookedOrder(ctx, book, id);
  order.apply(type, facts);
  order.announce();
  return order.row;
}

export const orderRows = head => [
  { from: 'orders', by: { id: head.id } },
  { from: 'orders', by: { replaces_id: head.id } },
  ...(head.side === 'sell' ? positionRows(head.account_id, head.symbol) : []),
];

/** What placed a sale may take its units back as it ends. */
const sourceRows = (ctx, { side, source_id, account_id, symbol }) =>
  side === 'buy' || source_id === null ? [] : ctx.hooks.setAsideRows(account_id, symbol).flat();

/** A books command that runs `act` on an existing order and announces whatever it changed. `head` is as in that scope. */
export const orderCommand = (ctx, head, act, { load = [], ...options } = {}) => ({
  account: accountOf(head),
  ...options,
  load: [...orderRows(head), ...sourceRows(ctx, head), ...load],
  decide(book) {
    const order = new BookedOrder(ctx, book, head.id);
    const before = order.row;
    const result = act(order);
    if (order.row !== before) order.announce();
    return result;
  },
});
