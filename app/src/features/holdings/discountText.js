import { formatDate } from '@brolga/core/calendar/dates';

/** Puts core's `discountWait` into words, and into fewer in the context 'brief'. */
export function discountText(t, { discount_from: from, discount_days: days }, context) {
  if (!from) return t('discount.never');
  const wait = { days: t('days', { count: days }), date: formatDate(from) };
  return t(days === 0 ? 'discount.eligible' : 'discount.coming', { ...wait, context });
}
