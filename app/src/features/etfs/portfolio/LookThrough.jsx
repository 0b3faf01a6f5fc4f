import { formatMoney, formatQty } from '@brolga/core/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns, ListSkeleton, QueryView, Section, Segmented, Sheet, Stack, Text, TextLink } from '../../../shared';
import { space, useIsDesktop } from '../../../theme';
import { useMask } from '../../accounts';
import { standInsText, usedSourceText } from '../overlapWording';
import { useLookThrough } from '../queries';
import { SmallPrint } from '../SmallPrint';
import { WeightBars } from '../WeightBars';
import { YearlyFees } from './YearlyFees';

const VIEWS = ['sectors', 'countries', 'companies'];
const RESTS = {
  sectors: ['unknown_sectors'],
  countries: ['other_countries', 'unknown_countries'],
  companies: ['other_companies', 'not_companies', 'unknown_companies'],
};

function Breakdown({ data, view }) {
  const { t } = useTranslation('etfs');
  const mask = useMask();
  const count = data.company_count - data.companies.length;
  const rests = RESTS[view]
    .filter(key => Number(data[key].value) > 0)
    .map(key => ({ ...data[key], name: t(`lookThrough.${key}`, { count, total: formatQty(count) }), isRest: true }));

  function withHint(row) {
    const value = mask(formatMoney(row.value, 'AUD'));
    return {
      ...row,
      hint: row.held_through ? t('lookThrough.through', { value, symbols: row.held_through.join(', ') }) : value,
    };
  }
  return <WeightBars rows={[...data[view], ...rests].map(withHint)} />;
}

const sourcesUsed = ({ symbol, sectors, countries, holdings, inner }) => [
  ...[holdings, sectors, countries].map(source => ({ ...source, symbol })),
  ...inner,
];

function SourcesSheet({ sources, onClose }) {
  const { t } = useTranslation('etfs');
  const line = (figures, source) =>
    t('source.of', { figures, source: source ? usedSourceText(t, source) : t('notAvailable') });
  return (
    <Sheet title={t('lookThrough.sources')} onClose={onClose}>
      {sources.map(({ symbol, sectors, countries, holdings, fee, inner }) => (
        <Stack key={symbol} gap={2}>
          <Text weight="semibold">{symbol}</Text>
          <SmallPrint variant="small">{line(t('lookThrough.sectors'), sectors)}</SmallPrint>
          <SmallPrint variant="small">{line(t('lookThrough.countries'), countries)}</SmallPrint>
          <SmallPrint variant="small">{line(t('fields.holdings_count'), holdings)}</SmallPrint>
          {inner.map(list => (
            <SmallPrint key={list.symbol} variant="small">
              {line(t('lookThrough.inside', list), list)}
            </SmallPrint>
          ))}
          <SmallPrint variant="small">{line(t('fields.expense_ratio_pct'), fee)}</SmallPrint>
        </Stack>
      ))}
    </Sheet>
  );
}

function Breakdowns({ data }) {
  const { t } = useTranslation('etfs');
  const [view, setView] = useState(VIEWS[0]);
  if (useIsDesktop()) {
    return (
      <Columns gap={space.xl}>
        {VIEWS.map(each => (
          <Stack key={each} gap={space.md}>
            <Text weight="semibold">{t(`lookThrough.${each}`)}</Text>
            <Breakdown data={data} view={each} />
          </Stack>
        ))}
      </Columns>
    );
  }
  return (
    <>
      <Segmented
        hideLabel
        label={t('lookThrough.title')}
        options={VIEWS.map(value => ({ value, label: t(`lookThrough.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <Breakdown data={data} view={view} />
    </>
  );
}

export function LookThrough({ account }) {
  const { t } = useTranslation('etfs');
  const query = useLookThrough(account);
  const [showsSources, setShowsSources] = useState(false);
  const sources = query.data?.sources ?? [];
  return (
    <Section
      title={t('lookThrough.title')}
      trailing={
        sources.length > 0 && <TextLink title={t('lookThrough.sources')} onPress={() => setShowsSources(true)} />
      }
    >
      <Text variant="small" tone="muted">
        {t('lookThrough.about')}
      </Text>
      <QueryView query={query} skeleton={<ListSkeleton rows={4} avatar={false} />} quiet>
        {data => (
          <Stack gap={space.md}>
            <YearlyFees fees={data.fees} />
            <Breakdowns data={data} />
            <SmallPrint>
              {t('lookThrough.note')}{' '}
              {data.unpriced.length > 0 && t('lookThrough.unpriced', { symbols: data.unpriced.join(', ') })}{' '}
              {standInsText(t, data.sources.flatMap(sourcesUsed))}
            </SmallPrint>
          </Stack>
        )}
      </QueryView>
      {showsSources && <SourcesSheet sources={sources} onClose={() => setShowsSources(false)} />}
    </Section>
  );
}
