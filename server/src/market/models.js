import { DAY, DECIMAL, INSTANT, JSONB, key, TEXT, UUID } from '../db/columns.js';

export function defineMarketModels(db) {
  db.define('StoredQuote', 'stored_quotes', { symbol: key(TEXT), date: key(DAY), quote: JSONB, source: TEXT });

  db.define('TickCandle', 'tick_candles', {
    symbol: key(TEXT),
    span: key(TEXT),
    ts: key(INSTANT),
    open: DECIMAL,
    high: DECIMAL,
    low: DECIMAL,
    close: DECIMAL,
    volume: DECIMAL,
  });

  db.define('ClosingPrice', 'closing_prices', {
    symbol: key(TEXT),
    date: key(DAY),
    price: DECIMAL,
    source: TEXT,
    at: INSTANT,
  });

  db.define('PriceSplit', 'price_splits', {
    action_id: key(UUID),
    symbol: TEXT,
    date: DAY,
    ratio: JSONB,
    price: DECIMAL,
    effective_at: INSTANT,
    applied_at: INSTANT,
    repriced_at: INSTANT,
  });

  db.define('ClosedDay', 'closed_days', { date: key(DAY) });
}
