import { DAY, DECIMAL, idOf, INSTANT, JSONB, key, table, TEXT } from '#platform/db';

export const models = {
  StoredQuote: table('stored_quotes', { symbol: key(TEXT), date: key(DAY), quote: JSONB, source: TEXT }),
  TickCandle: table('tick_candles', {
    symbol: key(TEXT),
    span: key(TEXT),
    ts: key(INSTANT),
    open: DECIMAL,
    high: DECIMAL,
    low: DECIMAL,
    close: DECIMAL,
    volume: DECIMAL,
  }),
  ClosingPrice: table('closing_prices', {
    symbol: key(TEXT),
    date: key(DAY),
    price: DECIMAL,
    source: TEXT,
    at: INSTANT,
  }),
  PriceSplit: table('price_splits', {
    action_id: key(idOf('CorporateAction')),
    symbol: TEXT,
    date: DAY,
    ratio: JSONB,
    price: DECIMAL,
    effective_at: INSTANT,
    applied_at: INSTANT,
    repriced_at: INSTANT,
  }),
  ClosedDay: table('closed_days', { date: key(DAY) }),
  AdjustedOption: table('adjusted_options', { symbol: key(TEXT), volatility: DECIMAL }),
};
