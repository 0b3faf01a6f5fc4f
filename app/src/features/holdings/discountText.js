import { formatDate } from '@brolga/core/calendar/dates';

/** Puts core's `discountWait` into words. */
export function discountText(t, { discount_from: from, discount_days: days }, { withDate } = {}) {
  if (!from) return t('discount.never');
  if (days === 0) return t('discount.eligible');
  const wait = { days: t('days', { count: days }), date: formatDate(from) };
  return t(withDate ? 'discount.comingOn' : 'discount.coming', wait);
}
