import { formatAmount, formatMoney } from '@brolga/core/format';
import { convert, sum, toCents } from '@brolga/core/money';
import { PAPER_BALANCE } from '@brolga/core/paper';
import { useTranslation } from 'react-i18next';
import { BigFigure, Change, Panel, Stack, Stat, StatRow, Text } from '../../shared';
import { space } from '../../theme';
import { useFxRate, useIsMasked, useMask, useValuation } from '../accounts';

/** The paper account in US dollars, the currency that it starts in. */
export function PaperBalance({ account }) {
  const { t } = useTranslation('paper');
  const mask = useMask();
  const isMasked = useIsMasked();
  const { cash, positions } = useValuation(account);
  const fxRate = useFxRate() ?? account.fx_rate ?? 0;
  const inUsd = (rows, field) => toCents(sum(rows.map(row => convert(row[field] ?? 0, row.currency, 'USD', fxRate))));
  const parts = {
    cash: inUsd(cash, 'available'),
    held: inUsd(cash, 'held'),
    invested: inUsd(positions, 'market_value'),
  };
  const total = sum(Object.values(parts));
  const gain = total.minus(PAPER_BALANCE.USD);
  return (
    <Panel gradient gap={space.md}>
      <Stack gap={2}>
        <Text tone="muted">{t('value')}</Text>
        <BigFigure value={mask(formatAmount(total))} unit="USD" />
        <Text variant="label" tone="muted">
          <Change variant="label" amount={isMasked ? null : gain} percent={gain.times(100).div(PAPER_BALANCE.USD)} />{' '}
          {t('sinceStart')}
        </Text>
      </Stack>
      <StatRow>
        {Object.entries(parts).map(([name, amount]) => (
          <Stat key={name} variant="label" label={t(name)} value={mask(formatMoney(amount, 'USD'))} />
        ))}
      </StatRow>
    </Panel>
  );
}
