import { formatDate } from '@brolga/core/calendar/dates';
import { sum } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import {
  Badge,
  Bleed,
  Button,
  EmptyState,
  itemsOf,
  ListRow,
  ListSkeleton,
  QueryView,
  Section,
  TextLink,
} from '../../shared';
import { useMoney } from '../accounts';
import { runStatus } from './labels';
import { useRuns, useRunsOf } from './queries';

const RECENT = 6;
const SOURCE_IDS = { plans: 'plan_id', baskets: 'basket_id' };

/** `named` is for a list that mixes the runs of several plans and baskets. */
export function RunRow({ run, named }) {
  const { t } = useTranslation('plans');
  const money = useMoney();
  const { icon, ...badge } = runStatus(t, run);
  const count = run.legs.filter(leg => leg.order).length;
  const amount = money(sum([run.spent, run.fees, run.in_open_orders]), run.currency);
  const outcome = run.reason
    ? t(`run.reasons.${run.reason}`)
    : t(count > 0 ? 'run.orders' : 'run.noOrders', { count, amount });
  const date = formatDate(run.date);
  return (
    <ListRow
      icon={icon}
      iconTone={badge.tone === 'neutral' ? 'muted' : badge.tone}
      title={named ? (run.name ?? t('title')) : date}
      badge={run.trigger === 'invest_now' && <Badge title={t('run.extra')} />}
      subtitle={named ? `${date} · ${outcome}` : outcome}
      status={<Badge {...badge} />}
      onPress={() => openPath(pathTo.run(run.id))}
    />
  );
}

/** The runs of one plan or basket, inside a scrolling page. `empty` has a title and a message. */
export function RunList({ kind, source, empty }) {
  const { t } = useTranslation('plans');
  const query = useRunsOf(kind, source);
  return (
    <>
      <Bleed>
        <QueryView
          quiet
          query={query}
          skeleton={<ListSkeleton rows={3} />}
          empty={<EmptyState icon="history" {...empty} />}
        >
          {({ items }) => items.map(run => <RunRow key={run.id} run={run} />)}
        </QueryView>
      </Bleed>
      {query.hasNextPage && (
        <Button
          title={t('run.earlier')}
          variant="secondary"
          size="medium"
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}

/** The latest runs of an account's plans, or of its baskets. The History tab has them all. */
export function RecentRuns({ account, kind }) {
  const { t } = useTranslation('plans', { keyPrefix: 'history' });
  const runs = itemsOf(useRuns(account).data).filter(run => run[SOURCE_IDS[kind]]);
  if (runs.length === 0) return null;
  return (
    <Section
      title={t(`recent.${kind}`)}
      trailing={
        <TextLink title={t('all')} icon="arrow-right" onPress={() => openPath(pathTo.invest({ tab: 'history' }))} />
      }
      gap={0}
    >
      <Bleed>
        {runs.slice(0, RECENT).map(run => (
          <RunRow key={run.id} run={run} named />
        ))}
      </Bleed>
    </Section>
  );
}
