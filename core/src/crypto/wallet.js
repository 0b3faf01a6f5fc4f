import { dec, roundTo, sum, toCents } from '../money.js';
import { cryptoShare, isCoin } from './strategyLimit.js';

const percent = (part, whole) => (whole.gt(0) ? roundTo(dec(part).times(100).div(whole), 2) : null);

/** A valued account's coins, largest first, and their totals. A coin without a price is listed but not counted. */
export function walletOf(account) {
  const coins = account.positions.filter(isCoin).sort((a, b) => dec(b.market_value ?? 0).cmp(a.market_value ?? 0));
  const priced = coins.filter(coin => coin.market_value_aud !== null);
  const total = field => sum(priced.map(coin => toCents(coin[field])));
  const gain = priced.some(coin => coin.cost === null) ? null : total('unrealised_pl');
  return {
    coins,
    value_usd: total('market_value'),
    value_aud: total('market_value_aud'),
    unrealised_pl: gain,
    unrealised_pl_pct: gain && percent(gain, total('cost')),
    share_pct: cryptoShare(account),
    is_partial: priced.length < coins.length,
  };
}
