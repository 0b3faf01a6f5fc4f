import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AdviceNotice, EmptyState, Stack } from '../../../shared';
import { useIsDesktop } from '../../../theme';
import { prefetchFunds, useFunds } from '../queries';
import { FilterBar } from './FilterBar';
import { FundList } from './FundList';
import { FundTable } from './FundTable';
import { useFilters } from './useFilters';
import { useVisibleRange, VisibleFunds } from './visibleRows';

function Funds({ choices, params }) {
  const { t } = useTranslation('etfs');
  const query = useFunds(params);
  const Results = useIsDesktop() ? FundTable : FundList;
  const isFiltered = choices.collection !== 'all';

  const visible = useVisibleRange();
  const listRef = useRef(null);
  const asked = JSON.stringify(params);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [asked]);

  const empty = (
    <EmptyState
      icon="magnify"
      title={t('browse.empty')}
      message={t(isFiltered ? 'browse.emptyFiltered' : 'browse.emptyHint')}
      action={isFiltered ? { title: t('browse.clearFilters'), onPress: () => choices.clear() } : undefined}
    />
  );
  return (
    <VisibleFunds funds={query.data?.items} range={visible.range}>
      <Results
        query={query}
        choices={choices}
        list={{ ref: listRef, empty, ...visible.listProps }}
        isNarrowed={isFiltered || Boolean(params.q)}
      />
    </VisibleFunds>
  );
}

export function Catalogue({ search = '' }) {
  const choices = useFilters();
  const params = { ...choices.filters, sort: choices.sort, q: search.trim() || undefined };
  prefetchFunds(params);
  return (
    <Stack gap={0} grow>
      <FilterBar choices={choices} params={params} />
      <Funds choices={choices} params={params} />
      <AdviceNotice />
    </Stack>
  );
}
