import { sumOf } from '#core/money';
import { signCardMessage } from '../../../server/src/platform/links/cards.js';

export const CARD_SECRET = 'the card page of the simulation signs with this';

/** One customer's card. Its callbacks come late, again and again, and even after a chargeback. */
export function cardScheme() {
  const charges = [];
  return {
    charges,
    charge({ id, amount, currency }, isApproved) {
      const callback = { transfer_id: id, amount, currency, outcome: isApproved ? 'approved' : 'declined' };
      callback.signature = signCardMessage(CARD_SECRET, 'callback', callback);
      charges.push({ id, amount, currency, callback, stands: isApproved });
    },
    collected: currency =>
      sumOf(
        charges.filter(charge => charge.stands && charge.currency === currency),
        'amount',
      ),
  };
}

export async function callBack(investor, charge) {
  charge.isReported = true;
  const reply = await investor.api.post('/card-callbacks', charge.callback);
  // Operations refund what Brolga will not credit.
  if (reply.body.code === 'not_credited') charge.stands = false;
  return reply;
}
