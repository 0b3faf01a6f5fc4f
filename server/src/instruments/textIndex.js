import SearchableMap from 'minisearch/SearchableMap';
import { tickerOf } from '#core/instruments/symbols';

const MAX_WORDS = 12;
const PREFIX_WORTH = 0.75;
const TYPO_WORTH = 0.5;
const TICKER_WEIGHT = 4;
const TICKER_PREFIX_SCORE = 8;
export const EXACT_TICKER_SCORE = 1000;

/** "S&P 500", "s&p500" and "SP500" all give the words "sp" and "500". */
export const wordsOf = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/\bs ?(?:&|and|n|\+) ?p(?![a-z])/g, 'sp')
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .match(/[a-z]+|\d+/g) ?? [];

/** BRK/B, BRK-B, ASX:BHP and $AAPL, as people write them elsewhere. */
const tickerKey = text =>
  text
    .trim()
    .toUpperCase()
    .replace(/^\$/, '')
    .replace(/^ASX: ?(.+)/, '$1.AX')
    .replace(/[/ -]/g, '.');

const typosAllowed = word => (/\d/.test(word) || word.length < 4 ? 0 : word.length < 6 ? 1 : 2);

function append(map, term, ...values) {
  const list = map.get(term);
  if (list) list.push(...values);
  else map.set(term, values);
}

/**
 * Finds things that have a `symbol` by ticker and by the words of `fields`, each `{ weight, read(thing) -> texts }`.
 * Gives a function from a query to each thing's score, by position; zero is no match.
 */
export function createTextIndex(things, fields) {
  const postings = new Map();
  const positionsByTicker = new Map();
  const wordsByText = new Map();
  const withTicker = [{ weight: TICKER_WEIGHT, read: thing => [tickerOf(thing.symbol)] }, ...fields];

  things.forEach((thing, position) => {
    for (const ticker of new Set([thing.symbol, tickerOf(thing.symbol)]))
      append(positionsByTicker, tickerKey(ticker), position);
    const weights = new Map();
    for (const { weight, read } of withTicker) {
      for (const text of read(thing)) {
        if (!text) continue;
        if (!wordsByText.has(text)) wordsByText.set(text, wordsOf(text));
        for (const word of wordsByText.get(text)) if (!(weights.get(word) >= weight)) weights.set(word, weight);
      }
    }
    for (const [word, weight] of weights) append(postings, word, position, weight);
  });
  const terms = SearchableMap.from(postings);
  const tickers = SearchableMap.from(positionsByTicker);

  function scoreWord(word) {
    const scores = new Float32Array(things.length);
    let found = 0;
    const credit = (list, worth) => {
      found += list.length / 2;
      for (let at = 0; at < list.length; at += 2) scores[list[at]] = Math.max(scores[list[at]], list[at + 1] * worth);
    };
    for (const [term, list] of terms.atPrefix(word)) credit(list, term === word ? 1 : PREFIX_WORTH);
    // A word that is spelt as something we hold is taken at its word.
    for (let typos = 1; found === 0 && typos <= typosAllowed(word); typos += 1) {
      for (const [list] of terms.fuzzyGet(word, typos).values()) credit(list, TYPO_WORTH);
    }
    return scores;
  }

  function scoreAllWords(query) {
    const words = [...new Set(wordsOf(query))].slice(0, MAX_WORDS);
    const needed = words.length > 1 ? words.filter(word => word !== 'and') : words;
    const [scores = new Float32Array(things.length), ...others] = needed.map(scoreWord);
    for (const other of others) {
      for (let at = 0; at < scores.length; at += 1) scores[at] = scores[at] && other[at] && scores[at] + other[at];
    }
    return scores;
  }

  return query => {
    const scores = scoreAllWords(query);
    const typed = tickerKey(query);
    for (const [ticker, positions] of typed ? tickers.atPrefix(typed) : []) {
      for (const position of positions) {
        const isWholeSymbol = ticker === typed && tickerKey(things[position].symbol) === typed;
        const score = ticker === typed ? EXACT_TICKER_SCORE + Number(isWholeSymbol) : TICKER_PREFIX_SCORE;
        scores[position] = Math.max(scores[position], score);
      }
    }
    return scores;
  };
}
