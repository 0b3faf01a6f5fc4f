import { formatAmount } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { BigFigure, Change, Stack, Text } from '../../shared';
import { useIsMasked, useMask } from './masking';

/** An account's value in AUD above today's change, from `useValuation`. */
export function AccountTotal({ valuation }) {
  const { t } = useTranslation('accounts');
  const mask = useMask();
  const isMasked = useIsMasked();
  return (
    <Stack gap={2} grow>
      <Stack role="group" aria-label={t('totalValue')}>
        <BigFigure value={mask(formatAmount(valuation.total_value))} unit="AUD" />
      </Stack>
      <Text variant="label" tone="muted">
        <Change variant="label" amount={isMasked ? null : valuation.day_change} percent={valuation.day_change_pct} />{' '}
        {t('today')}
      </Text>
      {valuation.is_partial && (
        <Text variant="small" tone="gold">
          {t('partial')}
        </Text>
      )}
    </Stack>
  );
}
