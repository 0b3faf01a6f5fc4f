import { buildFeeTable } from '@brolga/core/fees/rates';
import { found } from '@brolga/core/refusal';
import { FX_RATE, instrumentOf, INSTRUMENTS, listOf, NOW, USER } from '../fixtures.js';

export const FEES = buildFeeTable();
const WATCHED = ['VOO', 'AAPL', 'BHP.AX'];

export const publicRoutes = {
  'GET /about': () => ({
    version: '1.1.0',
    broker_name: 'Example Securities',
    crypto_provider_name: 'Example Digital Assets',
    sentry_dsn: null,
    simulation_url: null,
    is_on_hold: false,
  }),
  'GET /contacts': () => ({ email: 'hello@brolga.example', phone: null, licence: null, dispute_scheme: null }),
  'GET /trading-rules': () => ({ now: NOW, fx_rate: FX_RATE, fees: FEES, closures: [], halts: [] }),
  'GET /disclosures/{kind}/document': () => '<p>A disclosure</p>',
  'GET /coins/{symbol}/icon': () => '<svg viewBox="0 0 2 2"><circle cx="1" cy="1" r="1" /></svg>',
};

export const marketRoutes = ({ state }) => ({
  'GET /instruments'({ query: { q = '' } }) {
    const items = INSTRUMENTS.filter(({ symbol, name }) => `${symbol} ${name}`.toLowerCase().includes(q.toLowerCase()));
    return listOf(items, { total: items.length });
  },
  'GET /instruments/{symbol}': ({ params }) => found(instrumentOf(params.symbol), 'Instrument'),
  'GET /quotes': ({ query }) => listOf(query.symbols.split(',').flatMap(symbol => state.quotes[symbol] ?? [])),
  'GET /watchlist': () => ({ user_id: USER.id, symbols: WATCHED, items: WATCHED.map(instrumentOf) }),
});
