import { z } from 'zod';
import { dec, PRICE_PLACES } from '../money.js';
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

const levelSchema = z.union([z.string(), z.number()], 'Enter a price').transform((given, context) => {
  const typed = readTypedNumber(typeof given === 'number' ? dec(given).toFixed() : given);
  const problem = problemWithLevel(typed);
  if (problem) context.addIssue(problem);
  return typed.value;
});

export const conditionSchema = z.object({ direction: z.enum(DIRECTIONS), level: levelSchema });

/** An alert fires when the last price reaches its level or passes it. */
export const isMetBy = ({ direction, level }, price) =>
  direction === 'above' ? dec(price).gte(level) : dec(price).lte(level);
