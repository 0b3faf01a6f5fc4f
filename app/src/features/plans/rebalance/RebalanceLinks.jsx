import { formatDate, sydneyDate } from '@brolga/core/calendar/dates';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../../navigation';
import { Badge, itemsOf, ListRow, Stack, TextLink } from '../../../shared';
import { can } from '../../accounts';
import { rebalanceStatus } from './labels';
import { useRebalancesOf } from '../queries';

const FORMS = { plans: pathTo.rebalancePlan, baskets: pathTo.rebalanceBasket };

/** Under a plan's or basket's weights: the way to rebalance it, and the times that it was. */
export function RebalanceLinks({ kind, source, account }) {
  const { t } = useTranslation('plans');
  const query = useRebalancesOf(kind, source);
  const rebalances = itemsOf(query.data);
  const canStart = can(account, 'trade') && Number(source.value) > 0 && rebalances.every(each => each.finished_at);
  if (!canStart && rebalances.length === 0) return null;
  return (
    <Stack gap={0}>
      {canStart && (
        <ListRow
          padded={false}
          chevron
          icon="scale-balance"
          title={t('rebalance.title')}
          subtitle={t('rebalance.hint')}
          onPress={() => openPath(FORMS[kind](source.id))}
        />
      )}
      {rebalances.map(rebalance => (
        <ListRow
          key={rebalance.id}
          padded={false}
          icon="history"
          title={formatDate(sydneyDate(rebalance.at))}
          subtitle={t('rebalance.row', {
            count: [...rebalance.sales, ...rebalance.buys].filter(trade => trade.order).length,
          })}
          status={<Badge {...rebalanceStatus(t, rebalance)} />}
          onPress={() => openPath(pathTo.rebalance(rebalance.id))}
        />
      ))}
      {query.hasNextPage && <TextLink title={t('rebalance.earlier')} onPress={() => query.fetchNextPage()} />}
    </Stack>
  );
}
