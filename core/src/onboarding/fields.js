import { z } from 'zod';
import { makeDate } from '../calendar/dates.js';
import { COUNTRIES } from './countries.js';
import { identifierDigits, identifierProblem } from './identifiers.js';
import { AUSTRALIAN_STATES } from './kinds.js';

const ADULT_YEARS = 18;
const OLDEST_YEARS = 120;
// Line breaks and direction overrides could make a name pose as other text in a mail or a report.
const CONTROL_CHARACTER = /[\p{Cc}\u2028-\u202E\u2066-\u2069]/u;

/** One line of text, kept exactly as typed. */
export const line = whenEmpty =>
  z
    .string()
    .trim()
    .min(1, whenEmpty)
    .refine(text => !CONTROL_CHARACTER.test(text), 'This has a hidden character. Please type it again.');

export const identifier = name =>
  z
    .string()
    .refine(text => !identifierProblem(name, text), { error: ({ input }) => identifierProblem(name, input) })
    .transform(identifierDigits);

/** Text for comparing and searching: no case, accents or apostrophes, and single spaces. */
export const folded = text =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F'‘’ʼ`]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

/** Reads a day-first date, as Australians write it. Any other text is left for the date check to judge. */
function toIsoDate(text) {
  const [, day, month, year] =
    /^(\d{1,2})[ ./-]+(\d{1,2})[ ./-]+(\d{4})$/.exec(text) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(text) ?? [];
  return year ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : text;
}

function birthday(dob, age) {
  const [year, month, day] = dob.split('-').map(Number);
  return makeDate(year + age, month, day);
}

export const dateOfBirth = (today, { mustBeAdult = true } = {}) =>
  z
    .string()
    .trim()
    .transform(toIsoDate)
    .pipe(z.iso.date({ error: 'Enter the date of birth as DD/MM/YYYY', abort: true }))
    .refine(dob => dob <= today && birthday(dob, OLDEST_YEARS) > today, 'Check the year of birth')
    .refine(dob => !mustBeAdult || birthday(dob, ADULT_YEARS) <= today, `Must be ${ADULT_YEARS} or over`);

export const address = ({ country }) =>
  z.object({
    country: z.enum(Object.keys(COUNTRIES), 'Choose a country'),
    street: line('Enter the street address').refine(
      street => !/^(?:g\.?\s?)?p\.?\s?o\.?\s?box\b|^locked bag\b/i.test(street),
      'Enter a street address, not a post office box',
    ),
    suburb: line('Enter the suburb or city'),
    state: country === 'AU' ? z.enum(AUSTRALIAN_STATES, 'Choose a state') : z.string().trim(),
    postcode:
      country === 'AU'
        ? z
            .string()
            .trim()
            .regex(/^\d{4}$/, 'Enter 4 digits')
        : z.string().trim(),
  });

export const formatAddress = ({ street, suburb, state, postcode, country }) =>
  [street, [suburb, state, postcode].filter(Boolean).join(' '), COUNTRIES[country]].filter(Boolean).join(', ');

export const isSamePerson = (one, other) =>
  folded(one.legal_name) === folded(other.legal_name) && one.dob === other.dob;
