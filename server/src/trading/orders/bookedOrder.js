import { accountName } from '#core/accounts';
import { ratesAt } from '#core/fees/rates';
import { dec, max } from '#core/money';
import { tradeOf } from '#core/orders/pricing';
import { describeOrder, VENUE_NAMES } from '#core/orders/progress';
import { canBecome, isOpen } from '#core/orders/states';
import { accountOf, positionRows } from '#money/books';
import { presentOrder } from './presentOrder.js';
import { orderSchema } from './schemas.js';

/** One order inside a books command: its current row, and the small steps that every change to it is made of. */
export class BookedOrder {
  constructor(ctx, book, id) {
    this.ctx = ctx;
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
    return this.ctx.instruments.get(this.row.symbol);
  }

  get venueName() {
    return VENUE_NAMES[this.row.venue];
  }

  /** An order keeps the rates of the day it was priced. */
  get trade() {
    return tradeOf(this.row, this.instrument, ratesAt(this.ctx.controls.fees(), this.row.created_at));
  }

  /** The cash or units that the rest of the order could still use. */
  get need() {
    const { side, max_total, pay_total, qty, filled_qty } = this.row;
    if (!this.isOpen) return dec(0);
    return side === 'buy' ? dec(max_total).minus(pay_total) : max(dec(qty).minus(filled_qty), 0);
  }

  /** The order that is waiting to take this one's place. */
  get replacement() {
    const row = this.book.find('orders', { replaces_id: this.id, awaits_original: true }).find(isOpen);
    return row && new BookedOrder(this.ctx, this.book, row.id);
  }

  change(changes) {
    const { status } = this.row;
    if (!canBecome(status, changes.status ?? status))
      throw new Error(`A ${status} order cannot become ${changes.status}`);
    this.book.update('orders', this, changes);
  }

  holdExactly(amount) {
    const { side, held, pay_currency: currency, symbol } = this.row;
    const more = dec(amount).minus(held);
    if (more.eq(0)) return;
    if (side === 'buy') this.book.hold(currency, more);
    else this.book.holdUnits(symbol, more);
    this.change({ held: dec(amount).toFixed() });
  }

  addEvent(kind, message) {
    this.book.insert('order_events', { order_id: this.id, kind, message, at: this.book.now });
  }

  notify(kind, headline, body, options) {
    const named = this.row.venue === 'paper' ? '' : ` · ${accountName(this.book.account)}`;
    const title = `${headline}: ${describeOrder(this.row, this.instrument)}${named}`;
    this.ctx.notifications.write(this.book, { kind, title, body, link: `/orders/${this.id}`, ...options });
  }

  raise(kind, message, detail) {
    this.ctx.exceptions.write(this.book, { kind, message, detail, order_id: this.id });
  }

  /** Tells the owner's devices, and the venue's sender if it is owed a message. Call it once the order is as it will be committed. */
  announce() {
    this.change({ revision: this.row.revision + 1 });
    this.book.emit('order_update', orderSchema.parse(presentOrder(this.ctx, this.row)));
    this.ctx.accounts.announce(this.book);
    const { send_at: dueAt, venue } = this.row;
    if (dueAt && dueAt <= this.book.now) this.book.announce('wake_job', `send_to_${venue}`);
  }
}

export const ORDER_HEAD = 'id, account_id, user_id, symbol, side';

export const orderRows = head => [
  { from: 'orders', by: { id: head.id } },
  { from: 'orders', by: { replaces_id: head.id } },
  ...(head.side === 'sell' ? positionRows(head.account_id, head.symbol) : []),
];

/** A books command that runs `act` on an existing order and announces whatever it changed. `head` has ORDER_HEAD's columns. */
export const orderCommand = (ctx, head, act, { load = [], ...options } = {}) => ({
  ...options,
  account: accountOf(head),
  load: [...orderRows(head), ...load],
  decide(book) {
    const order = new BookedOrder(ctx, book, head.id);
    const before = order.row;
    const result = act(order);
    if (order.row !== before) order.announce();
    return result;
  },
});
