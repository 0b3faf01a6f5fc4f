import { tradesAroundTheClock } from '#core/calendar/calendar';
import { dec, roundDown, roundUp } from '#core/money';
import { encodeFields } from '../fix/encode.js';
import { Type } from '../fix/tags.js';
import { fixDate, fixTime } from '../fix/values.js';
import { createSymbology } from '../symbology.js';
import { cancelIdOf, clientIdOf } from './orderIds.js';

export const SIDES = { buy: '1', sell: '2' };
export const TIMES_IN_FORCE = { day: '0', gtc: '1', gtd: '6' };
export const POSITION_CHANGES = { exercise: '1', lapse: '2' };
const LIMIT = '2';
const AUTOMATED = '1';
const CUSTOMER_ACCOUNT = '1';
const NEW_REQUEST = '1';

/** Gives the function that turns an instruction from the books into one venue's message: `{ type, body, order_id }`. */
export function createInstructionWriter(config) {
  const symbology = createSymbology(config);

  function lifetimeOf({ instrument, tif, expires_at }) {
    // No venue can work out when these end: a coin has no close, and a GTC order's limit is Brolga's own.
    const isDated = config.takesExpireTime && (tif === 'gtc' || instrument.market === 'CRYPTO');
    return { TimeInForce: TIMES_IN_FORCE[isDated ? 'gtd' : tif], ExpireTime: isDated ? fixTime(expires_at) : null };
  }

  const subjectOf = ({ instrument, side }) => ({ ...symbology.write(instrument), Side: SIDES[side] });
  const sizeOf = ({ qty, amount }) => ({
    OrderQty: qty,
    CashOrderQty: amount && roundDown(amount, config.amountPlaces).toFixed(),
  });
  // Taking the spread out of a coin's limit leaves more digits than venues accept. Rounding never loosens the limit.
  const limitOf = ({ side, limit_price }) =>
    (side === 'buy' ? roundDown : roundUp)(limit_price, config.priceDigits - 1 - dec(limit_price).e).toFixed();

  function newOrder(order, id, TransactTime) {
    const { instrument, side } = order;
    const isExtended = config.extendedSession && tradesAroundTheClock(instrument);
    const fields = {
      ClOrdID: id,
      HandlInst: AUTOMATED,
      NoTradingSessions: isExtended ? [{ TradingSessionID: config.extendedSession }] : null,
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

  const positionChange = ({ kind, instrument, qty }, id, TransactTime) => [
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
    cancel: (order, id, TransactTime) => [
      Type.OrderCancelRequest,
      { OrigClOrdID: id, ClOrdID: cancelIdOf(id), ...subjectOf(order), TransactTime, ...sizeOf(order) },
    ],
    status: (order, id) => [Type.OrderStatusRequest, { ClOrdID: id, ...subjectOf(order) }],
    exercise: positionChange,
    lapse: positionChange,
  };

  return (instruction, now) => {
    const { kind, order_id, account_id } = instruction;
    const [type, fields, extra = ''] = writers[kind](instruction, clientIdOf(order_id, config), fixTime(now));
    const account = encodeFields({ [config.accountTag]: config.accountPattern.replace('{account}', account_id) });
    return { type, order_id, body: account + encodeFields(fields) + extra };
  };
}
