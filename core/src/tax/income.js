import { addDays } from '../calendar/dates.js';
import { yearOfDate } from './years.js';

// A fund's June distribution often goes ex in the first days of July.
const JUNE_RUNS_ON_DAYS = 7;

/** The financial year in which a dividend or distribution is taxed, and whether it is foreign income. */
export function taxTreatmentOf({ kind, ex_date, pay_date }, domicile) {
  const is_foreign = domicile !== 'AU';
  const isAttributed = kind === 'distribution' && !is_foreign;
  return { is_foreign, year: yearOfDate(isAttributed ? addDays(ex_date, -JUNE_RUNS_ON_DAYS) : pay_date) };
}

/** The latest year that no distribution still to go ex can belong to. */
export const lastClosedYear = today => yearOfDate(addDays(today, -JUNE_RUNS_ON_DAYS)) - 1;
