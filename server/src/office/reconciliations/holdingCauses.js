import { Op } from 'sequelize';
import { dec, sum } from '#core/money';
import { VENUES } from '#core/reconciling/checks';

const signed = (qty, isIn) => dec(qty).times(isIn ? 1 : -1);

function pendingTransfer({ difference }, { transfers }) {
  const qtyOf = transfer => signed(transfer.qty, transfer.direction === 'in');
  const transfer =
    transfers.find(each => qtyOf(each).eq(difference)) ?? (sum(transfers.map(qtyOf)).eq(difference) && transfers[0]);
  return (
    transfer && {
      advice: `That many units are being transferred (${transfer.id}). Book the transfer if they have moved.`,
      detail: { move_id: transfer.move_id },
    }
  );
}

function differingTrade(line, { orders, tradeExceptions }) {
  const exception = tradeExceptions.find(({ order_id: id }) => orders.some(order => order.id === id));
  return (
    exception && {
      advice: `Order ${exception.order_id} differs from the venue's trades. Settle it as they state.`,
      order_id: exception.order_id,
      detail: { settle: exception.detail.settle },
    }
  );
}

function openOrder({ difference }, { orders }) {
  const unfilled = order => signed(dec(order.qty).minus(order.filled_qty), order.side === 'buy');
  const order = orders.find(each => !each.ended_at && each.qty && unfilled(each).eq(difference));
  return (
    order && {
      advice: `Order ${order.id} is open for that many units. Settle it if it has filled.`,
      order_id: order.id,
    }
  );
}

function corporateAction({ provider_qty: theirs, customer_qty: ours }) {
  const [fewer, more] = [dec(theirs), dec(ours)].sort((a, b) => a.cmp(b));
  return (
    dec(ours).gt(0) &&
    (fewer.eq(0) || more.mod(fewer).eq(0)) && {
      advice: 'If its trades agree, look for a split, a new symbol or a delisting, and enter it.',
      detail: { is_like_action: true },
    }
  );
}

const CAUSES = [pendingTransfer, differingTrade, openOrder, corporateAction];

async function readSuspects({ db }, venue, symbol) {
  const { Exception, HoldingTransfer, Order } = db.models;
  const open = await Exception.findAll({
    where: { resolved_at: null, detail: { check: `trades ${venue}` } },
    raw: true,
  });
  // A new price moves no units.
  const tradeExceptions = open.filter(({ detail }) => detail.settle && detail.moves_units);
  const isSuspect = { [Op.or]: { ended_at: null, id: tradeExceptions.map(exception => exception.order_id) } };
  return {
    tradeExceptions,
    transfers: await HoldingTransfer.findAll({ where: { symbol, status: 'pending' }, order: ['seq'], raw: true }),
    orders: await Order.scope('sent').findAll({
      attributes: ['id', 'symbol', 'side', 'qty', 'filled_qty', 'ended_at'],
      where: { venue, symbol, ...isSuspect },
      raw: true,
    }),
  };
}

/** Ends each difference in a holding with its likeliest cause, and what mends that. */
export async function withCauses(ctx, venue, differences) {
  if (differences.length === 0) return [];
  const suspects = await readSuspects(
    ctx,
    venue,
    differences.map(({ detail }) => detail.symbol),
  );
  const unknown = {
    advice: `Reconcile the ${VENUES[venue].noun}'s trades of each day since it last agreed, or else ask the ${VENUES[venue].noun}.`,
  };
  return differences.map(({ message, detail: line, ...difference }) => {
    const itsOwn = rows => rows.filter(row => row.symbol === line.symbol);
    const facts = { ...suspects, transfers: itsOwn(suspects.transfers), orders: itsOwn(suspects.orders) };
    const { advice, detail, ...cause } = CAUSES.map(explain => explain(line, facts)).find(Boolean) ?? unknown;
    return { ...difference, ...cause, message: `${message} ${advice}`, detail: { ...line, ...detail } };
  });
}
