import { broadMarketOf, trackedIndex } from './trackedIndex.js';

const SOUNDS_LIKE_A_FUND = /\b(?:etf|fund|trust|ishares|spdr)\b/i;
const WRAPPING = /\b(?:etf|fund|trust|index|shares|the|state street|wholesale|class|units)\b/g;

const wordsIn = name =>
  name
    .toLowerCase()
    .replaceAll('.', '')
    .replace(WRAPPING, '')
    .match(/[a-z\d]+/g) ?? [];
export const fundKey = name => wordsIn(name).join('');

function indexBy(funds, keyOf) {
  const groups = new Map();
  for (const fund of funds) {
    const key = keyOf(fund);
    if (key) groups.set(key, [...(groups.get(key) ?? []), fund]);
  }
  return key => groups.get(key) ?? [];
}

/** Finds real funds by the index that they follow, and by a line in another fund's list of holdings. */
export function fundDirectory(allFunds) {
  const funds = allFunds.filter(fund => !fund.sample);
  const withSymbol = indexBy(funds, fund => fund.symbol);
  const withName = indexBy(funds, fund => fundKey(fund.name));
  const onIndex = indexBy(funds, trackedIndex);
  const onMarket = indexBy(funds, broadMarketOf);

  // An old list's ticker may have passed from a company to a fund.
  const isNamedBy = ({ name }, fund) =>
    SOUNDS_LIKE_A_FUND.test(name) || fund.symbol.startsWith(name) || wordsIn(name)[0] === wordsIn(fund.name)[0];

  return {
    onSameIndex: fund => onIndex(trackedIndex(fund)).filter(other => other.symbol !== fund.symbol),
    onSameMarket: fund => onMarket(broadMarketOf(fund)).filter(other => trackedIndex(other) !== trackedIndex(fund)),

    fundHeld(holding, holder) {
      const [listed] = withSymbol(holding.symbol);
      if (listed) return isNamedBy(holding, listed) ? listed : undefined;
      if (holding.symbol || !SOUNDS_LIKE_A_FUND.test(holding.name)) return undefined;
      const named = withName(fundKey(holding.name)).filter(fund => fund.symbol !== holder.symbol);
      // Both markets have funds of one name. An ASX fund may hold a US one, but never the reverse.
      const staysHome = named.length > 1 || holder.market === 'US';
      const likely = staysHome ? named.filter(fund => fund.market === holder.market) : named;
      return likely.length === 1 ? likely[0] : undefined;
    },
  };
}
