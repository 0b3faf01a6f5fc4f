import { DateTime } from 'luxon';

const OLD_AFTER_MONTHS = 6;

/** Whether a figure is old enough to need its date beside it. */
export const isOld = (as_of, today) => today > DateTime.fromISO(as_of).plus({ months: OLD_AFTER_MONTHS }).toISODate();
