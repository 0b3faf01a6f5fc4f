const LONGEST_WAVE_DAYS = 512;
const WAVES = 26;
// Scales the sum of the waves so that its change over one day has a standard deviation of about 1.
const UNIT_SCALE = 0.85;

export function seedOf(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return hash;
}

/** A number from 0 up to 1 that depends only on its arguments. */
export function chance(seed, step = 0) {
  let hash = Math.imul(seed ^ Math.imul(step, 0x9e3779b1), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 15), 0xc2b2ae35);
  hash = Math.imul(hash ^ (hash >>> 13), 0x27d4eb2f);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** A random walk that can be read at any day without walking there: ever shorter and smaller waves, added up. */
export function walk(seed, day) {
  let total = 0;
  for (let wave = 0, length = LONGEST_WAVE_DAYS; wave < WAVES; wave += 1, length /= 2) {
    const waveSeed = seed + Math.imul(wave + 1, 0x632be5ab);
    const position = day / length + chance(waveSeed, -1);
    const step = Math.floor(position);
    const from = chance(waveSeed, step);
    total += (from + (chance(waveSeed, step + 1) - from) * (position - step) - 0.5) * 2 * Math.sqrt(length);
  }
  return total * UNIT_SCALE;
}
