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

  function describe(counts, isChosen) {
    const options = NAMES.map((name, facet) => {
      const shown = [];
      for (const [value, code] of codesByValue[facet])
        if (counts[code] || isChosen[code]) shown.push({ value, count: counts[code] });
      return [name, shown];
    });
    return Object.fromEntries(options);
  }

  /**
   * Keeps the positions that pass every filter. A value's count ignores its own facet's filter, so it is
   * how many funds choosing that value would add.
   */
  return (positions, filters) => {
    const isChosen = new Uint8Array(codeCount);
    const active = NAMES.flatMap((name, facet) => (filters[name] ? [facet] : []));
    for (const facet of active) {
      const chosen = readChoices(filters[NAMES[facet]]).filter(value => codesByValue[facet].has(value));
      for (const value of chosen) isChosen[codesByValue[facet].get(value)] = 1;
    }

    const counts = new Uint32Array(codeCount);
    const kept = new Uint32Array(positions.length);
    let size = 0;
    for (let at = 0; at < positions.length; at += 1) {
      const first = positions[at] * WIDTH;
      let misses = 0;
      let missed = 0;
      for (let which = 0; which < active.length; which += 1) {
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
    return { positions: kept.subarray(0, size), facets: describe(counts, isChosen) };
  };
}
