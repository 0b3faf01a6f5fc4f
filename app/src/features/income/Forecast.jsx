import { formatAmount, formatAveragePrice, formatQty } from '@brolga/core/format';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { useTranslation } from 'react-i18next';
import { Badge, BigFigure, Panel, Shortened, Stack, Text, ValueRow } from '../../shared';
import { space, useTheme } from '../../theme';
import { useMask, useMoney } from '../accounts';
import { shown } from '../instrument';
import { MonthChart } from './MonthChart';

function Estimate({ forecast }) {
  const { t } = useTranslation('income', { keyPrefix: 'forecast' });
  const { colors } = useTheme();
  const mask = useMask();
  const money = useMoney();
  const rowOf = ({ symbol, qty, currency, per_unit: perUnit, gross_aud: gross }) => (
    <ValueRow
      key={symbol}
      label={tickerOf(symbol)}
      hint={t('each', { qty: mask(formatQty(qty)), amount: `${currency} ${formatAveragePrice(perUnit)}` })}
      value={mask(shown(gross, formatAmount))}
    />
  );
  return (
    <>
      <Stack gap={2}>
        <BigFigure variant="price" value={mask(shown(forecast.gross_aud, formatAmount))} unit="AUD" />
        {Number(forecast.franking_credit) > 0 && (
          <Text variant="small" tone="muted">
            {t('credits', { amount: money(forecast.franking_credit, 'AUD') })}
          </Text>
        )}
      </Stack>
      <MonthChart months={forecast.months} series={[{ field: 'gross_aud', color: colors.series[3] }]} height={110} />
      <Shortened items={forecast.holdings} first={4}>
        {holdings => holdings.map(rowOf)}
      </Shortened>
    </>
  );
}

export function Forecast({ forecast }) {
  const { t } = useTranslation('income', { keyPrefix: 'forecast' });
  const hasEstimate = forecast.holdings.length > 0;
  const unknown = forecast.without_history.map(tickerOf);
  return (
    <Panel
      role="group"
      aria-label={t('title')}
      title={t('title')}
      trailing={<Badge title={t('estimate')} tone="gold" />}
      gap={space.md}
    >
      {hasEstimate && <Estimate forecast={forecast} />}
      <Text variant="small" tone="muted">
        {t(hasEstimate ? 'about' : 'none')}{' '}
        {hasEstimate && unknown.length > 0 && t('without', { symbols: unknown.join(', ') })}
      </Text>
    </Panel>
  );
}
