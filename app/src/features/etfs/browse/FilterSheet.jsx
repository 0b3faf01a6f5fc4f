import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FACETS, NOT_KNOWN } from '@brolga/core/catalogue/filters';
import { formatQty } from '@brolga/core/format';
import { Button, Chip, ListSkeleton, QueryView, Row, SearchField, Sheet, Stack, Text } from '../../../shared';
import { space } from '../../../theme';
import { useFundCounts } from '../queries';
import { SmallPrint } from '../SmallPrint';
import { choiceLabel } from './choiceLabel';

const ISSUERS_SHOWN = 12;

/** There are hundreds of issuers, so this keeps the chosen ones and the largest that match. */
function shortlist(options, chosen, search) {
  const largest = options
    .filter(({ value }) => value !== NOT_KNOWN && value.toLowerCase().includes(search.trim().toLowerCase()))
    .sort((a, b) => b.count - a.count)
    .slice(0, ISSUERS_SHOWN);
  return [...new Set([...largest, ...options.filter(({ value }) => chosen.includes(value))])];
}

function Facet({ facet, options, choices, isAlone }) {
  const { t } = useTranslation('etfs');
  const [search, setSearch] = useState('');
  const chosen = choices.chosen(facet);
  const isOpenEnded = !FACETS[facet].values;
  const shown = isOpenEnded ? shortlist(options, chosen, search) : options;
  return (
    <Stack role="group" aria-label={t(`facets.${facet}`)} gap={space.xs}>
      {!isAlone && (
        <Text weight="semibold" heading>
          {t(`facets.${facet}`)}
        </Text>
      )}
      <Text variant="small" tone="muted">
        {t(`facetHints.${facet}`)}
      </Text>
      {isOpenEnded && <SearchField value={search} onChange={setSearch} placeholder={t('browse.findIssuer')} />}
      <Row wrap gap={0} style={{ columnGap: space.sm }}>
        {shown.map(({ value, count }) => (
          <Chip
            key={value}
            outlined
            role="checkbox"
            title={t('browse.counted', { label: choiceLabel(t, facet, value), total: formatQty(count) })}
            selected={chosen.includes(value)}
            onPress={() => choices.toggle(facet, value)}
          />
        ))}
        {shown.length === 0 && <SmallPrint>{t('browse.empty')}</SmallPrint>}
      </Row>
    </Stack>
  );
}

export function FilterSheet({ facets, choices, params, onClose }) {
  const { t } = useTranslation('etfs');
  const query = useFundCounts(params);
  const only = facets.length === 1 ? facets[0] : undefined;
  const count = query.data?.total;
  const footer = (
    <Row gap={space.md}>
      <Button title={t('browse.clear')} variant="secondary" onPress={() => choices.clear(only)} />
      <Button
        title={count === undefined ? t('browse.done') : t('browse.show', { count, total: formatQty(count) })}
        grow
        onPress={onClose}
      />
    </Row>
  );
  return (
    <Sheet
      tall={!only}
      title={only ? t(`facets.${only}`) : t('browse.filters', { count: 0 })}
      footer={footer}
      onClose={onClose}
    >
      <QueryView query={query} skeleton={<ListSkeleton rows={2} avatar={false} padded={false} />}>
        {data => (
          <Stack gap={space.lg}>
            {facets.map(facet => (
              <Facet key={facet} facet={facet} options={data.facets[facet]} choices={choices} isAlone={Boolean(only)} />
            ))}
          </Stack>
        )}
      </QueryView>
    </Sheet>
  );
}
