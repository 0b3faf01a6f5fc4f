/**
 * Sets `groups` of words in lines of `width`, and gives each word with its `x` and `line`. A word has a `width`.
 * A group is broken only if no line can hold it. `gaps` is the room between `words`, and between `groups`.
 */
export function wrapLegend(groups, width, gaps) {
  const placed = [];
  let [x, line] = [0, 0];
  function makeRoom(needed) {
    if (x > 0 && x + needed > width) [x, line] = [0, line + 1];
  }
  for (const words of groups) {
    makeRoom(words.reduce((total, word) => total + word.width + gaps.words, -gaps.words));
    for (const word of words) {
      makeRoom(word.width);
      placed.push({ word, x, line });
      x += word.width + gaps.words;
    }
    x += gaps.groups - gaps.words;
  }
  return placed;
}
