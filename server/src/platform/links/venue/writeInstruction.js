import { tradesAroundTheClock } from '#core/calendar/calendar';
import { dec, roundDown, roundUp } from '#core/money';
import { encodeFields, fixDate, fixTime, pairsOf, TAGS, Type, withFields } from '#platform/fix';
import { createSymbology } from '../symbology.js';

export const SIDES = { buy: '1', sell: '2' };
export const TIMES_IN_FORCE = { day: '0', gtc: '1', gtd: '6' };
export const POSITION_CHANGES = { exercise: '1', lapse: '2' };
const LIMIT = '2';
const AUTOMATED = '1';
const CUSTOMER_ACCOUNT = '1';
const NEW_REQUEST = '1';

/** The account that a stored message named. */
export const accountIn = (message, { accountTag }) => message && new Map(pairsOf(message.body)).get(accountTag);

/**
 * Gives the function that turns an instruction from the books into one venue's message: `{ type, body, order_id }`.
 * Its `names` are what the venue knows things by: `{ id, cancelId, venueId, account }`.
 */
export function createInstructionWriter(config) {
  const symbology = createSymbology(config);
  // A repeating group is replaced whole, or its count would be left without its entry.
  const extendedSession = !config.orderFields.some(([tag]) => tag === TAGS.TradingSessionID) && config.extendedSession;

  function lifetimeOf({ instrument, tif, expires_at }) {
    // No venue can work out when these end: a coin has no close, and a GTC order's limit is Brolga's own.
    const isDated = tif === 'gtc' ? config.expireTime === true : config.expireTime && instrument.market === 'CRYPTO';
    if (!isDated) return { TimeInForce: TIMES_IN_FORCE[tif] };
    const time = fixTime(expires_at);
    return { TimeInForce: TIMES_IN_FORCE.gtd, ExpireTime: config.expireTime === 'day' ? time.split('.')[0] : time };
  }

  const subjectOf = ({ instrument, side }) => ({ ...symbology.write(instrument), Side: SIDES[side] });
  const sizeOf = ({ qty, amount }) => ({
    OrderQty: qty,
    CashOrderQty: amount && roundDown(amount, config.amountPlaces).toFixed(),
  });
  // Taking the spread out of a coin's limit leaves more digits than venues accept. Rounding never loosens the limit.
  const limitOf = ({ side, limit_price }) =>
    (side === 'buy' ? roundDown : roundUp)(limit_price, config.priceDigits - 1 - dec(limit_price).e).toFixed();

  function newOrder(order, { id }, TransactTime) {
    const { instrument, side } = order;
    const isExtended = extendedSession && tradesAroundTheClock(instrument);
    const fields = {
      ClOrdID: id,
      HandlInst: AUTOMATED,
      NoTradingSessions: isExtended ? [{ TradingSessionID: extendedSession }] : null,
      ...subjectOf(order),
      TransactTime,
      ...sizeOf(order),
      OrdType: LIMIT,
      Price: limitOf(order),
      Currency: instrument.currency,
      ...lifetimeOf(order),
      // Options are long only, so a purchase opens and a sale closes.
      ...(instrument.class === 'option' && { PositionEffect: side === 'buy' ? 'O' : 'C' }),
    };
    return [Type.NewOrderSingle, fields, config.orderFields];
  }

  const positionChange = ({ kind, instrument, qty }, { id }, TransactTime) => [
    Type.PositionMaintenanceRequest,
    {
      PosReqID: id,
      PosTransType: POSITION_CHANGES[kind],
      PosMaintAction: NEW_REQUEST,
      ClearingBusinessDate: fixDate(instrument.expiry),
      AccountType: CUSTOMER_ACCOUNT,
      ...symbology.write(instrument),
      TransactTime,
      NoPositions: [{ PosType: 'EX', LongQty: qty }],
    },
  ];

  const writers = {
    new: newOrder,
    cancel: (order, { id, cancelId, venueId }, TransactTime) => [
      Type.OrderCancelRequest,
      { OrigClOrdID: id, OrderID: venueId, ClOrdID: cancelId, ...subjectOf(order), TransactTime, ...sizeOf(order) },
      config.cancelFields,
    ],
    status: (order, { id, venueId }) => [
      Type.OrderStatusRequest,
      { OrderID: venueId, ClOrdID: id, ...subjectOf(order) },
      config.statusFields,
    ],
    exercise: positionChange,
    lapse: positionChange,
  };

  return (instruction, names, now) => {
    const [type, fields, configured = []] = writers[instruction.kind](instruction, names, fixTime(now));
    const body = encodeFields({ [config.accountTag]: names.account }) + encodeFields(fields);
    return { type, order_id: instruction.order_id, body: withFields(body, configured) };
  };
}
