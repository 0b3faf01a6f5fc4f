import { formatDate } from '@brolga/core/calendar/dates';
import { GROWTH_YEARS } from '@brolga/core/catalogue/growth';
import { formatMoney } from '@brolga/core/format';
import { daysBetween } from '@brolga/core/performance/rates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, QueryView, Section, Stack, Stat, StatRow, Text } from '../../../shared';
import { space } from '../../../theme';
import { Gain } from '../Allocation';
import { GrowthLines, GrowthSkeleton } from '../Growth';
import { usePastGrowth } from '../queries';

const NEARLY_A_YEAR_DAYS = 355;

function Outcome({ past: { growth, currency, missing_income: missingIncome }, years }) {
  const { t } = useTranslation('plans', { keyPrefix: 'past' });
  const money = figure => formatMoney(growth[figure], currency);
  const notes = [
    t('span', { count: growth.payments, from: formatDate(growth.from), to: formatDate(growth.to) }),
    daysBetween(growth.from, growth.to) < years * NEARLY_A_YEAR_DAYS && t('shorter'),
    t('counts'),
    missingIncome.length > 0 && t('missingIncome', { symbols: missingIncome.join(', ') }),
  ];
  return (
    <Stack gap={space.md}>
      <StatRow>
        <Stat label={t('paidIn')} value={money('money_in')} />
        <Stat label={t('value')} value={money('value')} />
        <Stat label={t('fees')} value={money('fees')} />
      </StatRow>
      <GrowthLines label={t('chart')} points={growth.points} currency={currency} />
      <Text variant="small" weight="semibold">
        {t('warning')}
      </Text>
      <Text variant="caption" tone="muted">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </Stack>
  );
}

/** What the payments of a plan with these `terms` would have grown to. */
export function PastGrowth({ account, terms: { legs, amount, currency, frequency } }) {
  const { t } = useTranslation('plans', { keyPrefix: 'past' });
  const [years, setYears] = useState(GROWTH_YEARS.at(-1));
  const query = usePastGrowth(account, { legs, amount, currency, frequency, years });
  const periods = GROWTH_YEARS.map(count => ({ value: count, label: t('years', { count }) }));
  return (
    <Section title={t('title')} trailing={query.data?.growth && <Gain source={query.data.growth} />}>
      <Chips label={t('period')} options={periods} value={years} onChange={setYears} />
      <QueryView query={query} skeleton={<GrowthSkeleton />} quiet>
        {past =>
          past.growth ? (
            <Outcome past={past} years={years} />
          ) : (
            <Text variant="small" tone="muted">
              {t(past.without_prices.length > 0 ? 'noPrices' : 'tooShort', { symbols: past.without_prices.join(', ') })}
            </Text>
          )
        }
      </QueryView>
    </Section>
  );
}
