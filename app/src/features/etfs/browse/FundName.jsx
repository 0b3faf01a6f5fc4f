import { useTranslation } from 'react-i18next';
import { formatPercent } from '@brolga/core/format';
import { Text } from '../../../shared';

/** A fund's name and, if a search found it by something that it holds, what that is. */
export function FundName({ fund: { name, matched_holding: holding } }) {
  const { t } = useTranslation('etfs');
  return (
    <>
      <Text variant="small" tone="muted" numberOfLines={holding ? 1 : 2}>
        {name}
      </Text>
      {holding && (
        <Text variant="caption" weight="medium" tone="gold" numberOfLines={1}>
          {t('browse.holds', { name: holding.name, share: formatPercent(holding.weight_pct) })}
        </Text>
      )}
    </>
  );
}
