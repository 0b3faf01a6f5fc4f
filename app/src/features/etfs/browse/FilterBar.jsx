import { COLLECTIONS, FACETS, SORTS } from '@brolga/core/catalogue/filters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { openPath, pathTo } from '../../../navigation';
import { Chip, Chips, OptionSheet, Row } from '../../../shared';
import { space, useIsDesktop } from '../../../theme';
import { choiceLabel } from './choiceLabel';
import { FilterSheet } from './FilterSheet';

const EVERY_FACET = Object.keys(FACETS);
const UNSORTED = 'none';

function FacetChip({ facet, choices, ...chip }) {
  const { t } = useTranslation('etfs');
  const [first, ...others] = choices.chosen(facet);
  const name = t(`facets.${facet}`);
  const value = first && choiceLabel(t, facet, first);
  const title = first
    ? t(others.length > 0 ? 'browse.chosenMore' : 'browse.chosen', { name, value, more: others.length })
    : name;
  const removes = !chip.onPress && {
    trailingIcon: 'close',
    label: t('browse.remove', { title }),
    onPress: () => choices.clear(facet),
  };
  return <Chip outlined title={title} selected={Boolean(first)} trailingIcon="menu-down" {...chip} {...removes} />;
}

function SortChip({ choices: { sort, setSort }, isSearching }) {
  const { t } = useTranslation('etfs');
  const [isOpen, setOpen] = useState(false);
  const options = [
    { value: UNSORTED, label: t(isSearching ? 'sorts.match' : 'sorts.none') },
    ...SORTS.filter(value => !['-symbol', '-name'].includes(value)).map(value => ({
      value,
      label: t(`sorts.${value}`),
    })),
  ];
  return (
    <>
      <Chip
        outlined
        icon="sort"
        title={sort ? t(`sorts.${sort}`) : t('browse.sort')}
        selected={Boolean(sort)}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('browse.sortBy')}
        options={options}
        value={sort ?? UNSORTED}
        onChange={value => setSort(value === UNSORTED ? undefined : value)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

export function FilterBar({ choices, params }) {
  const { t } = useTranslation('etfs');
  const isDesktop = useIsDesktop();
  const [openFacets, setOpenFacets] = useState(null);
  const inUse = Object.keys(choices.filters);
  const collections = ['all', ...Object.keys(COLLECTIONS)].map(value => ({ value, label: t(`collections.${value}`) }));

  return (
    <View>
      <Chips
        padded
        label={t('browse.collections')}
        options={collections}
        value={choices.collection}
        onChange={choices.openCollection}
        wrap={isDesktop}
      />
      {isDesktop ? (
        <Row padded wrap gap={0} style={{ columnGap: space.sm }}>
          {EVERY_FACET.map(facet => (
            <FacetChip key={facet} facet={facet} choices={choices} onPress={() => setOpenFacets([facet])} />
          ))}
          {inUse.includes('topic') && <FacetChip facet="topic" choices={choices} />}
          {inUse.length > 0 && <Chip title={t('browse.clearFilters')} onPress={() => choices.clear()} />}
        </Row>
      ) : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          <Row padded gap={space.sm}>
            <Chip
              outlined
              icon="tune-variant"
              title={t('browse.filters', { count: inUse.length })}
              selected={inUse.length > 0}
              onPress={() => setOpenFacets(EVERY_FACET)}
            />
            <SortChip choices={choices} isSearching={Boolean(params.q)} />
            {inUse.map(facet => (
              <FacetChip key={facet} facet={facet} choices={choices} />
            ))}
            <Chip
              outlined
              icon="compare-horizontal"
              title={t('compare.action')}
              onPress={() => openPath(pathTo.compare())}
            />
          </Row>
        </ScrollView>
      )}
      {openFacets && (
        <FilterSheet facets={openFacets} choices={choices} params={params} onClose={() => setOpenFacets(null)} />
      )}
    </View>
  );
}
