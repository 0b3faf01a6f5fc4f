import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@brolga/core/calendar/dates';
import { GROWTH_YEARS } from '@brolga/core/catalogue/growth';
import { formatDecimal, formatPercent, formatSigned } from '@brolga/core/format';
import {
  Badge,
  Bone,
  Chips,
  LineChart,
  QueryView,
  Section,
  Skeleton,
  Stack,
  toneOf,
  useKit,
  ValueRow,
} from '../../../shared';
import { space } from '../../../theme';
import { useGrowth } from '../queries';
import { SmallPrint } from '../SmallPrint';

const HEIGHT = 200;

function describe(t, { points, return_pct, lacks_rates, distributions: { cover, count, sources } }) {
  if (points.length === 0) return t(lacks_rates ? 'growth.noRates' : 'growth.noPrices');
  return [
    t(`growth.${cover}`, { count }),
    sources.length > 0 && `${t('source.line', { source: sources.join(', ') })}.`,
    lacks_rates && t('growth.someRates'),
    return_pct === null && t('growth.endsEarly', { date: formatDate(points.at(-1).date) }),
  ]
    .filter(Boolean)
    .join(' ');
}

function Lines({ growth: { from, to, funds } }) {
  const { t } = useTranslation('etfs');
  return (
    <Stack gap={space.sm}>
      <LineChart
        label={t('growth.label', { symbols: funds.map(fund => fund.symbol).join(', ') })}
        series={funds.map(({ symbol, points, distributions }) => ({
          label: symbol,
          dashed: distributions.cover !== 'whole',
          points: points.map(({ date, value }) => ({ x: Date.parse(date), y: value })),
        }))}
        height={HEIGHT}
        formatX={time => formatDate(new Date(time).toISOString().slice(0, 10))}
        formatValue={value => formatDecimal(value, 0)}
      />
      {funds.map(fund => (
        <ValueRow
          key={fund.symbol}
          label={t('growth.returnOf', { symbol: fund.symbol })}
          hint={describe(t, fund)}
          value={fund.return_pct === null ? t('notAvailable') : formatSigned(fund.return_pct, formatPercent)}
          tone={fund.return_pct === null ? 'muted' : toneOf(fund.return_pct)}
        />
      ))}
      {from && <SmallPrint>{t('growth.note', { from: formatDate(from), to: formatDate(to) })}</SmallPrint>}
    </Stack>
  );
}

export function GrowthChart({ funds }) {
  const { t } = useTranslation('etfs');
  const isSimulated = Boolean(useKit().simulationUrl);
  const [years, setYears] = useState(GROWTH_YEARS[0]);
  const symbols = funds.map(fund => fund.symbol);
  const skeleton = (
    <Skeleton>
      <Bone height={HEIGHT + 20} />
    </Skeleton>
  );
  return (
    <Section title={t('growth.title')} trailing={isSimulated && <Badge tone="gold" title={t('growth.simulated')} />}>
      <Chips
        label={t('growth.period')}
        options={GROWTH_YEARS.map(count => ({ value: count, label: t('growth.years', { count }) }))}
        value={years}
        onChange={setYears}
      />
      <QueryView query={useGrowth(symbols, years)} skeleton={skeleton} quiet>
        {growth => <Lines growth={growth} />}
      </QueryView>
      {isSimulated && <SmallPrint>{t('growth.simulatedNote')}</SmallPrint>}
    </Section>
  );
}
