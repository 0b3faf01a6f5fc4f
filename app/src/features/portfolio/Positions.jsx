import { formatDecimal } from '@brolga/core/format';
import { positionInAud } from '@brolga/core/valuation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../hooks';
import { openPath, pathTo, Slot } from '../../navigation';
import {
  AdviceNotice,
  AfterPaint,
  AllocationBar,
  EmptyState,
  ListSkeleton,
  QueryView,
  SCREENFUL,
  ScrollBody,
  Section,
  Stack,
  Text,
} from '../../shared';
import { space } from '../../theme';
import { usePositions } from '../accounts';
import { groupsOf } from './groups';
import { PositionControls } from './PositionControls';
import { PositionList } from './PositionList';
import { sortHoldings } from './sorting';
import { GroupValue, Summary } from './Summary';

function Allocation({ groups }) {
  const { t } = useTranslation('portfolio');
  if (groups[0].weight_pct === null) return null;
  const parts = groups.map(({ key, value, weight_pct: weight }) => ({
    label: t(`groups.${key}`),
    value,
    note: `${formatDecimal(weight, 1)}%`,
  }));
  return (
    <Stack role="group" aria-label={t('allocation')} gap={space.sm}>
      <Text variant="caption" tone="muted">
        {t('allocation')}
      </Text>
      <AllocationBar parts={parts} />
    </Stack>
  );
}

/** Whatever lies below a screenful of rows is drawn a frame after them. */
function Below({ rows, children }) {
  const [isOutOfSight] = useState(rows >= SCREENFUL);
  return isOutOfSight ? (
    <AfterPaint fallback={<ListSkeleton rows={2} padded={false} />}>{children}</AfterPaint>
  ) : (
    children
  );
}

// Weights and the order come from the server's last answer, so that they agree and rows do not jump with each tick.
function Groups({ account, items, fxRate }) {
  const { t } = useTranslation('portfolio');
  const [sort, setSort] = usePreference('positionsSort', '-market_value');
  const [prefersAud, setPrefersAud] = usePreference('positionsInAud', false);
  const hasForeign = Boolean(fxRate) && items.some(({ currency }) => currency !== 'AUD');
  const isInAud = prefersAud && hasForeign;
  const groups = groupsOf(sortHoldings(items, sort, (position, key) => positionInAud(position, fxRate)[key]));
  return (
    <>
      <Allocation groups={groups} />
      <PositionControls
        sort={sort}
        onSort={setSort}
        hasForeign={hasForeign}
        isInAud={isInAud}
        onInAud={setPrefersAud}
      />
      {groups.map((group, at) => (
        <Below key={group.key} rows={groups.slice(0, at).flatMap(({ members }) => members).length}>
          <Section title={t(`groups.${group.key}`)} trailing={<GroupValue account={account} group={group} />} gap={0}>
            <PositionList
              label={t(`groups.${group.key}`)}
              positions={group.members}
              audRate={isInAud ? fxRate : null}
              sort={sort}
              onSort={setSort}
            />
          </Section>
        </Below>
      ))}
      {isInAud && (
        <Text variant="caption" tone="muted">
          {t('convertedAt', { rate: formatDecimal(fxRate, 4) })}
        </Text>
      )}
    </>
  );
}

export function Positions({ account }) {
  const { t } = useTranslation('portfolio');
  const query = usePositions(account.id);
  return (
    <ScrollBody onRefresh={query.refetch} gap={20}>
      <QueryView query={query}>
        {({ items, totals }) => (
          <>
            <Summary account={account} />
            <Slot name="costs.notices" account={account} />
            {items.length === 0 ? (
              <EmptyState
                icon="briefcase-outline"
                title={t('empty.title')}
                message={t('empty.message')}
                action={{ title: t('empty.action'), onPress: () => openPath(pathTo.markets()) }}
              />
            ) : (
              <Groups account={account} items={items} fxRate={totals.fx_rate} />
            )}
            <Below rows={items.length}>
              <Slot name="portfolio.sections" account={account} positions={items} />
            </Below>
            <AdviceNotice />
          </>
        )}
      </QueryView>
    </ScrollBody>
  );
}
