import { DAY, INSTANT, key, table, TEXT } from '#platform/db';

export const models = {
  Halt: table('halts', { scope: key(TEXT), source: key(TEXT), reason: TEXT, at: INSTANT }),
  MarketClosure: table('market_closures', { market: key(TEXT), date: key(DAY), reason: TEXT }),
  FeeDate: table('fee_dates', { date: key(TEXT) }),
};
