import { SEARCH_CLASSES } from '#core/instruments/symbols';
import { createTickerIndex, createWordIndex, scoreQuery, TICKER_AND_NAME } from './textIndex.js';
import { classWordsOf } from './vocabulary.js';

const WELL_KNOWN_BONUS = 5;
const SAMPLE_PENALTY = 10_000;

/** Well-known instruments first and sample funds last. No two tie, so pages never overlap. */
const byProminence = (a, b) => a.sample - b.sample || b.popularity - a.popularity || (a.symbol < b.symbol ? -1 : 1);

/** A text score, adjusted for how likely it is that this is the instrument that was meant. */
export const relevance = (instrument, score) =>
  score + (instrument.popularity > 0 ? WELL_KNOWN_BONUS : 0) - (instrument.sample ? SAMPLE_PENALTY : 0);

export function createInstrumentSearch(registry) {
  let index;

  function currentIndex() {
    if (index?.edition !== registry.edition()) {
      const listed = registry.all().filter(({ state, class: kind }) => state === 'active' && kind !== 'option');
      index = { edition: registry.edition(), listed: listed.sort(byProminence) };
    }
    return index;
  }

  function matchListed(query) {
    const { listed } = currentIndex();
    if (!query) return listed;
    index.words ??= createWordIndex(listed, TICKER_AND_NAME, classWordsOf);
    index.raiseTickers ??= createTickerIndex(listed);
    const { board } = index.words;
    scoreQuery(query, [index.words]);
    index.raiseTickers(query, board);
    return board
      .matches()
      .map(at => ({ at, rank: relevance(listed[at], board.scores[at]) }))
      .sort((a, b) => b.rank - a.rank || a.at - b.at)
      .map(({ at }) => listed[at]);
  }

  const matchContracts = (query = '') =>
    registry
      .all()
      .filter(
        ({ class: kind, state, symbol }) =>
          kind === 'option' && state === 'active' && symbol.startsWith(query.toUpperCase()),
      )
      .sort(byProminence);

  /** Every active instrument that matches, best first. Option contracts appear only when asked for by class. */
  return ({ q, class: kind, market, samples = true }) => {
    const isOfClass = SEARCH_CLASSES[kind] ?? (instrument => !kind || instrument.class === kind);
    const matches = kind === 'option' ? matchContracts(q) : matchListed(q);
    return matches.filter(
      instrument =>
        isOfClass(instrument) && (!market || instrument.market === market) && (samples || !instrument.sample),
    );
  };
}
