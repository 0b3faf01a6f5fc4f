import { randomInt } from 'node:crypto';
import { Type } from '#platform/fix';

const SHORT_LENGTH = 25;
const UUID_PARTS = /^(.{8})(.{4})(.{4})(.{4})(.{12})$/;
const RISING_ID = /^\d{1,18}$/;

/** An order's ClOrdID is its own id: as it is, or in base 36 for a venue that allows only 32 characters. */
export const clientIdOf = (orderId, { hasShortIds }) =>
  hasShortIds
    ? BigInt(`0x${orderId.replaceAll('-', '')}`)
        .toString(36)
        .padStart(SHORT_LENGTH, '0')
    : orderId;

/** Each cancel request needs an id of its own, which still names its order. */
export const cancelIdOf = clientId => `${clientId}.${randomInt(36 ** 6).toString(36)}`;

export function orderIdOf(clientId, { hasShortIds }) {
  const id = clientId.split('.')[0].toLowerCase();
  if (!hasShortIds || id.length !== SHORT_LENGTH || /[^0-9a-z]/.test(id)) return id;
  const number = [...id].reduce((total, digit) => total * 36n + BigInt(parseInt(digit, 36)), 0n);
  return UUID_PARTS.exec(number.toString(16).padStart(32, '0'))?.slice(1).join('-') ?? id;
}

/** The order that a ClOrdID names, and whether it is that of a cancel. An id that is not Brolga's comes back as it is. */
export async function identify(said, config, store) {
  if (!said) return {};
  const clientId = said.replace(/[^ -~]/g, '?');
  const sent = config.hasRisingIds && RISING_ID.test(clientId) && (await store.byClientNumber(clientId));
  return sent
    ? { order_id: sent.order_id, isCancel: sent.type === Type.OrderCancelRequest }
    : { order_id: orderIdOf(clientId, config), isCancel: clientId.includes('.') };
}
