// A deposit reference is BRG, eight digits and two check digits (ISO 7064 MOD 97-10, as in an IBAN). It fits the 18
// characters that banks pass on, and a mistyped or swapped digit can never make someone else's.

const WRITTEN = /B\s?R\s?G((?:[\s.:#_-]*\d){10})/gi;

export function makeReference(eightDigits) {
  const check = 98 - ((Number(eightDigits) * 100) % 97);
  return `BRG${eightDigits}${String(check).padStart(2, '0')}`;
}

/** The different valid references in a bank's description of a payment, however they are spaced. */
export function referencesIn(text) {
  const written = [...text.normalize('NFKC').matchAll(WRITTEN)].map(([, digits]) => digits.replace(/\D/g, ''));
  return [...new Set(written)].filter(digits => Number(digits) % 97 === 1).map(digits => `BRG${digits}`);
}
