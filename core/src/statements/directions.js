import { dec } from '../money.js';

const SOUNDS_REVERSED = /\b(?:revers(?:al|ed)|returned|recall(?:ed)?|dishonou?r(?:ed)?|charge ?back)\b/i;
const SOUNDS_OUTWARD = /debit|withdraw|purchase|\b(?:fee|sent|out|outgoing|outward)\b/i;

export const soundsReversed = text => SOUNDS_REVERSED.test(text);

/** What the running balance says of each line, if the line before it in time is `step` rows away. */
function readBalances(lines, step) {
  return lines.map((line, index) => {
    const before = lines[index + step];
    if (!before || before.date > line.date || before.balance === null || line.balance === null) return null;
    const change = dec(line.balance).minus(before.balance);
    if (!change.abs().eq(line.size)) return null;
    return change.gt(0) ? 'in' : 'out';
  });
}

/** Rows may run either way. Where the balances fit both, they prove nothing unless both contradict the lines. */
function balanceDirections(lines) {
  const atFaceValue = index => lines[index].signs[0]?.direction ?? 'in';
  const [best, other] = [-1, 1]
    .map(step => readBalances(lines, step))
    .map(directions => ({
      directions,
      fits: directions.filter(Boolean).length,
      surprises: directions.filter((direction, index) => direction && direction !== atFaceValue(index)).length,
    }))
    .sort((a, b) => b.fits - a.fits || a.surprises - b.surprises);
  const isTelling = best.fits > other.fits || best.surprises > 0;
  return { directions: isTelling ? best.directions : [], fits: best.fits };
}

/**
 * Which way each line of a statement moved money. A line is `{ date, size, balance, narrative, type, signs }`, with a
 * `size` above zero, and each sign is `{ direction: 'in' | 'out', source }`. Gives a verdict for each line, one of
 * `{ direction }`, `{ direction: 'unclear' }` and `{ conflict: [sign, sign] }`, and how many `gaps` the balance has.
 */
export function findDirections(lines) {
  const { directions, fits } = balanceDirections(lines);
  // Once a bare amount has proved to be money out, no other bare amount can be taken for money in.
  const hidesDebits = lines.some((line, index) => line.signs.length === 0 && directions[index] === 'out');

  const verdicts = lines.map(({ signs: written, narrative, type }, index) => {
    const signs = directions[index] ? [...written, { direction: directions[index], source: 'the balance' }] : written;
    const [first] = signs;
    const contrary = signs.find(sign => sign.direction !== first.direction);
    if (contrary) return { conflict: [first, contrary] };
    if (first) return { direction: first.direction };
    const isUnclear = hidesDebits || SOUNDS_OUTWARD.test(type) || soundsReversed(`${type} ${narrative}`);
    return { direction: isUnclear ? 'unclear' : 'in' };
  });
  return { verdicts, gaps: Math.max(0, lines.filter(line => line.balance !== null).length - 1 - fits) };
}
