import { createHmac, timingSafeEqual } from 'node:crypto';
import { pathTo } from '#core/paths';

// The first word keeps a page's signature, which the customer can see, from ever passing as a callback's.
const SIGNED_FIELDS = {
  page: ['transfer_id', 'amount', 'currency', 'expires_at', 'callback_url', 'return_url'],
  callback: ['transfer_id', 'amount', 'currency', 'outcome'],
};

/** The signature of a `page` address or a `callback`, as docs/operators/cash.md describes it. */
export const signCardMessage = (secret, kind, fields) =>
  createHmac('sha256', secret)
    .update([kind, ...SIGNED_FIELDS[kind].map(field => fields[field])].join('\n'))
    .digest('hex');

export function isCardMessageSigned(secret, kind, { signature = '', ...fields }) {
  const [expected, given] = [signCardMessage(secret, kind, fields), signature].map(hex => Buffer.from(hex, 'hex'));
  return expected.length === given.length && timingSafeEqual(expected, given);
}

/** The operator's payment page, or undefined where there is none. Card numbers are typed there and never come here. */
export function createCardLink({ BROLGA_CARD_PAGE_URL: page, BROLGA_CARD_SECRET: secret, BROLGA_PUBLIC_URL: origin }) {
  if (!page) return undefined;
  return {
    isGenuine: callback => isCardMessageSigned(secret, 'callback', callback),
    pageFor(payment, { isOnPhone }) {
      const fields = {
        ...payment,
        callback_url: `${origin}/v1/card-callbacks`,
        return_url:
          origin + (isOnPhone ? `/v1/card-returns/${payment.transfer_id}` : pathTo.transfer(payment.transfer_id)),
      };
      const url = new URL(page);
      for (const [name, value] of Object.entries(fields)) url.searchParams.set(name, value);
      url.searchParams.set('signature', signCardMessage(secret, 'page', fields));
      return url.href;
    },
  };
}
