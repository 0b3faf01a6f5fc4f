import { formatDate, sydneyDate } from '@brolga/core/calendar/dates';
import { formatAmount, formatQty } from '@brolga/core/format';
import { dec } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo, useFollowAccount } from '../../navigation';
import {
  Badge,
  Banner,
  BigFigure,
  formatFullMoment,
  formatMoment,
  QueryView,
  Screen,
  Section,
  Stack,
  Text,
  TextLink,
} from '../../shared';
import { space } from '../../theme';
import { useAccountOf, useMask } from '../accounts';
import { openRecord } from '../requests';
import { legNote, runStatus } from './labels';
import { describePurchase, LegOutcome } from './LegOutcome';
import { useRun } from './queries';
import { RunSums } from './RunSums';

export function RunScreen({ route }) {
  const { t } = useTranslation('plans');
  const query = useRun(route.params.id);
  useFollowAccount(query.data?.account_id);
  return (
    <Screen title={t(`run.titles.${query.data?.trigger ?? 'schedule'}`)} onRefresh={query.refetch}>
      <QueryView query={query}>{run => <Run run={run} />}</QueryView>
    </Screen>
  );
}

export function describeOrder(t, run, { symbol, order }, mask) {
  if (order.status === 'submitted' && order.release_at > run.at)
    return t('run.queued', { when: formatMoment(order.release_at) });
  const bought =
    dec(order.filled_qty).gt(0) && describePurchase(symbol, mask(formatQty(order.filled_qty)), order.avg_price);
  return [order.status !== 'filled' && t(`run.orderStatus.${order.status}`), bought].filter(Boolean).join(' · ');
}

function Run({ run }) {
  const { t } = useTranslation('plans');
  const mask = useMask();
  const account = useAccountOf(run);
  const { title, tone } = runStatus(t, run);
  const carries = !run.basket_id;
  return (
    <>
      <Stack align="center" gap={space.xs}>
        <Text tone="muted" align="center">
          {[run.name, account.name, formatDate(run.date)].filter(Boolean).join(' · ')}
        </Text>
        <BigFigure value={mask(formatAmount(run.amount))} unit={run.currency} />
        <Badge title={title} tone={tone} />
      </Stack>
      {run.reason && <Banner tone="neutral" title={t(`run.reasons.${run.reason}`)} message={t('run.nothingTaken')} />}
      {run.legs.length > 0 && (
        <Section
          title={t('run.legs')}
          trailing={sydneyDate(run.at) === run.date ? undefined : t('run.placedAt', { when: formatFullMoment(run.at) })}
          gap={0}
        >
          {run.legs.map(leg => (
            <LegOutcome
              key={leg.symbol}
              leg={leg}
              currency={run.currency}
              mask={mask}
              subtitle={leg.order ? describeOrder(t, run, leg, mask) : legNote(t, leg.note, { carries })}
              onPress={leg.order ? () => openPath(pathTo.order(leg.order.id)) : undefined}
            />
          ))}
        </Section>
      )}
      {!run.reason && <RunSums run={run} carries={carries} mask={mask} />}
      <SourceLink run={run} />
    </>
  );
}

export function SourceLink({ run }) {
  const { t } = useTranslation('plans');
  const kind = run.plan_id ? 'plans' : 'baskets';
  if (run.trigger === 'reinvestment')
    return (
      <TextLink
        title={t('run.open.income')}
        icon="arrow-right"
        onPress={() => openPath(pathTo.portfolio({ tab: 'income' }))}
      />
    );
  if (run.is_source_deleted)
    return (
      <Text variant="small" tone="muted">
        {t(`run.deleted.${kind}`)}
      </Text>
    );
  return (
    <TextLink
      title={t(`run.open.${kind}`)}
      icon="arrow-right"
      onPress={() => openRecord(kind, run.plan_id ?? run.basket_id)}
    />
  );
}
