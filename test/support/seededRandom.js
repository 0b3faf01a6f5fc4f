import { createHash } from 'node:crypto';

/** Random choices that the same `seed` always repeats. */
export function seededRandom(seed) {
  let draws = 0;
  const fraction = () =>
    createHash('md5')
      .update(`${seed} ${(draws += 1)}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;
  const between = (fewest, most) => fewest + Math.floor(fraction() * (most - fewest + 1));
  return { between, chance: odds => fraction() < odds, pick: choices => choices[between(0, choices.length - 1)] };
}
