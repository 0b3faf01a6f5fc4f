import { CASH_PLACES, dec } from './money.js';

// Files hold millions of figures, and most come from the database needing only their last zeros cut.
const WHOLE_CENTS = /^(?:-?[1-9]\d*|0)\.\d\d(?=0*$)/;
const WITHOUT_LAST_ZEROS = /^(?:-?[1-9]\d*|0)(?:\.\d*[1-9](?=0*$)|(?=(?:\.0+)?$))/;

const startOf = (value, pattern) => (typeof value === 'string' ? pattern.exec(value)?.[0] : undefined);

/** A decimal with all of its digits and no last zeros, as programs read it. */
export const exact = value => startOf(value, WITHOUT_LAST_ZEROS) ?? dec(value).toFixed();
/** The same, to the cent. */
export const inCents = value => startOf(value, WHOLE_CENTS) ?? dec(value).toFixed(CASH_PLACES);
