const AFTER_EVERY_LETTER = '\uffff';

/** Lays lists of `[position, weight, ...]` end to end. List `n` lies from `starts[n]` up to `starts[n + 1]`. */
export function layEndToEnd(lists) {
  const starts = new Uint32Array(lists.length + 1);
  lists.forEach((list, number) => (starts[number + 1] = starts[number] + list.length / 2));
  const positions = new Uint32Array(starts.at(-1));
  const weights = new Float32Array(starts.at(-1));
  lists.forEach((list, number) => {
    for (let at = 0; at < list.length / 2; at += 1) {
      positions[starts[number] + at] = list[2 * at];
      weights[starts[number] + at] = list[2 * at + 1];
    }
  });
  return { starts, positions, weights };
}

/**
 * Lays out each term's list in the terms' order, so that all the terms with one prefix make a single run.
 * A run is `{ positions, weights, from, to }`.
 */
export function packPostings(listsByTerm) {
  const terms = [...listsByTerm.keys()].sort();
  const { starts, positions, weights } = layEndToEnd(terms.map(term => listsByTerm.get(term)));
  const runOf = (first, end) => ({ positions, weights, from: starts[first], to: starts[end] });
  const runs = new Map(terms.map((term, number) => [term, runOf(number, number + 1)]));

  function countBefore(text) {
    let low = 0;
    for (let high = terms.length; low < high;) {
      const middle = (low + high) >>> 1;
      if (terms[middle] < text) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  return {
    runs,
    /** The run of the terms that start with `prefix` and go on, if there are any. */
    longerThan(prefix) {
      const first = countBefore(prefix) + (runs.has(prefix) ? 1 : 0);
      return terms[first]?.startsWith(prefix) ? runOf(first, countBefore(prefix + AFTER_EVERY_LETTER)) : undefined;
    },
  };
}
