import SearchableMap from 'minisearch/SearchableMap';
import { tickerOf } from '#core/instruments/symbols';
import { FILLER, formsOf, otherWordsFor, synonymsOf } from './vocabulary.js';

const MAX_WORDS = 12;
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
export function queryWords(query) {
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
  return { size: things.length, postings, terms: SearchableMap.from(postings), labels };
}

const swapsOf = word =>
  Array.from(word.slice(1), (letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2));

function addLists(found, listsByWord, words, worth, bonus = 0) {
  for (const word of words) if (listsByWord.has(word)) found.push({ list: listsByWord.get(word), worth, bonus });
}

function asMeant({ postings, terms, labels }, { word, forms, synonyms }) {
  const found = [];
  addLists(found, postings, [word], WORTH.word, AS_TYPED_BONUS);
  addLists(found, postings, forms.slice(1), WORTH.plural, AS_TYPED_BONUS);
  addLists(found, labels, forms, WORTH.word, AS_TYPED_BONUS);
  addLists(found, postings, synonyms, WORTH.synonym);
  addLists(found, labels, synonyms, WORTH.synonym);
  const whole = postings.get(word);
  for (const list of terms.atPrefix(word).values()) {
    if (list !== whole) found.push({ list, worth: WORTH.prefix, bonus: AS_TYPED_BONUS });
  }
  return found;
}

/** Two neighbouring letters swapped count as one slip, and the likeliest. */
function asCorrected({ postings, terms }, word, typos) {
  const found = [];
  addLists(found, postings, swapsOf(word), WORTH.swap);
  addLists(found, postings, terms.fuzzyGet(word, typos).keys(), WORTH.typo);
  return found;
}

/** For each word index, what one word finds there. `exact` allows no synonym or slip. */
export function findWord(word, indexes, { exact = false } = {}) {
  const mostTypos = exact ? 0 : typosAllowed(word);
  const meant = { word, forms: formsOf(word), synonyms: exact ? [] : synonymsOf(word) };
  let found = indexes.map(index => asMeant(index, meant));
  // Only a word that matches nothing as typed is taken for a slip.
  for (let typos = 1; typos <= mostTypos && found.every(lists => lists.length === 0); typos += 1) {
    found = indexes.map(index => asCorrected(index, word, typos));
  }
  return found;
}

/** The positions that a word found. */
export function positionsOf(found) {
  const positions = new Set();
  for (const { list } of found) for (let at = 0; at < list.length; at += 2) positions.add(list[at]);
  return positions;
}

/** Every position's score for what a word found. Zero is no match. */
export function scoresOf(found, size) {
  const scores = new Float32Array(size);
  for (const { list, worth, bonus } of found) {
    for (let at = 0; at < list.length; at += 2) {
      scores[list[at]] = Math.max(scores[list[at]], list[at + 1] * worth + bonus);
    }
  }
  return scores;
}

/** Adds up the scores of the positions that match every word. A lone word's scores are given back as they are. */
export function matchingAll(scoresByWord, size) {
  if (scoresByWord.length === 0) return new Float32Array(size);
  return scoresByWord.reduce((scores, other) => {
    const both = new Float32Array(size);
    for (let at = 0; at < size; at += 1) if (scores[at] > 0 && other[at] > 0) both[at] = scores[at] + other[at];
    return both;
  });
}

/** Every position's score in one index for the whole of a query. */
export const scoreQuery = (query, index, options) =>
  matchingAll(
    queryWords(query).map(word => scoresOf(findWord(word, [index], options)[0], index.size)),
    index.size,
  );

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
