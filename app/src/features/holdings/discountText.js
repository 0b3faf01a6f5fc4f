import { formatDate } from '@brolga/core/calendar/dates';

/** Puts core's `discountWait` into words, and into fewer in the context 'brief'. */
export function discountText(t, { relief, discount_from: from, discount_days: days, cost_aud: cost }, context) {
  if (!relief) return t('relief.never');
  // Units from another firm may have been bought long before the date that Brolga has for them.
  if (cost === null && days > 0) return t('relief.unknown');
  const wait = { days: t('days', { count: days }), date: formatDate(from) };
  return t(`relief.${relief}.${days === 0 ? 'eligible' : 'coming'}`, { ...wait, context });
}
