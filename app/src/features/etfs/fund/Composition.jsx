import { useTranslation } from 'react-i18next';
import { totalWeight } from '@brolga/core/catalogue/holdings';
import { dec } from '@brolga/core/money';
import { AllocationBar, Section } from '../../../shared';
import { space } from '../../../theme';
import { SmallPrint } from '../SmallPrint';
import { WeightBars } from '../WeightBars';
import { shareText } from '../wording';
import { Cited } from './citations';

// Less than this is only the publisher's rounding.
const LEAST_REST_PCT = '0.5';
const COUNTRIES_SHOWN = 6;

function Breakdown({ field, citations, children }) {
  const { t } = useTranslation('etfs');
  const title = (
    <Cited field={field} citations={citations} variant="heading" numeric={false}>
      {t(`page.${field}`)}
    </Cited>
  );
  return (
    <Section title={title} trailing={citations.ageOf(field)} gap={space.md}>
      {children}
    </Section>
  );
}

/** A fund's `top_holdings` or `top_sectors`, then the part of the fund that they leave out. */
export function Composition({ fund, field, citations }) {
  const { t } = useTranslation('etfs');
  const rest = dec(100).minus(totalWeight(fund[field]));
  const restRows = rest.gte(LEAST_REST_PCT) ? [{ name: t(`page.rest.${field}`), weight_pct: rest, isRest: true }] : [];
  const { stand_in } = fund.sources[field];
  return (
    <Breakdown field={field} citations={citations}>
      {stand_in && <SmallPrint>{t('overlap.standsInFor', { stand_in, symbol: fund.symbol })}</SmallPrint>}
      <WeightBars rows={[...fund[field], ...restRows]} />
      {field === 'top_holdings' && fund.has_derivative_weights && <SmallPrint>{t('page.derivatives')}</SmallPrint>}
    </Breakdown>
  );
}

export function Countries({ fund, citations }) {
  const parts = fund.countries
    .slice(0, COUNTRIES_SHOWN)
    .map(({ name, weight_pct }) => ({ label: name, value: weight_pct, note: shareText(weight_pct) }));
  return (
    <Breakdown field="countries" citations={citations}>
      <AllocationBar parts={parts} total={100} />
    </Breakdown>
  );
}
