import { z } from 'zod';
import { dec, percentOf, PRICE_PLACES, roundTo } from '../money.js';
import { readTypedNumber } from '../typedNumber.js';

export const DIRECTIONS = ['above', 'below'];
export const MAX_ALERTS = 200;

const HIGHEST_LEVEL = '1000000000000';

function problemWithLevel({ value, problem }) {
  if (value === null) return problem ?? 'Enter a price';
  if (dec(value).eq(0)) return 'Enter a price above zero';
  if (dec(value).gte(HIGHEST_LEVEL)) return 'That price is too high';
  return dec(value).round(PRICE_PLACES).eq(value) ? undefined : `Use at most ${PRICE_PLACES} decimal places`;
}

const levelSchema = read =>
  z.union([z.string(), z.number()], 'Enter a price').transform((given, context) => {
    const typed = read(typeof given === 'number' ? dec(given).toFixed() : given);
    const problem = problemWithLevel(typed);
    if (problem) context.addIssue(problem);
    return typed.value;
  });

/** An alert's condition, with its level read from text by `read`. */
export const conditionReadBy = read => z.object({ direction: z.enum(DIRECTIONS), level: levelSchema(read) });

export const conditionSchema = conditionReadBy(text => readTypedNumber(text, { unit: '$' }));

/** An alert fires when the last price reaches its level or passes it. */
export const isMetBy = ({ direction, level }, price) =>
  direction === 'above' ? dec(price).gte(level) : dec(price).lte(level);

export const percentAway = (level, price) => dec(level).div(price).minus(1).times(100);

/** A tidy level that is `percent` away from a price: whole cents, or four significant digits under a dollar. */
export function levelAway(price, percent) {
  const level = percentOf(price, 100 + percent);
  return level.gte(1) ? level.toFixed(2) : roundTo(level.prec(4), PRICE_PLACES).toFixed();
}
