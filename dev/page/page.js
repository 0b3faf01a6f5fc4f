import { html } from 'hono/html';
import { clockCard, faultsCard, ordersCard, pricesCard } from './marketCards.js';
import { authenticatorCard, loginsCard, mailCard } from './peopleCards.js';
import { badge, card, form } from './widgets.js';

export const renderPage = sandbox =>
  html`<!doctype html>
    <html lang="en-AU">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Brolga sandbox</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/sandbox/page.css" />
        <script type="module" src="/sandbox/page.browser.js"></script>
      </head>
      <body>
        <header>
          <h1>
            <span>Brolga<b aria-hidden="true">.</b></span> ${badge('Sandbox', 'gold')}
          </h1>
          <nav><a class="button" href="/console">Console</a><a class="button primary" href="/">Open the app</a></nav>
        </header>
        <main>
          <p class="banner">Prices, money and mail here are simulated. These controls play the outside world.</p>
          <p class="banner loss" id="unreachable" role="alert" hidden>
            The sandbox is not answering. Start it again with npm start.
          </p>
          <div class="column">${[clockCard, pricesCard, faultsCard, ordersCard].map(draw => draw(sandbox))}</div>
          <div class="column">
            ${[loginsCard, mailCard, authenticatorCard].map(draw => draw(sandbox))}
            ${sandbox.panels.map(panel => card(panel, panel.forms.map(form)))}
          </div>
        </main>
      </body>
    </html>`;
