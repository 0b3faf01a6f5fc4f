import { sydneyDate } from '#core/calendar/dates';
import { dec, toCents } from '#core/money';
import { found, Refusal } from '#core/refusal';

/** The house's side of each ledger entry. */
const TRADING_CONTRAS = [
  'us_broker',
  'asx_broker',
  'crypto_provider',
  'crypto_spread',
  'brokerage',
  'regulators',
  'fx_desk',
  'fx_fees',
  'paper',
];
const CONTRAS = [...TRADING_CONTRAS, 'bank', 'cards', 'yield', 'issuers', 'tax_withheld', 'write_offs'];

/** What a command's `decide` works with: one account's money, and the rows that were loaded for its owner. */
export class Book {
  #set;
  #announcements;
  #spendableBefore = new Map();

  constructor({ set, account, now, announcements }) {
    this.#set = set;
    this.#announcements = announcements;
    this.accountId = account.id;
    this.now = now;
    found(this.account?.user_id === account.user_id, 'Account');
  }

  get account() {
    return this.get('accounts', { id: this.accountId });
  }

  /** A loaded row by its primary key. Rows are never changed in place: `update` gives the new one. */
  get(table, key) {
    return this.#set.get(table, key);
  }

  /** The owner's loaded rows that have these values. Other commands' rows are among them, so be exact. */
  find(table, values) {
    return this.#set.find(table, values);
  }

  insert(table, values) {
    return this.#set.insert(table, values);
  }

  update(table, row, changes) {
    return this.#set.update(table, row, changes);
  }

  remove(table, row) {
    this.#set.remove(table, row);
  }

  /** Publishes on the bus once the transaction has committed. */
  announce(topic, payload) {
    this.#announcements.push([topic, payload]);
  }

  /** Sends a socket event to the account's owner once the transaction has committed. */
  emit(event, payload) {
    this.announce('user_event', { user_id: this.account.user_id, event, payload });
  }

  cash(currency) {
    return this.get('cash_balances', { account_id: this.accountId, currency });
  }

  position(symbol) {
    const key = { account_id: this.accountId, symbol };
    return this.get('positions', key) ?? { ...key, qty: '0', held_qty: '0', cost: '0', last_seq: 0 };
  }

  /** The units that no open sale or exercise has a claim on. */
  freeUnits(symbol) {
    const position = this.position(symbol);
    return dec(position.qty).minus(position.held_qty);
  }

  /** Moves cash between the account and `contra`. A positive `amount` is money in. */
  post({ currency, amount, ...entry }) {
    if (dec(amount).eq(0)) return;
    const { available, held } = this.#changeCash(currency, amount, 0);
    this.#record({ ...entry, asset: currency, is_cash: true, amount, balance: dec(available).plus(held) });
  }

  hold(currency, amount) {
    this.#changeCash(currency, dec(amount).neg(), amount);
  }

  release(currency, amount) {
    this.hold(currency, dec(amount).neg());
  }

  holdUnits(symbol, qty) {
    this.#changePosition(symbol, { held_qty: dec(this.position(symbol).held_qty).plus(qty).toFixed() });
  }

  releaseUnits(symbol, qty) {
    this.holdUnits(symbol, dec(qty).neg());
  }

  /** For `holdings.js`, which keeps parcels in step: changes a position and records the units that moved. */
  postUnits(symbol, changes, entry) {
    const amount = dec(changes.qty).minus(this.position(symbol).qty);
    this.#changePosition(symbol, changes);
    if (!amount.eq(0)) this.#record({ ...entry, asset: symbol, is_cash: false, amount, balance: changes.qty });
  }

  /** The last line of defence, whatever a command checked for itself. */
  checkLimits(mayOverdraw) {
    for (const { before, read, refusal } of this.#spendableBefore.values()) {
      const { spendable, held } = read();
      if (dec(held).lt(0)) throw new Error('More was released than was held');
      if (!mayOverdraw && dec(spendable).lt(0) && dec(spendable).lt(before)) throw new Refusal(...refusal);
    }
  }

  #watch(name, read, refusal) {
    if (!this.#spendableBefore.has(name)) this.#spendableBefore.set(name, { before: read().spendable, read, refusal });
  }

  #changeCash(currency, toAvailable, toHeld) {
    if (!toCents(toAvailable).eq(toAvailable)) throw new Error('Cash moves in whole cents');
    const read = () => ({ spendable: this.cash(currency).available, held: this.cash(currency).held });
    this.#watch(`cash ${currency}`, read, ['insufficient_cash', `Not enough ${currency} cash`]);
    const cash = this.cash(currency);
    return this.update('cash_balances', cash, {
      available: dec(cash.available).plus(toAvailable).toFixed(),
      held: dec(cash.held).plus(toHeld).toFixed(),
      ...(this.account.yield_enabled && { openings: { [sydneyDate(this.now)]: cash.available, ...cash.openings } }),
    });
  }

  #changePosition(symbol, changes) {
    const read = () => ({ spendable: this.freeUnits(symbol), held: this.position(symbol).held_qty });
    this.#watch(`units ${symbol}`, read, ['insufficient_position', `Not enough ${symbol} to sell`]);
    const position = this.position(symbol);
    // A position that exists but was not loaded makes this insert fail, instead of being overwritten.
    if (this.get('positions', position)) this.update('positions', position, changes);
    else this.insert('positions', { ...position, ...changes });
  }

  #record({ contra, refId = null, effectiveAt = this.now, settlesAt = null, ...entry }) {
    if (!CONTRAS.includes(contra)) throw new Error(`Unknown contra account ${contra}`);
    const isPaper = this.account.type === 'paper';
    if (isPaper ? !TRADING_CONTRAS.includes(contra) : contra === 'paper') {
      throw new Refusal('paper_account', 'Paper money and real money never mix');
    }
    this.insert('ledger_entries', {
      ...entry,
      account_id: this.accountId,
      contra: isPaper ? 'paper' : contra,
      ref_id: refId,
      at: this.now,
      effective_at: effectiveAt,
      settles_at: settlesAt,
    });
  }
}
