import { z } from 'zod';
import { positiveDecimal } from '../../server/src/platform/http/schemas.js';

const zero = z.union([z.literal(0), z.string().regex(/^0(\.0+)?$/)]).transform(() => '0');

export const decimalFromZero = (places, wholeDigits) =>
  z.union([zero, positiveDecimal(places, wholeDigits)], {
    error: `must be zero or more, with at most ${places} decimals`,
  });
