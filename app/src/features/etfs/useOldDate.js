import { formatDate } from '@brolga/core/calendar/dates';
import { isOld } from '@brolga/core/catalogue/isOld';
import { useTranslation } from 'react-i18next';
import { useToday } from '../instrument';

/** Gives the words that go beside a figure of some date, if that date is old. */
export function useOldDate() {
  const { t } = useTranslation('etfs');
  const today = useToday();
  return as_of => (as_of && isOld(as_of, today) ? t('page.asAt', { date: formatDate(as_of) }) : undefined);
}
