import SearchableMap from 'minisearch/SearchableMap';
import { tickerOf } from '#core/instruments/symbols';
import { packPostings } from './postings.js';
import { createScoreboard, MAX_WORDS } from './scoreboard.js';
import { FILLER, formsOf, otherWordsFor, synonymsOf } from './vocabulary.js';

const WORTH = { word: 1, plural: 0.95, otherName: 0.9, prefix: 0.75, synonym: 0.9, swap: 0.75, typo: 0.5 };
// More than being well known is worth, so that a word as typed always beats a synonym or a correction.
const AS_TYPED_BONUS = 8;
const TICKER_PREFIX_SCORE = 16;
const EXACT_TICKER_SCORE = 1000;

/** "S&P 500", "s&p500" and "SP500" all give the words "sp" and "500". "Ex US" is one word, so "US" does not find it. */
export const wordsOf = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/\bs ?(?:&|and|n|\+) ?p(?![a-z])/g, 'sp')
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .replace(/\bex[ -](?=[a-z])/g, 'ex')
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
function queryWords(query) {
  const words = [...new Set(wordsOf(query))].slice(0, MAX_WORDS);
  const telling = words.filter(word => !FILLER.has(word));
  return telling.length > 0 ? telling : words;
}

/**
 * Indexes the words of `fields`, each `{ weight, read(thing) -> text }`, by each thing's position.
 * `labelsOf(thing)` gives `{ word: weight }` for what kind of thing it is. Those match only when typed whole.
 */
export function createWordIndex(things, fields, labelsOf = () => ({})) {
  const postings = new Map();
  const labels = new Map();
  things.forEach((thing, position) => {
    const weights = new Map();
    const add = (word, weight) => weights.set(word, Math.max(weight, weights.get(word) ?? 0));
    for (const { weight, read } of fields) {
      const words = wordsOf(read(thing) ?? '');
      for (const word of words) add(word, weight);
      for (const word of otherWordsFor(words)) add(word, weight * WORTH.otherName);
    }
    for (const [word, weight] of weights) append(postings, word, position, weight);
    for (const [label, weight] of Object.entries(labelsOf(thing))) append(labels, label, position, weight);
  });
  const words = packPostings(postings);
  return {
    words,
    spellings: SearchableMap.from(words.runs),
    labels: packPostings(labels),
    board: createScoreboard(things.length),
  };
}

const swapsOf = word =>
  Array.from(word.slice(1), (letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2));

/** This and the next two give how many runs they scored. */
function scoreTerms(board, bit, { runs }, terms, worth, bonus = 0) {
  let found = 0;
  for (const term of terms) {
    const run = runs.get(term);
    if (!run) continue;
    board.add(bit, run, worth, bonus);
    found += 1;
  }
  return found;
}

function scoreAsMeant({ words, labels, board }, bit, forms, synonyms) {
  const found =
    scoreTerms(board, bit, words, forms.slice(0, 1), WORTH.word, AS_TYPED_BONUS) +
    scoreTerms(board, bit, words, forms.slice(1), WORTH.plural, AS_TYPED_BONUS) +
    scoreTerms(board, bit, labels, forms, WORTH.word, AS_TYPED_BONUS) +
    scoreTerms(board, bit, words, synonyms, WORTH.synonym) +
    scoreTerms(board, bit, labels, synonyms, WORTH.synonym);
  const longer = words.longerThan(forms[0]);
  if (longer) board.add(bit, longer, WORTH.prefix, AS_TYPED_BONUS);
  return longer ? found + 1 : found;
}

/** Two neighbouring letters swapped count as one slip, and the likeliest. */
const scoreAsCorrected = ({ words, spellings, board }, bit, word, typos) =>
  scoreTerms(board, bit, words, swapsOf(word), WORTH.swap) +
  scoreTerms(board, bit, words, [...spellings.fuzzyGet(word, typos).keys()], WORTH.typo);

function scoreWord(word, bit, indexes, exact) {
  const forms = formsOf(word);
  const synonyms = exact ? [] : synonymsOf(word);
  let found = 0;
  for (const index of indexes) found += scoreAsMeant(index, bit, forms, synonyms);
  // Only a word that matches nothing as typed is taken for a slip.
  for (let typos = 1; found === 0 && !exact && typos <= typosAllowed(word); typos += 1) {
    for (const index of indexes) found += scoreAsCorrected(index, bit, word, typos);
  }
}

/** Scores a query on the `board` of each word index, over the last query's scores. `exact` allows no synonym or slip. */
export function scoreQuery(query, indexes, { exact = false } = {}) {
  const words = queryWords(query);
  for (const { board } of indexes) board.reset(words.length);
  words.forEach((word, number) => scoreWord(word, 1 << number, indexes, exact));
}

/** Gives a function that raises on a scoreboard the things whose ticker is, or starts with, the query. */
export function createTickerIndex(things) {
  const scoresByTicker = new Map();
  things.forEach(({ symbol }, position) => {
    for (const ticker of new Set([symbol, tickerOf(symbol)])) {
      append(scoresByTicker, tickerKey(ticker), position, EXACT_TICKER_SCORE * (ticker === symbol ? 1.001 : 1));
    }
  });
  const tickers = packPostings(scoresByTicker);

  return (query, board) => {
    const typed = tickerKey(query);
    if (!typed) return;
    const longer = tickers.longerThan(typed);
    const exact = tickers.runs.get(typed);
    if (longer)
      for (let at = longer.from; at < longer.to; at += 1) board.raise(longer.positions[at], TICKER_PREFIX_SCORE);
    if (exact) for (let at = exact.from; at < exact.to; at += 1) board.raise(exact.positions[at], exact.weights[at]);
  };
}

export const TICKER_AND_NAME = [
  { weight: 4, read: instrument => tickerOf(instrument.symbol) },
  { weight: 4, read: instrument => instrument.name },
];
