import { indexWordsOf } from '#core/catalogue/classify';
import { readChoices } from '#core/catalogue/filters';
import { companyKey } from '#core/catalogue/holdings';
import { tickerOf } from '#core/instruments/symbols';
import {
  classWordsOf,
  createTickerIndex,
  createWordIndex,
  layEndToEnd,
  relevance,
  scoreQuery,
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
const [BY_OWN_TEXT, BY_HOLDING] = [1, 2];

function gatherCompanies(holdingsByFund) {
  const companies = new Map();
  const keysByName = new Map();
  holdingsByFund.forEach((holdings, position) => {
    for (const { name, symbol, weight_pct } of holdings) {
      if (!keysByName.has(name)) keysByName.set(name, companyKey(name));
      const key = keysByName.get(name);
      if (!companies.has(key)) companies.set(key, { name, holders: [] });
      const company = companies.get(key);
      company.symbol ??= symbol;
      const isAnotherClass = company.holders.at(-2) === position;
      if (isAnotherClass) company.holders[company.holders.length - 1] += Number(weight_pct);
      else company.holders.push(position, Number(weight_pct));
    }
  });
  return [...companies.values()];
}

/** Matches text against funds' tickers, names, issuers and indexes, and the companies that they hold. */
export function createFundMatcher(funds, holdingsByFund) {
  const companies = gatherCompanies(holdingsByFund);
  const names = companies.map(({ name }) => name);
  const holders = layEndToEnd(companies.map(company => company.holders));
  const ownWords = createWordIndex(funds, FUND_FIELDS, labelsOf);
  const companyWords = createWordIndex(companies, COMPANY_FIELDS);
  const raiseTickers = createTickerIndex(funds);
  const prominence = Float32Array.from(funds, fund => relevance(fund, 0));
  const own = ownWords.board;
  const named = companyWords.board;
  // Every search writes over these, since making an array takes longer than filling it.
  const howMatched = new Uint8Array(funds.length);
  const weights = new Float32Array(funds.length);
  const companyAt = new Uint32Array(funds.length);
  const matched = new Uint32Array(funds.length);

  function noteOwn(found, everyWord) {
    for (let at = 0; at < found.length; at += 1)
      if (own.marks[found[at]] === everyWord) howMatched[found[at]] = BY_OWN_TEXT;
  }

  /** The words that a fund's own text lacks must all be in one company's name, as in "vanguard nvidia". */
  function noteHolders(found, everyWord) {
    const { starts, positions, weights: held } = holders;
    for (let next = 0; next < found.length; next += 1) {
      const which = found[next];
      const lacking = everyWord & ~named.marks[which];
      for (let at = starts[which], end = starts[which + 1]; at < end; at += 1) {
        const position = positions[at];
        if (lacking !== 0 && (own.marks[position] & lacking) !== lacking) continue;
        const how = howMatched[position];
        if (how === BY_OWN_TEXT || (how === BY_HOLDING && held[at] <= weights[position])) continue;
        howMatched[position] = BY_HOLDING;
        weights[position] = held[at];
        companyAt[position] = which;
      }
    }
  }

  function positionsMatched() {
    let size = 0;
    for (let at = 0; at < howMatched.length; at += 1) if (howMatched[at] !== 0) matched[size++] = at;
    return matched.subarray(0, size);
  }

  const rankOf = at =>
    prominence[at] +
    (howMatched[at] === BY_OWN_TEXT ? OWN_MATCH_BONUS + own.scores[at] : weights[at] * POINTS_PER_PERCENT_HELD);

  const holdingOf = at =>
    howMatched[at] === BY_HOLDING
      ? { name: names[companyAt[at]], weight_pct: String(Math.round(weights[at] * 1e4) / 1e4) }
      : null;

  return {
    /** Gives the positions that match, and for any of them its rank and the holding that it matched by. They hold until this or `about` is next called. */
    match(query) {
      const isLongEnough = query.length >= SHORTEST_HOLDING_QUERY;
      scoreQuery(query, isLongEnough ? [ownWords, companyWords] : [ownWords]);
      raiseTickers(query, own);
      howMatched.fill(0);
      noteOwn(own.marked(), own.everyWord());
      if (isLongEnough) noteHolders(named.marked(), own.everyWord());
      return { positions: positionsMatched(), rankOf, holdingOf };
    },

    /** Gives a test of whether a position's own text has any of the topic's alternatives. */
    about(topic) {
      const isAbout = new Uint8Array(funds.length);
      for (const text of readChoices(topic)) {
        scoreQuery(text, [ownWords], { exact: true });
        for (const position of own.matches()) isAbout[position] = 1;
      }
      return at => isAbout[at];
    },
  };
}
