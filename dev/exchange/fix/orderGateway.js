import { Type } from '../../../server/src/platform/fix/tags.js';
import { readDecimal, readTime } from '../../../server/src/platform/fix/values.js';
import { createSymbology } from '../../../server/src/platform/links/symbology.js';
import { POSITION_CHANGES, SIDES, TIMES_IN_FORCE } from '../../../server/src/platform/links/venue/writeInstruction.js';
import { createJournalStore } from './journalStore.js';
import { writeCancelRefusal, writeReport } from './writeReport.js';

const nameOf = (codes, code) => Object.keys(codes).find(name => codes[name] === code);

/** The exchange's side of one order connection. */
export function createOrderGateway(exchange, config) {
  const { orders, exercises, market } = exchange;
  const symbology = createSymbology(config);
  const store = createJournalStore(exchange.journal, config.name);

  function send(message) {
    store.stage([message]);
    gateway.session?.flush();
  }

  const requestOf = (message, idName) => ({
    id: message.get(idName),
    venue: config.name,
    account: message.get('Account'),
    symbol: symbology.read(message),
    side: nameOf(SIDES, message.get('Side')),
  });

  const handlers = {
    [Type.NewOrderSingle]: message =>
      orders.place({
        ...requestOf(message, 'ClOrdID'),
        qty: readDecimal(message.get('OrderQty')) ?? null,
        amount: readDecimal(message.get('CashOrderQty')) ?? null,
        limit_price: readDecimal(message.get('Price')),
        tif: nameOf(TIMES_IN_FORCE, message.get('TimeInForce')),
        expires_at: readTime(message.get('ExpireTime')),
      }),
    [Type.OrderCancelRequest](message) {
      const id = message.get('OrigClOrdID');
      if (!orders.cancel(id, { cancel_id: message.get('ClOrdID') })) send(writeCancelRefusal(message, orders.get(id)));
    },
    [Type.OrderStatusRequest]: message => orders.reportStatus(requestOf(message, 'ClOrdID')),
    [Type.PositionMaintenanceRequest]: message =>
      exercises.instruct({
        ...requestOf(message, 'PosReqID'),
        kind: nameOf(POSITION_CHANGES, message.get('PosTransType')),
        qty: readDecimal(message.get('LongQty')),
      }),
  };

  exchange.events.on('report', (kind, order, detail) => {
    if (order.venue !== config.name) return;
    const instrument = market.describe(order.symbol);
    send(writeReport({ kind, order, detail, instrument, named: symbology.write(instrument), is42: config.is42 }));
  });

  const gateway = { config, store, handlers, isDown: () => exchange.faults.broker === 'down' };
  return gateway;
}
