import { currencyOfMarket, marketOf } from '#core/instruments/symbols';
import { ASX_FUNDS } from './asxFunds.js';
import { ASX_SHARES } from './asxShares.js';
import { COINS } from './coins.js';
import { US_FUNDS } from './usFunds.js';
import { US_SHARES } from './usShares.js';

const MOST_POPULAR = 1000;

const instrumentsOf = (kind, list) =>
  list.map(([symbol, name, price, sector = null], place) => ({
    symbol,
    name,
    class: kind,
    market: marketOf(symbol),
    currency: currencyOfMarket(marketOf(symbol)),
    multiplier: 1,
    sector,
    popularity: MOST_POPULAR - place,
    price,
  }));

/** Well-known instruments. `price` is only where the simulated market starts, not a published figure. */
export const STARTER_INSTRUMENTS = [
  ...instrumentsOf('share', US_SHARES),
  ...instrumentsOf('share', ASX_SHARES),
  ...instrumentsOf('etf', US_FUNDS),
  ...instrumentsOf('etf', ASX_FUNDS),
  ...instrumentsOf('crypto', COINS),
];

export const STARTER_PRICES = new Map(STARTER_INSTRUMENTS.map(({ symbol, price }) => [symbol, price]));
