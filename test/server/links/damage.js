import fc from 'fast-check';

const place = fc.nat(10_000);
const junk = fc.oneof(
  fc.uint8Array({ minLength: 1, maxLength: 30 }),
  fc.constantFrom('\x01', '9', '8=FIX.4.4\x01', '\x0110=000\x01'),
);
const splice =
  (at, length, inserted = '') =>
  bytes => {
    const start = at % bytes.length;
    return Buffer.concat([bytes.subarray(0, start), Buffer.from(inserted), bytes.subarray(start + length)]);
  };

/** Functions that leave a message's bytes alone, or change, lose or add some. */
export const damages = fc.oneof(
  fc.constant(bytes => bytes),
  fc.tuple(place, fc.nat(255)).map(([at, byte]) => splice(at, 1, [byte])),
  fc.tuple(place, fc.integer({ min: 1, max: 200 })).map(([at, length]) => splice(at, length)),
  fc.tuple(place, junk).map(([at, inserted]) => splice(at, 0, inserted)),
);

export const cuts = fc.array(place, { maxLength: 20 });

export function cutUp(bytes, places) {
  const ends = [...places.map(at => at % (bytes.length || 1)).sort((a, b) => a - b), bytes.length];
  return ends.map((end, index) => bytes.subarray(ends[index - 1] ?? 0, end));
}
