import { formatDate } from '@brolga/core/calendar/dates';
import { formatMoney } from '@brolga/core/format';
import { dec } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { Bone, LineChart, QueryView, Section, Skeleton, Stat, StatRow, Text } from '../../shared';
import { space, useTheme } from '../../theme';
import { useIsMasked, useMask } from '../accounts';
import { Gain } from './Allocation';
import { useGrowth } from './queries';

const CHART_HEIGHT = 180;

const formatTime = ms => formatDate(new Date(ms).toISOString().slice(0, 10));

export const GrowthSkeleton = () => (
  <Skeleton>
    <Bone height={CHART_HEIGHT} />
  </Skeleton>
);

/** `points` are `{ date, money_in, value }`. */
export function GrowthLines({ label, points, currency }) {
  const { t } = useTranslation('plans');
  const { colors } = useTheme();
  const lineOf = figure => points.map(point => ({ x: Date.parse(point.date), y: point[figure] }));
  return (
    <LineChart
      label={label}
      height={CHART_HEIGHT}
      formatX={formatTime}
      formatValue={value => formatMoney(value, currency)}
      series={[
        { label: t('growth.value'), points: lineOf('value'), color: colors.accent, area: true },
        { label: t('growth.moneyIn'), points: lineOf('money_in'), color: colors.muted, dashed: true },
      ]}
    />
  );
}

function GrowthChart({ plan }) {
  const { t } = useTranslation('plans');
  return (
    <QueryView query={useGrowth(plan)} skeleton={<GrowthSkeleton />} quiet>
      {({ items }) =>
        items.length > 1 && <GrowthLines label={t('growth.chart')} points={items} currency={plan.currency} />
      }
    </QueryView>
  );
}

/** Money in against value, once a plan has bought something. */
export function Growth({ plan }) {
  const { t } = useTranslation('plans');
  const mask = useMask();
  const isMasked = useIsMasked();
  const money = figure => mask(formatMoney(plan[figure], plan.currency));
  if (dec(plan.invested).eq(0) && dec(plan.carry).eq(0)) return null;
  return (
    <Section title={t('growth.title')} trailing={!isMasked && <Gain source={plan} />} gap={space.md}>
      <StatRow>
        <Stat label={t('growth.moneyIn')} value={money('money_in')} />
        <Stat label={t('growth.value')} value={money('value')} />
        <Stat label={t('growth.carry')} value={money('carry')} />
      </StatRow>
      {!isMasked && dec(plan.invested).gt(0) && <GrowthChart plan={plan} />}
      {dec(plan.money_in).lt(plan.invested) && (
        <Text variant="caption" tone="muted">
          {t('growth.someSold')}
        </Text>
      )}
    </Section>
  );
}
