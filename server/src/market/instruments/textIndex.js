import SearchableMap from 'minisearch/SearchableMap';
import { tickerOf } from '#core/instruments/symbols';

const MAX_WORDS = 12;
const PREFIX_WORTH = 0.75;
const TYPO_WORTH = 0.5;
const TICKER_PREFIX_SCORE = 8;
const EXACT_TICKER_SCORE = 1000;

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

/** The words of a query that a match must have. */
export function queryWords(query) {
  const words = [...new Set(wordsOf(query))].slice(0, MAX_WORDS);
  return words.length > 1 ? words.filter(word => word !== 'and') : words;
}

/** Indexes the words of `fields`, each `{ weight, read(thing) -> text }`, by each thing's position. */
export function createWordIndex(things, fields) {
  const postings = new Map();
  things.forEach((thing, position) => {
    const weights = new Map();
    for (const { weight, read } of fields) {
      for (const word of wordsOf(read(thing) ?? '')) weights.set(word, Math.max(weight, weights.get(word) ?? 0));
    }
    for (const [word, weight] of weights) append(postings, word, position, weight);
  });
  return { size: things.length, terms: SearchableMap.from(postings) };
}

/** For each word index, every position's score for one word. Zero is no match. */
export function scoreWord(word, indexes, { exact = false } = {}) {
  const mostTypos = exact ? 0 : typosAllowed(word);
  const matching = find => indexes.map(({ terms }) => find(terms));
  let found = matching(terms =>
    [...terms.atPrefix(word)].map(([term, list]) => [list, term === word ? 1 : PREFIX_WORTH]),
  );
  // Only a word that matches nothing as typed is taken for a slip.
  for (let typos = 1; typos <= mostTypos && found.every(lists => lists.length === 0); typos += 1) {
    found = matching(terms => [...terms.fuzzyGet(word, typos).values()].map(([list]) => [list, TYPO_WORTH]));
  }
  return found.map((lists, which) => {
    const scores = new Float32Array(indexes[which].size);
    for (const [list, worth] of lists) {
      for (let at = 0; at < list.length; at += 2) scores[list[at]] = Math.max(scores[list[at]], list[at + 1] * worth);
    }
    return scores;
  });
}

/** Adds up the scores of the positions that match every word. */
export function matchingAll(scoresByWord, size) {
  const [first, ...others] = scoresByWord;
  const scores = first?.slice() ?? new Float32Array(size);
  for (const other of others) {
    for (let at = 0; at < size; at += 1) scores[at] = scores[at] && other[at] && scores[at] + other[at];
  }
  return scores;
}

/** Gives a function that raises the scores of things whose ticker is, or starts with, the query. */
export function createTickerIndex(things) {
  const positionsByTicker = new Map();
  things.forEach(({ symbol }, position) => {
    for (const ticker of new Set([symbol, tickerOf(symbol)])) append(positionsByTicker, tickerKey(ticker), position);
  });
  const tickers = SearchableMap.from(positionsByTicker);

  return (query, scores) => {
    const typed = tickerKey(query);
    for (const positions of typed ? tickers.atPrefix(typed).values() : []) {
      for (const position of positions) scores[position] = Math.max(scores[position], TICKER_PREFIX_SCORE);
    }
    for (const position of positionsByTicker.get(typed) ?? []) {
      scores[position] = EXACT_TICKER_SCORE * (tickerKey(things[position].symbol) === typed ? 1.001 : 1);
    }
    return scores;
  };
}

export const TICKER_AND_NAME = [
  { weight: 4, read: instrument => tickerOf(instrument.symbol) },
  { weight: 4, read: instrument => instrument.name },
];
