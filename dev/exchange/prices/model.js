import { FX_SYMBOL } from '#core/instruments/symbols';
import { STARTER_PRICES } from '../../starter/index.js';
import { chance, seedOf, walk } from './noise.js';
import { dayAtClose, tradingDay } from './tradingTime.js';

/** When every instrument stands at its starter price. */
const STARTER_MS = Date.parse('2027-01-01T00:00:00Z');
const STARTER_RATE = 0.65;
const STABLE_COINS = /^(USDT|USDC|DAI|PYUSD)-USD$/;
const CALM_FUNDS = /bond|treasury|t-bill|cash|fixed interest|floating|hybrid|tips/i;

// Daily figures: the trend, the share of the whole market's movement, and movement of its own.
const TEMPERAMENTS = {
  rate: { trend: 0, market: 0.001, own: 0.0025 },
  stableCoin: { trend: 0, market: 0, own: 0.00002 },
  coin: { trend: 0.0004, market: 0.016, own: 0.011 },
  calmFund: { trend: 0.00002, market: 0.0003, own: 0.0012 },
  fund: { trend: 0.00038, market: 0.0065, own: 0.002 },
  leveragedFund: { trend: 0.0004, market: 0.019, own: 0.004 },
  share: { trend: 0.0004, market: 0.0065, own: 0.01 },
};

function temperamentOf({ symbol, class: kind, name = '', leveraged }) {
  if (symbol === FX_SYMBOL) return TEMPERAMENTS.rate;
  if (kind === 'crypto') return STABLE_COINS.test(symbol) ? TEMPERAMENTS.stableCoin : TEMPERAMENTS.coin;
  if (kind !== 'etf') return TEMPERAMENTS.share;
  if (leveraged) return TEMPERAMENTS.leveragedFund;
  return CALM_FUNDS.test(name) ? TEMPERAMENTS.calmFund : TEMPERAMENTS.fund;
}

function interpolate(points, day) {
  let [low, high] = [0, points.length - 1];
  if (day <= points[low].day) return points[low].shift;
  if (day >= points[high].day) return points[high].shift;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (points[middle].day <= day) low = middle;
    else high = middle;
  }
  const [from, to] = [points[low], points[high]];
  return from.shift + ((to.shift - from.shift) * (day - from.day)) / (to.day - from.day);
}

function knownPrices(instrument, closes) {
  const known = closes.map(({ date, close }) => ({ day: dayAtClose(instrument, date), price: Number(close) }));
  const starter = instrument.symbol === FX_SYMBOL ? STARTER_RATE : STARTER_PRICES.get(instrument.symbol);
  const day = tradingDay(instrument, STARTER_MS);
  if (known.length > 0 && (!starter || known.at(-1).day >= day)) return known;
  const [lowest, span] = instrument.market === 'ASX' && instrument.class === 'share' ? [0.4, 60] : [15, 10];
  return [...known, { day, price: Number(starter ?? lowest * span ** chance(seedOf(instrument.symbol))) }];
}

/**
 * An instrument's price at any moment, the same on every machine. The path is bent to pass through its starter
 * price and through each of `closes` ({ date, close }, oldest first), so that it joins imported history without a jump.
 * Simulated prices are floats until they are rounded to a tick.
 */
export function createPricePath(instrument, closes = []) {
  const { trend, market, own } = temperamentOf(instrument);
  const marketSeed = seedOf(instrument.market === 'CRYPTO' ? 'coins' : 'equities');
  const seed = seedOf(instrument.symbol);
  const wander = day => trend * day + market * walk(marketSeed, day) + own * walk(seed, day);
  const points = knownPrices(instrument, closes).map(({ day, price }) => ({
    day,
    shift: Math.log(price) - wander(day),
  }));

  return (ms, session) => {
    const day = tradingDay(instrument, ms, session);
    return Math.exp(wander(day) + interpolate(points, day));
  };
}

export function yearlyVolatility(instrument) {
  const { market, own } = temperamentOf(instrument);
  return Math.hypot(market, own) * Math.sqrt(252);
}
