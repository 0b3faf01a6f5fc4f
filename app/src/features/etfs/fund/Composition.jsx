import { useTranslation } from 'react-i18next';
import { totalWeight } from '@brolga/core/catalogue/holdings';
import { dec } from '@brolga/core/money';
import { Section, Text } from '../../../shared';
import { space } from '../../../theme';
import { SmallPrint } from '../SmallPrint';
import { WeightBars } from '../WeightBars';
import { sourceText } from '../wording';

// Less than this is only the publisher's rounding.
const LEAST_REST_PCT = '0.1';

/** A fund's `top_holdings` or `top_sectors`, then the part of the fund that they leave out. */
export function Composition({ fund, field }) {
  const { t } = useTranslation('etfs');
  const parts = fund[field];
  const rest = dec(100).minus(totalWeight(parts ?? []));
  const restRows = rest.gte(LEAST_REST_PCT) ? [{ name: t(`fund.rest.${field}`), weight_pct: rest, isRest: true }] : [];
  return (
    <Section title={t(`fund.${field}`)} gap={space.md}>
      {parts ? (
        <>
          <WeightBars rows={[...parts, ...restRows]} />
          {field === 'top_holdings' && fund.has_derivative_weights && <SmallPrint>{t('fund.derivatives')}</SmallPrint>}
          <SmallPrint>{t('source.line', { source: sourceText(t, fund.sources[field]) })}</SmallPrint>
        </>
      ) : (
        <Text variant="label" tone="muted">
          {t('notAvailable')}
        </Text>
      )}
    </Section>
  );
}
