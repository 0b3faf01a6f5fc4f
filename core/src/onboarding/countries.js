import NAMES from 'countries-list/minimal/countries.en.min.json' with { type: 'json' };

// Nobody's home is in the first six, and ISO 3166 counts the last two as part of Saint Helena.
const LEFT_OUT = ['AQ', 'BV', 'GS', 'HM', 'TF', 'UM', 'AC', 'TA'];

const { compare } = new Intl.Collator('en');
const inOrder = Object.entries(NAMES)
  .filter(([code]) => !LEFT_OUT.includes(code))
  .sort(([, a], [, b]) => compare(a, b));

/** English names by ISO 3166 code, Australia first. */
export const COUNTRIES = { AU: NAMES.AU, ...Object.fromEntries(inOrder) };
