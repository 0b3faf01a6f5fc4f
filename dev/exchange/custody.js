import { dec } from '#core/money';
import { exerciseTerms } from '#core/options/contracts';

/** The venues' own records of what they traded and hold. `replay.js` works out holdings and settlements from them. */
export function createCustody({ journal, clock, market, events }, orders) {
  const trades = journal.table('trades');
  const moves = journal.table('moves');

  function addTrade({ id, venue, account, symbol, side }, { exec_id, qty, price, at }) {
    trades.set(exec_id, {
      exec_id,
      order_id: id,
      venue,
      account,
      symbol,
      side,
      qty,
      price,
      at: new Date(at).toISOString(),
    });
  }

  /** Units that came or went other than by a trade. `qty` is signed, and an `id` counts once. */
  function move({ id, at = clock.now(), ...moved }) {
    if (!moves.get(id)) moves.set(id, { ...moved, id, at: new Date(at).toISOString() });
  }

  const RECORDS = {
    fill: addTrade,
    bust: (order, report) => trades.delete(report.ref_exec_id),
    correction(order, report) {
      addTrade(order, { ...report, at: trades.get(report.ref_exec_id)?.at ?? report.at });
      trades.delete(report.ref_exec_id);
    },
    exercise({ id, account, symbol, qty }, { at }) {
      const contract = market.describe(symbol);
      const { cash, shares } = exerciseTerms(contract, qty);
      const [units, paid] = contract.right === 'call' ? [dec(shares), cash.neg()] : [dec(shares).neg(), cash];
      move({ id, at, account, symbol: contract.underlying, qty: units.toFixed(), cash: paid.toFixed() });
      move({ id: `${id} contracts`, at, account, symbol, qty: dec(qty).neg().toFixed(), cash: '0' });
    },
    lapse: ({ id, account, symbol, qty }, { at }) => move({ id, at, account, symbol, qty: dec(qty).neg().toFixed() }),
  };
  events.on('report', (kind, ...report) => RECORDS[kind]?.(...report));

  // A 1.0.0 sandbox kept its trades only with their orders.
  if (trades.keys().length === 0) {
    for (const order of orders.all())
      for (const fill of order.fills) addTrade(order, { ...fill, at: order.received_at });
  }
  return { trades, moves, addTrade, move };
}
