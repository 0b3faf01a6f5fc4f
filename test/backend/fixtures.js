/** Tuesday 2 March 2027, 10:00 in New York. */
export const NOW = '2027-03-02T15:00:00.000Z';
export const FX_RATE = '0.65';
export const PASSWORD = 'wetland sunrise dance';

export const USER = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'mia@example.com',
  status: 'verified',
  legal_name: 'Mia Tran',
  cooling_off_until: null,
  created_at: '2026-01-05T00:00:00.000Z',
};

export const ACCOUNT = {
  id: '00000000-0000-4000-8000-000000000002',
  user_id: USER.id,
  role: 'admin',
  is_shared: false,
  type: 'individual',
  name: 'Individual',
  entity_name: null,
  entity_reg_no: null,
  state: 'active',
  options_enabled: false,
  crypto_enabled: true,
  yield_enabled: false,
  parcel_method: 'fifo',
  created_at: USER.created_at,
  closed_at: null,
};

export const PAPER_ACCOUNT = { ...ACCOUNT, id: '00000000-0000-4000-8000-100000000002', type: 'paper', name: 'Paper' };

export const CASH = Object.entries({ AUD: '1000.00', USD: '6500.00' }).map(([currency, available]) => ({
  account_id: ACCOUNT.id,
  currency,
  available,
  held: '0.00',
  accrued_yield: '0',
  paid_yield: '0.00',
  yield_rate_pct: '3',
}));

const LISTINGS = [
  ['AAPL', 'Apple Inc.', 'US', 'share', 'USD', '99'],
  ['VOO', 'Vanguard S&P 500 ETF', 'US', 'etf', 'USD', '500'],
  ['BHP.AX', 'BHP Group', 'ASX', 'share', 'AUD', '43'],
  ['BTC-USD', 'Bitcoin', 'CRYPTO', 'crypto', 'USD', '90000'],
];

const NOT_AN_OPTION = { underlying: null, expiry: null, strike: null, right: null, multiplier: 1 };
const LISTED = { state: 'active', leveraged: false, sample: false, sector: null };

export const INSTRUMENTS = LISTINGS.map(([symbol, name, market, kind, currency]) => ({
  symbol,
  name,
  market,
  class: kind,
  currency,
  ...NOT_AN_OPTION,
  ...LISTED,
}));

export const PRICES = { AUDUSD: FX_RATE, ...Object.fromEntries(LISTINGS.map(listing => [listing[0], listing[5]])) };

export const instrumentOf = symbol => INSTRUMENTS.find(instrument => instrument.symbol === symbol);
export const listOf = (items, extra) => ({ items, next_cursor: null, ...extra });
