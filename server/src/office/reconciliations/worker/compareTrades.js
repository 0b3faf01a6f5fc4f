import { describeTradeDifference, tradesAgree } from '#core/reconciling/trades';
import { askAbout, rowsOf } from './askBooks.js';
import { limitDifferences } from './limitDifferences.js';
import { readTrades } from './readTrades.js';

async function readBooked(ask, { venue, from, until }) {
  const booked = new Map();
  for await (const rows of rowsOf(ask, 'fills', venue, from, until)) {
    for (const [id, symbol, side, qty, price] of rows) {
      if (booked.has(id)) booked.get(id).fills.push({ qty, price });
      else booked.set(id, { symbol, side, fills: [{ qty, price }] });
    }
  }
  return booked;
}

/** A statement may name an order by the id that it was sent under, or by the venue's own. */
async function useOwnIds(ask, stated, booked) {
  const onlyIn = (one, other) => [...one.keys()].filter(id => !other.has(id));
  function rename(pairs) {
    for (const [written, id] of pairs) {
      if (written === id || !stated.has(written)) continue;
      stated.set(id, [...(stated.get(id) ?? []), ...stated.get(written)]);
      stated.delete(written);
    }
  }
  if (onlyIn(stated, booked).length === 0) return;
  rename(await askAbout(ask, 'otherIds', onlyIn(booked, stated)));
  rename(await askAbout(ask, 'ownIds', limitDifferences(onlyIn(stated, booked)), 2000));
}

export async function compareTrades(bytes, asked, ask) {
  const { orders: stated, otherDays } = await readTrades(bytes, asked);
  const booked = await readBooked(ask, asked);
  await useOwnIds(ask, stated, booked);

  const linesOf = id => stated.get(id) ?? [];
  const differs = (id, order) => !order || !tradesAgree(order, order.fills, linesOf(id));
  const ids = [...new Set([...stated.keys(), ...booked.keys()])].filter(id => booked.has(id) || linesOf(id).length > 0);
  const differing = limitDifferences(ids.filter(id => differs(id, booked.get(id))));
  const orders = new Map((await askAbout(ask, 'orders', differing)).map(order => [order.id, order]));
  return {
    compared: ids.length,
    // A report that was on its way may have been booked since the first reading.
    differences: differing
      .filter(id => differs(id, orders.get(id)))
      .map(id => ({
        ...describeTradeDifference(orders.has(id) ? id : linesOf(id)[0].written, orders.get(id), linesOf(id)),
        order_id: orders.get(id)?.id,
        account_id: orders.get(id)?.account_id,
      })),
    notes: otherDays > 0 ? [`Lines left out as another day's: ${otherDays}.`] : [],
  };
}
