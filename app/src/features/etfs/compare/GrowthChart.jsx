import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@brolga/core/calendar/dates';
import { growthOf } from '@brolga/core/catalogue/growth';
import { formatDecimal } from '@brolga/core/format';
import { Badge, Bone, Chips, LineChart, QueryView, Section, Skeleton, Stack, useKit } from '../../../shared';
import { space } from '../../../theme';
import { useWeeklyPrices } from '../queries';
import { SmallPrint } from '../SmallPrint';

const HEIGHT = 200;
const SPANS = [1, 3, 5];

function Lines({ symbols, histories }) {
  const { t } = useTranslation('etfs');
  const series = growthOf(histories).map((steps, index) => ({
    label: symbols[index],
    points: steps.map(({ ts, value }) => ({ x: Date.parse(ts), y: value.toFixed() })),
  }));
  const missing = series.filter(line => line.points.length === 0).map(line => line.label);
  return (
    <Stack gap={space.sm}>
      <LineChart
        label={t('compare.growthLabel', { symbols: symbols.join(', ') })}
        series={series}
        height={HEIGHT}
        formatX={time => formatDate(new Date(time).toISOString().slice(0, 10))}
        formatValue={value => formatDecimal(value, 0)}
      />
      {missing.length > 0 && <SmallPrint>{t('compare.noHistory', { symbols: missing.join(', ') })}</SmallPrint>}
    </Stack>
  );
}

export function GrowthChart({ funds }) {
  const { t } = useTranslation('etfs');
  const isSimulated = Boolean(useKit().simulationUrl);
  const [years, setYears] = useState(SPANS[0]);
  const symbols = funds.map(fund => fund.symbol);
  const skeleton = (
    <Skeleton>
      <Bone height={HEIGHT + 20} />
    </Skeleton>
  );
  return (
    <Section title={t('compare.growth')} trailing={isSimulated && <Badge tone="gold" title={t('compare.simulated')} />}>
      <Chips
        label={t('compare.period')}
        options={SPANS.map(count => ({ value: count, label: t('compare.years', { count }) }))}
        value={years}
        onChange={setYears}
      />
      <QueryView query={useWeeklyPrices(symbols, years)} skeleton={skeleton} quiet>
        {histories => <Lines symbols={symbols} histories={histories} />}
      </QueryView>
      <SmallPrint>{t(isSimulated ? 'compare.simulatedNote' : 'compare.growthNote')}</SmallPrint>
    </Section>
  );
}
