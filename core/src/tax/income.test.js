import { expect, it } from 'vitest';
import { taxTreatmentOf } from './income.js';

it.each([
  ['distribution', 'AU', '2027-06-28', 2027, false],
  ['distribution', 'AU', '2027-07-01', 2027, false],
  ['distribution', 'AU', '2027-07-07', 2027, false],
  ['distribution', 'AU', '2027-07-08', 2028, false],
  ['distribution', 'US', '2027-06-28', 2028, true],
  ['dividend', 'AU', '2027-05-12', 2028, false],
  ['dividend', 'NZ', '2027-05-12', 2028, true],
])(
  'a %s from %s that goes ex on %s and is paid in July is taxed in %i',
  (kind, domicile, ex_date, year, is_foreign) => {
    expect(taxTreatmentOf({ kind, ex_date, pay_date: '2027-07-19' }, domicile)).toEqual({ year, is_foreign });
  },
);
