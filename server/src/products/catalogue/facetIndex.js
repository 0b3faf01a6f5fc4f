import { FACETS, NOT_KNOWN, readChoices } from '#core/catalogue/filters';

const NAMES = Object.keys(FACETS);
const WIDTH = NAMES.length;

/** Numbers every value of every facet, so that one pass over the funds both filters and counts them. */
export function createFacetIndex(funds) {
  const codes = new Uint32Array(funds.length * WIDTH);
  let codeCount = 0;
  const codesByValue = NAMES.map((name, facet) => {
    const { values, of } = FACETS[name];
    const given = funds.map(of);
    const known =
      values ?? [...new Set(given)].sort((a, b) => (a === NOT_KNOWN) - (b === NOT_KNOWN) || a.localeCompare(b, 'en'));
    const byValue = new Map(known.map((value, at) => [value, codeCount + at]));
    codeCount += known.length;
    given.forEach((value, position) => (codes[position * WIDTH + facet] = byValue.get(value)));
    return byValue;
  });

  const openings = codesByValue.flatMap(byValue =>
    [...byValue.keys()].map(value => `{"value":${JSON.stringify(value)},"count":`),
  );
  // Every search writes over these, since making an array takes longer than filling it.
  const isChosen = new Uint8Array(codeCount);
  const counts = new Uint32Array(codeCount);
  const kept = new Uint32Array(funds.length);

  /** Marks the values that are chosen, and gives the facets that have a filter. */
  function choose(filters) {
    isChosen.fill(0);
    const active = [];
    NAMES.forEach((name, facet) => {
      if (!filters[name]) return;
      active.push(facet);
      for (const value of readChoices(filters[name]))
        if (codesByValue[facet].has(value)) isChosen[codesByValue[facet].get(value)] = 1;
    });
    return active;
  }

  function keepAndCount(positions, active) {
    counts.fill(0);
    let size = 0;
    for (let at = 0; at < positions.length; at += 1) {
      const first = positions[at] * WIDTH;
      let misses = 0;
      let missed = 0;
      for (let which = 0; which < active.length && misses < 2; which += 1) {
        if (isChosen[codes[first + active[which]]]) continue;
        misses += 1;
        missed = active[which];
      }
      if (misses === 1) counts[codes[first + missed]] += 1;
      if (misses > 0) continue;
      for (let facet = 0; facet < WIDTH; facet += 1) counts[codes[first + facet]] += 1;
      kept[size] = positions[at];
      size += 1;
    }
    return kept.subarray(0, size);
  }

  /** Making an object for each of hundreds of values, only to write it, would take as long as the search. */
  function writeCounts() {
    let json = '';
    let code = 0;
    for (let facet = 0; facet < WIDTH; facet += 1) {
      json += `${facet === 0 ? '{' : '],'}"${NAMES[facet]}":[`;
      let separator = '';
      for (const end = code + codesByValue[facet].size; code < end; code += 1) {
        if (counts[code] === 0 && isChosen[code] === 0) continue;
        json += separator + openings[code] + counts[code] + '}';
        separator = ',';
      }
    }
    return `${json}]}`;
  }

  /**
   * Keeps the positions that pass every filter, which hold until the next call, and gives the facets as JSON if `isCounted`. A value's
   * count ignores its own facet's filter, so it is how many funds choosing that value would add.
   */
  return (positions, filters, isCounted) => {
    const active = choose(filters);
    return {
      positions: isCounted || active.length > 0 ? keepAndCount(positions, active) : positions,
      facetsJson: isCounted ? writeCounts() : null,
    };
  };
}
