import { dec } from './money.js';

const LONGEST = 48;
const MARK = String.raw`(?:AUD|USD) ?\$?|\$ ?(?:AUD?|USD?|A)|(?:AU|US|A)?\$|%`;
const MARKED = new RegExp(`^(${MARK})? ?(.*?) ?(${MARK})?$`, 'i');

// Each gives the whole part, perhaps in groups of three, and the decimals.
const WITH_STOP = /^(\d*|[1-9]\d{0,2}(?:(?:,\d{3})+|(?: \d{3})+))(?:\.(\d*))?$/;
const WITH_COMMA = /^(\d*|[1-9]\d{0,2}(?:(?:\.\d{3})+|(?: \d{3})+)),(\d*)$/;
// Decimals need no zero at the end, so this may be thousands, as the app or the device writes them.
const EITHER_WAY = /^[1-9]\d{0,2}[.,]\d\d0$/;

const refused = problem => ({ value: null, problem });

function unitOf(mark) {
  if (/^[$%]$/.test(mark)) return mark;
  return /US/i.test(mark) ? 'USD' : 'AUD';
}

function problemWithUnit(typed, unit) {
  if (typed === unit) return undefined;
  const what = typed === '%' ? 'a percentage' : 'an amount of money';
  if (!unit) return `That is ${what}. Enter a plain number`;
  if (unit === '%') return `That is ${what}. Enter a percentage`;
  if (typed === '%') return `That is ${what}. Enter an amount in ${unit === '$' ? 'dollars' : unit}`;
  if (typed === '$') return undefined;
  return unit === '$' ? 'Enter the amount without a currency' : `That is ${typed}. Enter it in ${unit}`;
}

function spelledAs(pattern, figure) {
  const [, whole, decimals] = pattern.exec(figure) ?? [];
  if (!whole && !decimals) return null;
  return `${whole.replace(/\D/g, '') || 0}${decimals ? `.${decimals}` : ''}`;
}

function readFigure(figure, decimalMark) {
  const [withStop, withComma] = [WITH_STOP, WITH_COMMA].map(pattern => spelledAs(pattern, figure));
  const takesComma = decimalMark === ',';
  if (takesComma && EITHER_WAY.test(figure)) {
    const [thousands, decimal] = [/[.,]/, /[.,]?0+$/].map(dropped => figure.replace(dropped, ''));
    return refused(`${figure} can be read two ways. Enter ${thousands} or ${decimal}`);
  }
  const read = (takesComma && withComma) || withStop;
  if (read) return { value: dec(read).toFixed() };
  if (withComma) return refused(`Did you mean ${withComma}? Use a full stop for decimals`);
  if (/^[-−]/.test(figure)) return refused('Enter a number above zero');
  if (/^[\d.,]+( [\d.,]+)+$/.test(figure)) return refused('That number has a space in it');
  return refused(`Enter a number, such as ${takesComma ? '1000,50' : '1,000.50'}`);
}

/**
 * Reads a number as people type it. Gives `{ value }` (a decimal string, or null for an empty field),
 * or `{ value: null, problem }` with a message to show beside the field.
 *
 *   unit         what the field holds: 'AUD', 'USD', '$' (either of them), '%', or nothing for a count
 *   decimalMark  the keypad's. A full stop reads as one on every keypad, since the app writes its numbers that way.
 */
export function readTypedNumber(text, { unit, decimalMark = '.' } = {}) {
  const tidy = String(text ?? '')
    .replace(/\s+/g, ' ')
    .trim();
  if (tidy.length > LONGEST) return refused('That number is too long');
  const [, before, figure, after] = MARKED.exec(tidy);
  const problem = [before, after].map(mark => mark && problemWithUnit(unitOf(mark), unit)).find(Boolean);
  if (problem) return refused(problem);
  return figure === '' ? { value: null } : readFigure(figure, decimalMark);
}
