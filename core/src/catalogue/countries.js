import { COUNTRIES } from '../onboarding/countries.js';

const OTHER_NAMES = [
  ['AU', 'AUS'],
  ['US', 'USA'],
  ['US', 'United States of America'],
  ['GB', 'UK'],
  ['GB', 'Britain'],
  ['GB', 'Great Britain'],
  ['KR', 'Korea'],
  ['KR', 'Korea (South)'],
  ['KR', 'Korea, Republic of'],
  ['CZ', 'Czech Republic'],
  ['MO', 'Macau'],
  ['RU', 'Russian Federation'],
  ['TR', 'Turkey'],
  ['AE', 'UAE'],
];

const lettersOf = label => label.toLowerCase().replace(/\P{L}/gu, '');
const CODES = new Map(
  [...Object.entries(COUNTRIES), ...OTHER_NAMES].flatMap(names => names.map(name => [lettersOf(name), names[0]])),
);

/** The two-letter code of a country as a publisher writes it, by code or by name, or null. */
export const countryCode = label => CODES.get(lettersOf(label ?? '')) ?? null;

/** The one name that Brolga gives that country, or null. */
export const countryName = label => COUNTRIES[countryCode(label)] ?? null;
