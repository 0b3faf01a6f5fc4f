import { randomInt } from 'node:crypto';

const SHORT_LENGTH = 25;
const UUID_PARTS = /^(.{8})(.{4})(.{4})(.{4})(.{12})$/;

/** An order's ClOrdID is its own id: as it is, or in base 36 for a venue that allows only 32 characters. */
export const clientIdOf = (orderId, { hasShortIds }) =>
  hasShortIds
    ? BigInt(`0x${orderId.replaceAll('-', '')}`)
        .toString(36)
        .padStart(SHORT_LENGTH, '0')
    : orderId;

/** Each cancel request needs an id of its own, which still names its order. */
export const cancelIdOf = clientId => `${clientId}.${randomInt(36 ** 6).toString(36)}`;

/** The order that a ClOrdID names. An id that is not Brolga's comes back as it is. */
export function orderIdOf(clientId, { hasShortIds }) {
  const id = clientId?.split('.')[0].toLowerCase();
  if (!hasShortIds || id?.length !== SHORT_LENGTH || /[^0-9a-z]/.test(id)) return id;
  const number = [...id].reduce((total, digit) => total * 36n + BigInt(parseInt(digit, 36)), 0n);
  return UUID_PARTS.exec(number.toString(16).padStart(32, '0'))?.slice(1).join('-') ?? id;
}
