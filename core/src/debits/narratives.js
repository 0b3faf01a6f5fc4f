// How direct debits read on the bank's statement.

/** It fits the twelve characters of an ABA file's description. */
export const BATCH_NARRATIVE = 'BROLGA DEBIT';

const REFERENCE_DIGITS = 14;

/** A debit's reference, from a large whole number. Banks pass on eighteen characters. */
export const makeDebitReference = number =>
  `BRDD${String(number).padStart(REFERENCE_DIGITS, '0').slice(-REFERENCE_DIGITS)}`;

export const debitReferenceIn = text => text.match(/BRDD\d{14}/i)?.[0].toUpperCase();

export const namesDebitBatch = text => /\bBROLGA\s+DEBIT\b/i.test(text);
