import { randomUUID } from 'node:crypto';
import { found, Refusal } from '@brolga/core/refusal';
import { ACCOUNT, NOW, PRICES } from './fixtures.js';
import { alertRoutes, fireAlerts } from './routes/alerts.js';
import { sessionWith, signInRoutes, startSession, userRoutes } from './routes/auth.js';
import { marketRoutes, publicRoutes } from './routes/market.js';
import { belongings, recordedRoutes } from './routes/recorded.js';
import { tradingRoutes } from './routes/trading.js';
import { createStream } from './stream.js';

const asSent = value => value && JSON.parse(JSON.stringify(value));

const quoteAt = (symbol, last) => ({
  symbol,
  bid: last,
  ask: last,
  last,
  volume: 1000,
  ts: NOW,
  prev_close: PRICES[symbol],
  open: null,
  high: null,
  low: null,
});

const compile = (tables, isPublic) =>
  Object.entries(Object.assign({}, ...tables)).map(([name, handle]) => ({
    name,
    handle,
    isPublic,
    pattern: new RegExp(`^${name.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`),
  }));

/**
 * The server's routes and stream from memory, for the app's tests. It prices through core and keeps no books:
 * what happens to an order after it is submitted is up to the test. A route is named as "GET /orders/{id}", and gives
 * its reply in recorded.json unless it has a script in routes/.
 */
export function createBackend() {
  const state = {
    account: { ...ACCOUNT },
    quotes: Object.fromEntries(Object.entries(PRICES).map(([symbol, last]) => [symbol, quoteAt(symbol, last)])),
    sessions: [],
    codes: {},
    challenges: {},
    paperAccounts: [],
    positions: [],
    orders: [],
    alerts: [],
    notifications: [],
    isReachable: true,
  };
  const stream = createStream(state);
  const faults = new Map();
  const calls = [];

  const backend = {
    state,
    stream,
    /** Every request that was refused, and why. */
    refusals: [],
    emit: (event, payload) => stream.emit(event, asSent(payload)),
    startSession: () => startSession(state),
    /** Gives the account the holdings, orders, alerts and notifications that the recorded replies speak of. */
    furnish: () => Object.assign(state, asSent(belongings)),
    callsTo: name => calls.filter(call => call.name === name),

    /** Changes some fields of a route's reply. */
    amend(name, changes) {
      const route = backend.routes.find(each => each.name === name);
      const { handle } = route;
      route.handle = request => ({ ...handle(request), ...changes });
    },
    delay: (name, ms) => faults.set(name, { ms }),
    refuse: (name, code, message) => faults.set(name, { refusal: new Refusal(code, message) }),
    /** The connection breaks: before the request arrives or, with `afterActing`, once it has been carried out. */
    fail: (name, { afterActing = false } = {}) => faults.set(name, { breaks: afterActing ? 'after' : 'before' }),
    mend: name => faults.delete(name),
    expireAccessTokens: () => state.sessions.forEach(session => (session.access_token = 'expired')),

    setReachable(isReachable) {
      state.isReachable = isReachable;
      if (!isReachable) stream.drop('transport close');
    },

    pushQuote(symbol, last) {
      state.quotes[symbol] = quoteAt(symbol, last);
      backend.emit('quote', state.quotes[symbol]);
      fireAlerts(backend, state.quotes[symbol]);
    },

    changeOrder(order, changes) {
      backend.emit('order_update', Object.assign(order, changes, { revision: order.revision + 1 }));
      return order;
    },

    notify(fields) {
      state.notifications.unshift({
        id: randomUUID(),
        account_id: null,
        link: null,
        created_at: NOW,
        read_at: null,
        shown_at: null,
        ...fields,
      });
      backend.emit('notification', state.notifications[0]);
    },

    /** Gives `{ status, body }`, or null where no answer would arrive. */
    async answer({ method, path, ...request }) {
      const asked = `${method.toUpperCase()} ${path}`;
      const route = backend.routes.find(({ pattern }) => pattern.test(asked));
      const { ms, refusal, breaks } = faults.get(route?.name) ?? {};
      if (!state.isReachable || breaks === 'before') return null;
      calls.push({ name: route?.name, ...request });
      if (ms) await new Promise(resolve => setTimeout(resolve, ms));

      try {
        if (refusal) throw refusal;
        const { pattern, isPublic, handle } = found(route, 'Route');
        const session = isPublic ? null : sessionWith(state, 'access_token', request.token);
        const body = asSent(
          handle({ ...request, query: request.query ?? {}, params: pattern.exec(asked).groups, session }),
        );
        return breaks ? null : { status: body ? 200 : 204, body };
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        backend.refusals.push(`${asked}: ${error.message}`);
        return { status: error.status, body: error.toJSON() };
      }
    },
  };

  const scripts = [userRoutes, marketRoutes, tradingRoutes, alertRoutes].map(routesOf => routesOf(backend));
  backend.routes = [
    ...compile([signInRoutes(backend), publicRoutes], true),
    ...compile([recordedRoutes, ...scripts], false),
  ];
  return backend;
}
