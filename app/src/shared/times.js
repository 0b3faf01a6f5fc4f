import { DateTime } from 'luxon';

// Times show in the device's zone. The US locale is the one that shortens every month to three letters.
const formatter = pattern => instant => DateTime.fromJSDate(new Date(instant)).toFormat(pattern, { locale: 'en-US' });

export const formatClock = formatter('HH:mm');
export const formatWeekdayClock = formatter('ccc HH:mm');
export const formatDay = formatter('d LLL yyyy');
export const formatMoment = formatter('d LLL, HH:mm');
export const formatFullMoment = formatter('d LLL yyyy, HH:mm');
export const formatExactMoment = formatter('d LLL, HH:mm:ss');
