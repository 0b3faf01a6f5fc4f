import { dec } from '#core/money';

const LONGEST = 60;
// Three decimals could be thousands, so they take the long way.
const ALREADY_PLAIN = /^(?:0|[1-9]\d*)\.(?!\d{3}$)\d*[1-9]$/;
const UNITS = /AUD|USD|(?:AU?|US)?\$|%(?: ?p\.?a\.?)?/gi;
const WITH_POINT = /^(?:\d+|[1-9]\d{0,2}(?:[, ']\d{3})+|(?=\.\d))(?:\.\d*)?(?:e[+-]?\d{1,2})?$/i;
const WITH_COMMA = /^(?:\d+|[1-9]\d{0,2}(?:[. ']\d{3})+(?!e))(?:,\d+)?(?:e[+-]?\d{1,2})?$/i;
const NEGATIVE = /^\((.*)\)$|^-(.*)$|^(.*?)(?:-|DR)$/i;

/**
 * What a cell is worth under each decimal mark: `{ point, comma }`, each a decimal string or undefined.
 * Currency and percent signs are dropped, and (5), 5- and 5 DR are negative.
 */
export function numberReadings(cell) {
  if (cell.length > LONGEST) return {};
  if (ALREADY_PLAIN.test(cell)) return { point: cell };
  const signed = cell.normalize('NFKC').replace(UNITS, '').replace(/[−–]/, '-').trim();
  const negative = signed.match(NEGATIVE);
  const digits = (negative ? (negative[1] ?? negative[2] ?? negative[3]) : signed.replace(/^\+|CR$/gi, '')).trim();
  const read = plain => (negative ? dec(0).minus(plain) : dec(plain)).toFixed();
  return {
    point: WITH_POINT.test(digits) ? read(digits.replace(/[, ']/g, '')) : undefined,
    comma: WITH_COMMA.test(digits) ? read(digits.replace(/[. ']/g, '').replace(',', '.')) : undefined,
  };
}
