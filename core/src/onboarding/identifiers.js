// Australia's business, company and tax file numbers each carry a check on their own digits.

const weightedSum = (digits, weights) => weights.reduce((sum, weight, index) => sum + weight * digits[index], 0);

const ABN_WEIGHTS = [10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19];
const ACN_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 1, 1];
const TFN_WEIGHTS = { 8: [10, 7, 8, 4, 6, 3, 5, 1], 9: [1, 4, 3, 7, 5, 8, 6, 9, 10] };

const RULES = {
  // The first digit counts for one less than it reads.
  ABN: {
    lengths: [11],
    passes: digits => digits[0] !== '0' && (weightedSum(digits, ABN_WEIGHTS) - ABN_WEIGHTS[0]) % 89 === 0,
  },
  ACN: { lengths: [9], passes: digits => weightedSum(digits, ACN_WEIGHTS) % 10 === 0 },
  TFN: { lengths: [8, 9], passes: digits => weightedSum(digits, TFN_WEIGHTS[digits.length]) % 11 === 0 },
};

/** A number as it is typed or pasted ("ABN 51 824 753 556"), without its label and separators. */
export const identifierDigits = text =>
  text
    .normalize('NFKC')
    .replace(/[\s.\-\u200B-\u2015\u202A-\u202E]/g, '')
    .replace(/^(?:ABN|ACN|TFN):?/i, '');

/** What is wrong with an ABN, ACN or TFN, or undefined. */
export function identifierProblem(name, text) {
  const { lengths, passes } = RULES[name];
  const digits = identifierDigits(text);
  if (!digits) return `Enter the ${name}`;
  if (/\D/.test(digits)) return `The ${name} can only have digits`;
  if (!lengths.includes(digits.length)) return `The ${name} needs ${lengths.join(' or ')} digits`;
  if (!passes(digits) || Number(digits) === 0) return `That is not a valid ${name}. Check each digit.`;
  return undefined;
}

/** Whether more typing could no longer put a mistake right, so a form can point it out at once. */
export const isFullyTyped = (name, text) => identifierDigits(text).length >= Math.max(...RULES[name].lengths);

export const formatIdentifier = text => identifierDigits(text).replace(/\B(?=(\d{3})+$)/g, ' ');
