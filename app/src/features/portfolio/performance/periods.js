import { firstDayOf, yearOfDate } from '@brolga/core/tax/years';
import { DateTime } from 'luxon';

const lasting = length => today => DateTime.fromISO(today).minus(length).plus({ days: 1 }).toISODate();

/** The first day of each period that ends today. All time has none. */
export const PERIODS = {
  month: lasting({ months: 1 }),
  financialYear: today => firstDayOf(yearOfDate(today)),
  year: lasting({ years: 1 }),
  all: () => undefined,
};
