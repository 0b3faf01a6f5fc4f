import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AdviceNotice, EmptyState, Stack } from '../../../shared';
import { useIsDesktop } from '../../../theme';
import { useFunds } from '../queries';
import { FilterBar } from './FilterBar';
import { FundList } from './FundList';
import { FundTable } from './FundTable';
import { useFilters } from './useFilters';
import { useVisibleSymbols, VisibleSymbols } from './visibleRows';

export function Catalogue({ search = '' }) {
  const { t } = useTranslation('etfs');
  const choices = useFilters();
  const params = { ...choices.filters, sort: choices.sort, q: search.trim() || undefined };
  const query = useFunds(params);
  const Results = useIsDesktop() ? FundTable : FundList;
  const isFiltered = choices.collection !== 'all';

  const visible = useVisibleSymbols(query.data?.items);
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
    <Stack gap={0} grow>
      <FilterBar choices={choices} query={query} isSearching={Boolean(params.q)} />
      <VisibleSymbols value={visible.symbols}>
        <Results
          query={query}
          choices={choices}
          list={{ ref: listRef, empty, ...visible.listProps }}
          isNarrowed={isFiltered || Boolean(params.q)}
        />
      </VisibleSymbols>
      <AdviceNotice />
    </Stack>
  );
}
