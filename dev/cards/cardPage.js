import { html } from 'hono/html';
import { addDays, sydneyDate } from '#core/calendar/dates';
import { formatMoney } from '#core/format';
import { Refusal } from '#core/refusal';
import { isCardMessageSigned, signCardMessage } from '../../server/src/platform/links/cards.js';
import { accepted } from '../apiClient.js';

const PAYOUT_DAYS = 2;

const page = payment => {
  const action = outcome => `/sandbox/cards/${outcome}?${new URLSearchParams(payment)}`;
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="referrer" content="same-origin" />
      <title>Sandbox card page</title>
      <style>
        :root {
          color-scheme: light dark;
          font:
            16px/1.5 system-ui,
            sans-serif;
        }
        main {
          max-width: 22rem;
          margin: 12vh auto;
          padding: 0 1rem;
        }
        button {
          width: 100%;
          min-height: 50px;
          margin-top: 0.75rem;
          border: 0;
          border-radius: 25px;
          font: inherit;
          font-weight: 600;
          cursor: pointer;
        }
        .approve {
          background: #1e56f5;
          color: #fff;
        }
      </style>
      <main>
        <p>Sandbox card page</p>
        <h1>Pay ${formatMoney(payment.amount, payment.currency)}</h1>
        <p>This stands in for the operator's payment page. No card is needed and no real money moves.</p>
        <form method="post" action="${action('approved')}"><button class="approve">Approve payment</button></form>
        <form method="post" action="${action('declined')}"><button>Decline payment</button></form>
      </main>
    </html>`;
};

/** A payment page that does what docs/operators/cash.md asks of a real one, without the card. */
export function addCardPage({ ctx, control, client, bank }) {
  const secret = ctx.settings.BROLGA_CARD_SECRET;
  function checked(payment) {
    if (!isCardMessageSigned(secret, 'page', payment))
      throw new Refusal('invalid_request', 'This payment link is not valid');
    return payment;
  }

  control({ method: 'get', path: '/cards' }, ({ query, c }) => c.html(page(checked(query))));

  control({ method: 'post', path: '/cards/:outcome' }, async ({ query, params: { outcome }, c }) => {
    const { transfer_id, amount, currency, callback_url: callbackUrl, return_url: returnUrl } = checked(query);
    const result = { transfer_id, amount, currency, outcome };
    const signature = signCardMessage(secret, 'callback', result);
    accepted(await client().post(new URL(callbackUrl).pathname, { ...result, signature }));
    const date = addDays(sydneyDate(ctx.clock.now()), PAYOUT_DAYS);
    if (outcome === 'approved') bank.post({ id: transfer_id, date, currency, amount, narrative: 'BROLGA CARDS' });
    return c.redirect(returnUrl, 303);
  });
}
