import { indexWordsOf } from '#core/catalogue/classify';
import { readChoices } from '#core/catalogue/filters';
import { companyKey } from '#core/catalogue/holdings';
import { tickerOf } from '#core/instruments/symbols';
import {
  classWordsOf,
  createTickerIndex,
  createWordIndex,
  matchingAll,
  queryWords,
  relevance,
  scoreWord,
  TICKER_AND_NAME,
} from '#market/instruments';

const FUND_FIELDS = [...TICKER_AND_NAME, { weight: 3, read: fund => fund.issuer }, { weight: 3, read: indexWordsOf }];
const labelsOf = fund => ({
  ...classWordsOf(fund),
  ...Object.fromEntries([fund.asset_class, fund.region].filter(Boolean).map(label => [label, 3])),
});
const COMPANY_FIELDS = [
  { weight: 1, read: company => company.name },
  { weight: 1, read: company => company.symbol && tickerOf(company.symbol) },
];
// A fund that is called what was typed comes before any that merely holds it.
const OWN_MATCH_BONUS = 50;
const POINTS_PER_PERCENT_HELD = 0.25;
const SHORTEST_HOLDING_QUERY = 3;

function gatherCompanies(holdingsByFund) {
  const companies = new Map();
  const keysByName = new Map();
  holdingsByFund.forEach((holdings, position) => {
    for (const { name, symbol, weight_pct } of holdings) {
      if (!keysByName.has(name)) keysByName.set(name, companyKey(name));
      const key = keysByName.get(name);
      if (!companies.has(key)) companies.set(key, { name, positions: [], weights: [] });
      const company = companies.get(key);
      company.symbol ??= symbol;
      const isAnotherClass = company.positions.at(-1) === position;
      company.weights.push(Number(weight_pct) + (isAnotherClass ? company.weights.pop() : 0));
      if (!isAnotherClass) company.positions.push(position);
    }
  });
  return [...companies.values()];
}

/** Matches text against funds' tickers, names, issuers and indexes, and the companies that they hold. */
export function createFundMatcher(funds, holdingsByFund) {
  const companies = gatherCompanies(holdingsByFund);
  const ownWords = createWordIndex(funds, FUND_FIELDS, labelsOf);
  const companyWords = createWordIndex(companies, COMPANY_FIELDS);
  const raiseTickers = createTickerIndex(funds);
  const prominence = Float32Array.from(funds, fund => relevance(fund, 0));

  /** The words that a fund's own text lacks must all be in one company's name, as in "vanguard nvidia". */
  function holdersOf(byWord, ownScores) {
    const weights = new Float32Array(funds.length);
    const companyAt = new Uint32Array(funds.length);
    const named = new Set();
    for (const [, inCompanies = []] of byWord) {
      for (let at = 0; at < inCompanies.length; at += 1) if (inCompanies[at]) named.add(at);
    }
    for (const which of named) {
      const stillNeeded = byWord.filter(([, inCompanies]) => !inCompanies[which]).map(([own]) => own);
      const company = companies[which];
      for (let at = 0; at < company.positions.length; at += 1) {
        const position = company.positions[at];
        if (ownScores[position] || company.weights[at] <= weights[position] || stillNeeded.some(own => !own[position]))
          continue;
        weights[position] = company.weights[at];
        companyAt[position] = which;
      }
    }
    return { weights, companyAt };
  }

  return {
    /** Gives the positions that match, and for any of them its rank and the holding that it matched by. */
    match(query) {
      const indexes = query.length >= SHORTEST_HOLDING_QUERY ? [ownWords, companyWords] : [ownWords];
      const byWord = queryWords(query).map(word => scoreWord(word, indexes));
      const own = raiseTickers(
        query,
        matchingAll(
          byWord.map(([scores]) => scores),
          funds.length,
        ),
      );
      const { weights, companyAt } = holdersOf(byWord, own);
      const positions = [];
      for (let at = 0; at < funds.length; at += 1) if (own[at] || weights[at]) positions.push(at);
      return {
        positions,
        rankOf: at => prominence[at] + (own[at] ? OWN_MATCH_BONUS + own[at] : weights[at] * POINTS_PER_PERCENT_HELD),
        holdingOf: at =>
          weights[at]
            ? { name: companies[companyAt[at]].name, weight_pct: String(Number(weights[at].toFixed(4))) }
            : null,
      };
    },

    /** Gives a test of whether a position's own text has any of the topic's alternatives. */
    about(topic) {
      const alternatives = readChoices(topic).map(text =>
        matchingAll(
          queryWords(text).map(word => scoreWord(word, [ownWords], { exact: true })[0]),
          funds.length,
        ),
      );
      return at => alternatives.some(scores => scores[at]);
    },
  };
}
