import { formatDate } from '@brolga/core/calendar/dates';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { Dot, LineChart, Row, Stack, Text } from '../../../shared';
import { space, useIsDesktop, useTheme } from '../../../theme';
import { useIsMasked, useMoney } from '../../accounts';
import { Explanation, usePerformanceWords } from './figures';

const formatTime = ms => formatDate(new Date(ms).toISOString().slice(0, 10));

// Above the chart, where a finger does not cover it.
function Readout({ readings }) {
  return (
    <Row align="flex-start">
      {readings.map(({ label, color, note }) => (
        <Stack key={label} gap={2} grow style={{ maxWidth: 180 }}>
          <Row gap={5}>
            <Dot color={color} />
            <Text variant="caption" tone="muted" grow>
              {label}
            </Text>
          </Row>
          <Text variant="small" weight="semibold" numeric>
            {note}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

/** When `isBrief`, it gives figures only for a day that is picked. */
export function ValueChart({ performance: { from, points, benchmark, start_value: startValue }, isBrief }) {
  const t = usePerformanceWords();
  const { colors } = useTheme();
  const money = useMoney();
  const startsEmpty = startValue !== null && Number(startValue) === 0;
  // The empty eve of the first deposit would stretch the scale down to zero and flatten the lines.
  const drawn = startsEmpty && points.length > 2 ? points.slice(1) : points;
  const lineOf = field => drawn.map(point => ({ x: Date.parse(point.date), y: point[field] }));
  const series = [
    { label: t('chart.value'), points: lineOf('value'), color: colors.series[0], area: true },
    {
      label: t(startsEmpty ? 'netDeposits' : 'chart.startAndDeposits'),
      points: lineOf('net_deposits'),
      color: colors.series[3],
      dashed: true,
    },
    benchmark && { label: tickerOf(benchmark.symbol), points: lineOf('benchmark'), color: colors.series[1] },
  ].filter(Boolean);
  const hasGaps = series.some(line => line.points.some(({ y }) => y === null));
  return (
    <Stack gap={space.xs}>
      <LineChart
        key={from}
        label={t('chart.label')}
        series={series}
        height={useIsDesktop() && !isBrief ? 250 : 200}
        formatX={formatTime}
        formatValue={value => money(value, 'AUD')}
        hidesScale={useIsMasked()}
        Readout={isBrief ? undefined : Readout}
      />
      {hasGaps && <Explanation>{t('chart.gaps')}</Explanation>}
    </Stack>
  );
}
