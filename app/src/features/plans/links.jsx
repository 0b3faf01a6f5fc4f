import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { ListRow } from '../../shared';
import { can, useCurrentAccount } from '../accounts';
import { sourcePath } from '../orders';

/** On an ETF's or a share's page. */
export function StartPlanLink({ instrument: { symbol } }) {
  const { t } = useTranslation('plans');
  if (!can(useCurrentAccount({ realOnly: true }).account, 'trade')) return null;
  return (
    <ListRow
      padded={false}
      chevron
      icon="calendar-sync-outline"
      title={t('links.start', { symbol })}
      subtitle={t('links.startHint')}
      onPress={() => openPath(pathTo.newPlan({ symbol }))}
    />
  );
}

/** On the page of an order that a plan or a basket placed. */
export function RunLink({ order }) {
  const { t } = useTranslation('plans');
  return (
    <ListRow
      padded={false}
      chevron
      icon={order.source === 'diy' ? 'basket-outline' : 'calendar-sync-outline'}
      title={t(`links.${order.purpose ?? order.source}`)}
      subtitle={t('links.runHint')}
      onPress={() => openPath(sourcePath(order))}
    />
  );
}
