import { formatDate } from '@brolga/core/calendar/dates';
import { formatDecimal, formatMoney, formatPercent } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyState, EndlessList, ListRow, Screen, Stack } from '../../shared';
import { useMask } from '../accounts';
import { WithRealAccount } from './gates';
import { useYieldDays } from './queries';

export function YieldScreen() {
  const { t } = useTranslation('cash');
  return <WithRealAccount title={t('yield.title')}>{account => <YieldDays account={account} />}</WithRealAccount>;
}

function YieldDays({ account }) {
  const { t } = useTranslation('cash');
  const mask = useMask();
  return (
    <Screen title={t('yield.title')} subtitle={account.name} scroll={false}>
      <EndlessList
        query={useYieldDays(account.id)}
        // No row can take the focus, and a keyboard scrolls only what has it.
        tabIndex={0}
        keyOf={day => day.date + day.currency}
        header={
          <Stack padded>
            <Banner tone="neutral" message={t('yield.explained')} />
          </Stack>
        }
        empty={
          <EmptyState
            icon="sprout-outline"
            title={t('yield.none.title')}
            message={t(account.yield_enabled ? 'yield.none.on' : 'yield.none.off')}
          />
        }
        renderItem={day => (
          <ListRow
            title={formatDate(day.date)}
            subtitle={t('yield.sum', {
              balance: mask(formatMoney(day.balance, day.currency)),
              pct: formatPercent(day.rate_pct),
            })}
            value={mask(`+${formatDecimal(day.amount, 4)}`)}
            valueHint={day.currency}
          />
        )}
      />
    </Screen>
  );
}
