import { indexWordsOf } from '#core/catalogue/classify';
import { readChoices } from '#core/catalogue/filters';
import { companyKey } from '#core/catalogue/holdings';
import { tickerOf } from '#core/instruments/symbols';
import {
  classWordsOf,
  createTickerIndex,
  createWordIndex,
  findWord,
  matchingAll,
  positionsOf,
  queryWords,
  relevance,
  scoreQuery,
  scoresOf,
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

/** Whether each word is in either the fund's own text or the company's name. */
const haveAll = (words, position, which) => words.every(word => word.scores[position] > 0 || word.companies.has(which));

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
  // Every search writes over these, since making an array takes longer than filling it.
  const weights = new Float32Array(funds.length);
  const companyAt = new Uint32Array(funds.length);
  const matched = new Uint32Array(funds.length);

  function noteHolders(which, ownScores, otherWords) {
    const { positions, weights: held } = companies[which];
    for (let at = 0; at < positions.length; at += 1) {
      const position = positions[at];
      if (ownScores[position] > 0 || Math.fround(held[at]) <= weights[position]) continue;
      if (otherWords.length > 0 && !haveAll(otherWords, position, which)) continue;
      weights[position] = held[at];
      companyAt[position] = which;
    }
  }

  /** The words that a fund's own text lacks must all be in one company's name, as in "vanguard nvidia". */
  function findHolders(words, ownScores) {
    weights.fill(0);
    for (const word of words) {
      const others = words.filter(other => other !== word);
      for (const which of word.companies) noteHolders(which, ownScores, others);
    }
  }

  function positionsMatched(ownScores) {
    let size = 0;
    for (let at = 0; at < matched.length; at += 1) if (ownScores[at] > 0 || weights[at] > 0) matched[size++] = at;
    return matched.subarray(0, size);
  }

  return {
    /** Gives the positions that match, and for any of them its rank and the holding that it matched by. They hold until the next match. */
    match(query) {
      const indexes = query.length >= SHORTEST_HOLDING_QUERY ? [ownWords, companyWords] : [ownWords];
      const words = queryWords(query).map(word => {
        const [inFunds, inCompanies = []] = findWord(word, indexes);
        return { scores: scoresOf(inFunds, funds.length), companies: positionsOf(inCompanies) };
      });
      const scoresByWord = words.map(word => word.scores);
      const own = raiseTickers(query, matchingAll(scoresByWord, funds.length));
      findHolders(words, own);
      return {
        positions: positionsMatched(own),
        rankOf: at => prominence[at] + (own[at] ? OWN_MATCH_BONUS + own[at] : weights[at] * POINTS_PER_PERCENT_HELD),
        holdingOf: at =>
          weights[at]
            ? { name: companies[companyAt[at]].name, weight_pct: String(Number(weights[at].toFixed(4))) }
            : null,
      };
    },

    /** Gives a test of whether a position's own text has any of the topic's alternatives. */
    about(topic) {
      const alternatives = readChoices(topic).map(text => scoreQuery(text, ownWords, { exact: true }));
      return at => alternatives.some(scores => scores[at]);
    },
  };
}
