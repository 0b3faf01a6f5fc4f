import { z } from 'zod';
import { exactNumberAsText } from './money.js';

/** A cash amount or a percentage, as a form or a request gives it: above zero, with at most two decimals. */
export const hundredths = missing =>
  z.preprocess(
    exactNumberAsText,
    z
      .string(missing)
      .regex(/^\d+(\.\d+)?$/, { error: 'Enter a number above zero', abort: true })
      .regex(/^\d{1,10}(\.|$)/, { error: 'That number is too large', abort: true })
      .regex(/^\d+(\.\d{1,2}0{0,20})?$/, { error: 'Use at most 2 decimals', abort: true })
      .regex(/[1-9]/, { error: 'Enter a number above zero', abort: true }),
  );
