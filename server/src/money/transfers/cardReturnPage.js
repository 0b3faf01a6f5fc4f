import { html } from 'hono/html';
import { pathTo } from '#core/paths';
import { htmlPage } from '#platform/http';

/** Hands the customer back to the phone app. A payment page may refuse to go to anything but a web address. */
export function cardReturnPage(c, transferId) {
  const link = `brolga:/${pathTo.transfer(transferId)}`;
  const page = htmlPage({
    title: 'Back to Brolga',
    style: 'a { display: block; text-align: center; color: inherit; }',
    body: html`<h1>Back to Brolga</h1>
      <p>The app shows how your card payment went. You can close this page.</p>
      <a class="panel" href="${link}">Open Brolga</a>`,
  });
  return c.html(page, 200, { Refresh: `0; url=${link}` });
}
