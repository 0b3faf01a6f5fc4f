/** A query's words each take a bit of a 16-bit mark. */
export const MAX_WORDS = 12;

/**
 * Scores `size` positions against one query at a time. It touches only those that the query finds, and writes over the
 * last query's figures, since making or reading a whole array takes longer than most searches.
 */
export function createScoreboard(size) {
  const marks = new Uint16Array(size);
  const scores = new Float32Array(size);
  const scoresBeforeWord = new Float32Array(size);
  const marked = new Uint32Array(size);
  let count = 0;
  let everyWord = 1;

  /** Scores a run of postings for the word whose bit is `bit`. */
  function add(bit, { positions, weights, from, to }, worth, bonus) {
    for (let at = from; at < to; at += 1) {
      const position = positions[at];
      const mark = marks[position];
      if (mark === 0) {
        marked[count++] = position;
        scores[position] = 0;
      }
      if ((mark & bit) === 0) {
        marks[position] = mark | bit;
        scoresBeforeWord[position] = scores[position];
      }
      const score = scoresBeforeWord[position] + weights[at] * worth + bonus;
      if (score > scores[position]) scores[position] = score;
    }
  }

  return {
    /** Each position's words, a bit for each. */
    marks,
    /** The sum of each word's best score. It means something only for a match. */
    scores,
    /** The mark of a match. */
    everyWord: () => everyWord,
    /** The positions with any of the words, in no order. */
    marked: () => marked.subarray(0, count),

    /** Starts on a query of so many words. */
    reset(words) {
      while (count > 0) marks[marked[--count]] = 0;
      // Without words there is still a bit to lack.
      everyWord = (1 << Math.max(1, words)) - 1;
    },

    add,

    /** Makes a position a match, whatever words it has, with at least this score. */
    raise(position, score) {
      if (marks[position] === 0) marked[count++] = position;
      if (marks[position] !== everyWord || scores[position] < score) scores[position] = score;
      marks[position] = everyWord;
    },

    /** The positions with every word, in no order. */
    matches() {
      const matches = [];
      for (let at = 0; at < count; at += 1) if (marks[marked[at]] === everyWord) matches.push(marked[at]);
      return matches;
    },
  };
}
