import { formatMoney } from '@brolga/core/format';
import { dec } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Banner } from '../../shared';
import { useMask } from '../accounts';
import { formatRunDay } from './labels';

/** What to deposit for the next run of a plan, or of its preview. Nothing while cash covers it. */
export function ShortfallBanner({ accountId, plan: { funding, currency, next_run: date } }) {
  const { t } = useTranslation('plans');
  const mask = useMask();
  if (!funding || dec(funding.shortfall).eq(0)) return null;
  const money = figure => mask(formatMoney(funding[figure], currency));
  return (
    <Banner
      tone="warning"
      title={t('shortfall.title', { amount: money('shortfall'), date: formatRunDay(date) })}
      message={t('shortfall.message', {
        count: funding.plan_count,
        needed: money('needed'),
        available: money('available'),
      })}
      action={{
        title: t('shortfall.deposit'),
        onPress: () => openPath(pathTo.deposit({ account: accountId, currency, amount: funding.shortfall })),
      }}
    />
  );
}
