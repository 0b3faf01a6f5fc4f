import { BIGINT, BOOLEAN, DAY, DECIMAL, INTEGER, key, TEXT, withDefault } from '../db/columns.js';

export function defineInstrumentModels(db) {
  db.define('Instrument', 'instruments', {
    symbol: key(TEXT),
    market: TEXT,
    class: TEXT,
    name: TEXT,
    currency: TEXT,
    underlying: TEXT,
    expiry: DAY,
    strike: DECIMAL,
    right: TEXT,
    multiplier: withDefault(INTEGER, 1),
    state: withDefault(TEXT, 'active'),
    leveraged: withDefault(BOOLEAN, false),
    sample: withDefault(BOOLEAN, false),
    sector: TEXT,
    popularity: withDefault(INTEGER, 0),
    price_step: DECIMAL,
    qty_step: DECIMAL,
    min_qty: DECIMAL,
    min_amount: DECIMAL,
    fractional: BOOLEAN,
    overnight: BOOLEAN,
    reused_on: DAY,
    revision: withDefault(INTEGER, 0),
  });

  db.define('DailyPrice', 'daily_prices', {
    symbol: key(TEXT),
    date: key(DAY),
    open: DECIMAL,
    high: DECIMAL,
    low: DECIMAL,
    close: DECIMAL,
    volume: DECIMAL,
    source: TEXT,
    as_of: DAY,
    saved_at: BIGINT,
  });
}
