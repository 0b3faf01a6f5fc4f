import { useTranslation } from 'react-i18next';
import { EXAMPLE_YEARS, feesOver } from '@brolga/core/catalogue/fundFees';
import { formatMoney } from '@brolga/core/format';
import { AllocationBar, Section, seriesColor, Stack, ValueRow } from '../../../shared';
import { space, useTheme } from '../../../theme';
import { SmallPrint } from '../SmallPrint';

export function FeeComparison({ funds }) {
  const { t } = useTranslation('etfs');
  const { colors } = useTheme();
  const fees = funds.map(fund => fund.expense_ratio_pct && feesOver(EXAMPLE_YEARS, fund.expense_ratio_pct).toFixed());
  const dearest = Math.max(...fees.map(Number));
  return (
    <Section title={t('compare.fees')} gap={space.md}>
      {funds.map(({ symbol, currency }, index) => (
        <Stack key={symbol} gap={space.xs}>
          <ValueRow
            label={symbol}
            value={fees[index] ? formatMoney(fees[index], currency) : t('notAvailable')}
            tone={fees[index] ? 'text' : 'muted'}
          />
          <AllocationBar
            legend={false}
            total={dearest}
            parts={[{ value: fees[index] ?? 0, color: seriesColor(colors, index) }]}
          />
        </Stack>
      ))}
      <SmallPrint>{t('compare.feesNote')}</SmallPrint>
    </Section>
  );
}
