import { z } from '@hono/zod-openapi';
import { exact, inCents } from '#core/decimalText';
import { CURRENCIES, exactNumberAsText } from '#core/money';

export { z };

const isAbsent = value => value === null || value === undefined;
const written = (write, schema) => z.preprocess(value => (isAbsent(value) ? value : write(value)), schema);

// Replies pass through these, so a handler may give big.js values, database strings or Dates.
export const decimal = written(exact, z.string());
export const cash = written(value => inCents(value).replace(/^-(?=0\.00$)/, ''), z.string());
export const timestamp = written(value => new Date(value).toISOString(), z.string().openapi({ format: 'date-time' }));
/** A date in a reply. Requests take `givenDate`. */
export const date = z.iso.date();

export const id = z.guid().toLowerCase();
export const currency = z.enum(CURRENCIES);
export const symbol = z.string().trim().toUpperCase().min(1).max(32);

/** A decimal above zero in a request. A JSON number is accepted only while it is still exact. */
export const positiveDecimal = (places, wholeDigits = 12) =>
  z.preprocess(
    exactNumberAsText,
    z
      .string()
      .regex(
        new RegExp(`^\\d{1,${wholeDigits}}(\\.\\d{1,${places}}0{0,20})?$`),
        `must be a number above zero, such as "10.5", with at most ${wholeDigits} digits before the point and ${places} after`,
      )
      .refine(text => /[1-9]/.test(text), 'must be above zero'),
  );

export const refusalSchema = z.looseObject({ code: z.string(), message: z.string() }).openapi('Refusal');
export const retryId = id.optional().describe('Chosen by the caller, so that the request is safe to send again');
