import { html } from 'hono/html';
import { formatSydneyTime } from '#core/calendar/dates';
import { formatAmount, formatAveragePrice, formatPrice, formatQty } from '#core/format';
import { action, badge, card, form, list, live, row } from './widgets.js';

const ORDERS_SHOWN = 6;
const STEPS = { '1 hour': 1, '1 day': 24, '1 week': 168 };
const FAULTS = {
  broker: { title: 'Brokers and crypto provider', choices: { Normal: null, Rejecting: 'reject', Down: 'down' } },
  feed: { title: 'Price feeds', choices: { Normal: null, Down: 'down' } },
};
const TONES = { open: 'gold', filled: 'gain', rejected: 'loss' };
const symbolField = { name: 'symbol', label: 'Symbol', placeholder: 'AAPL or BHP.AX' };

export function clockCard({ ctx, clock }) {
  const now = clock.now();
  const done = 'The clock has moved, and everything that came due has happened.';
  function marketRow(market) {
    const { isOpen, opensAt, closesAt } = ctx.controls.calendar().sessionFor({ market }, now);
    return row(
      html`${market} ${isOpen ? badge('Open', 'gain') : badge('Closed')}`,
      isOpen ? `Closes ${formatSydneyTime(closesAt)}` : `Opens ${formatSydneyTime(opensAt)}`,
      action({
        path: '/clock',
        body: { next_open: market },
        title: `Jump to next ${market} open`,
        done,
        look: 'primary',
      }),
    );
  }
  const steps = Object.entries(STEPS).map(([name, hours]) =>
    action({ path: '/clock', body: { hours }, title: `+ ${name}`, done }),
  );
  return card(
    {
      title: 'Clock',
      about: 'Time only moves forward. Queued orders, plans and yield catch up as they would after downtime.',
    },
    live(
      'clock',
      html`<p class="time">${formatSydneyTime(now)}</p>
        ${list(['US', 'ASX'].map(marketRow))}`,
    ),
    html`<div class="choices">${steps}</div>`,
    form({
      method: 'PUT',
      path: '/clock',
      submit: 'Jump',
      done,
      fields: [{ name: 'sydney_time', label: 'Or a time in Sydney', type: 'datetime-local', required: true }],
    }),
  );
}

export function pricesCard({ exchange }) {
  const pinned = exchange.pins.all().map(({ symbol, bid, ask, last, size }) =>
    row(
      symbol,
      `Bid ${formatPrice(bid)} · Ask ${formatPrice(ask)} · Last ${formatPrice(last)}${size ? ` · ${formatQty(size)} left` : ''}`,
      action({
        method: 'DELETE',
        path: `/quotes/${symbol}`,
        title: 'Release',
        label: `Release ${symbol}`,
        done: `${symbol} is moving again.`,
      }),
    ),
  );
  const figures = [
    ['bid', 'Bid'],
    ['ask', 'Ask'],
    ['last', 'Last', 'Midway'],
    ['size', 'Units on offer', 'No limit'],
  ];
  return card(
    {
      title: 'Prices',
      about:
        'Pin a quote to fill a limit order or fire an alert. Offer fewer units than an order wants to fill it in part. AUDUSD is the exchange rate.',
    },
    form({
      method: 'PUT',
      path: '/quotes/:symbol',
      submit: 'Pin quote',
      done: 'Pinned.',
      fields: [
        symbolField,
        ...figures.map(([name, label, placeholder]) => ({ name, label, placeholder, inputmode: 'decimal' })),
      ],
    }),
    live('pins', list(pinned, 'Nothing is pinned. Prices move while their market is open.')),
  );
}

export function faultsCard({ exchange }) {
  const switches = Object.entries(FAULTS).map(([name, { title, choices }]) => {
    const buttons = Object.entries(choices).map(([choice, fault]) =>
      action({ path: '/faults', body: { [name]: fault }, title: choice, isOn: exchange.faults[name] === fault }),
    );
    return html`<fieldset>
      <legend>${title}</legend>
      <div class="choices">${buttons}</div>
    </fieldset>`;
  });
  const halted = exchange.halts.keys().map(symbol =>
    row(
      symbol,
      'Halted',
      action({
        path: `/halts/${symbol}`,
        body: { halted: false },
        title: 'Resume',
        label: `Resume ${symbol}`,
        done: `${symbol} is trading again.`,
      }),
    ),
  );
  return card(
    { title: 'Faults', about: 'See what Brolga does when the other end refuses, goes quiet or halts a symbol.' },
    live('faults', switches),
    form({
      method: 'PUT',
      path: '/halts/:symbol',
      submit: 'Halt',
      done: 'Halted.',
      fields: [{ ...symbolField, label: 'Symbol to halt' }],
    }),
    live('halts', list(halted, 'Nothing is halted.')),
  );
}

function orderRow({ id, side, symbol, qty, amount, limit_price, filled_qty, status, fills }) {
  const title = `${side === 'buy' ? 'Buy' : 'Sell'} ${qty ? formatQty(qty) : `USD ${formatAmount(amount)} of`} ${symbol}`;
  const button = (verb, name, done) =>
    action({ method: 'POST', path: `/exchange/orders/${id}/${verb}`, title: name, label: `${name}: ${title}`, done });
  return row(
    html`${title} ${badge(status, TONES[status])}`,
    `Limit ${formatAveragePrice(limit_price)} · ${formatQty(filled_qty)} filled`,
    status === 'open' && button('cancel', 'Cancel', 'The exchange has cancelled it.'),
    fills.length > 0 && button('bust', 'Reverse fill', 'The exchange has taken back its last fill.'),
  );
}

export const ordersCard = ({ exchange }) =>
  card(
    {
      title: 'At the exchange',
      about:
        'The latest orders as the exchange has them. Like a real one, it can cancel an order or take back a fill unasked.',
    },
    live(
      'orders',
      list(exchange.orders.all().slice(-ORDERS_SHOWN).reverse().map(orderRow), 'No orders yet. Place one in the app.'),
    ),
  );
