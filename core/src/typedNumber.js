import { dec } from './money.js';

const CURRENCY_MARK = /^(?:AUD|USD|AU|US|A)?\$?|(?:AUD|USD|\$|%)$/gi;
const PLAIN = /^(?:\d+\.?\d*|\.\d+)$/;
const GROUPED = /^[1-9]\d{0,2}(?:,\d{3})+(?:\.\d*)?$/;
const LONGEST = 40;

/**
 * Reads a number as people type it. Gives `{ value }` (a decimal string, or null for an empty field),
 * or `{ value: null, problem }` with a message to show beside the field.
 */
export function readTypedNumber(text) {
  const bare = String(text ?? '')
    .replace(/\s/g, '')
    .replace(CURRENCY_MARK, '');
  if (bare === '') return { value: null };
  if (bare.length > LONGEST) return { value: null, problem: 'That number is too long' };
  if (PLAIN.test(bare) || GROUPED.test(bare)) return { value: dec(bare.replace(/,/g, '')).toFixed() };
  if (/^\d+,\d+$/.test(bare)) {
    return { value: null, problem: `Did you mean ${bare.replace(',', '.')}? Use a full stop for decimals` };
  }
  if (/^[-−]/.test(bare)) return { value: null, problem: 'Enter a number above zero' };
  return { value: null, problem: 'Enter a number, such as 1,000.50' };
}
