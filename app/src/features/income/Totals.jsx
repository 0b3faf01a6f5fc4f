import { formatAmount } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { Stat, StatRow } from '../../shared';
import { useMask } from '../accounts';

/** AUD amounts side by side, each under the label that its prop names. */
export function Totals(amounts) {
  const { t } = useTranslation('income', { keyPrefix: 'totals' });
  const mask = useMask();
  return (
    <StatRow>
      {Object.entries(amounts).map(([name, amount]) => (
        <Stat key={name} label={t(name)} value={mask(formatAmount(amount))} />
      ))}
    </StatRow>
  );
}
