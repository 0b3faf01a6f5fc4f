import { MAX_COMPARED } from '@brolga/core/catalogue/filters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdviceNotice, Chip, Columns, EmptyState, Icon, QueryView, Row, Screen, Section, Stack } from '../../../shared';
import { space } from '../../../theme';
import { InstrumentPicker } from '../../instrument';
import { SimilarRows } from '../fund/SimilarFunds';
import { useComparison, useFund } from '../queries';
import { withUsDomicile } from '../withUsDomicile';
import { Countries } from './Countries';
import { FeeComparison } from './FeeComparison';
import { FigureGrid } from './FigureGrid';
import { GrowthChart } from './GrowthChart';
import { Overlaps } from './Overlaps';
import { Paperwork } from './Paperwork';
import { PickedFunds } from './PickedFunds';

function Suggestions({ symbol, onPick }) {
  const { t } = useTranslation('etfs');
  const similar = useFund(symbol).data?.similar ?? [];
  if (similar.length === 0) return null;
  return (
    <Section title={t('compare.addSimilar')}>
      <SimilarRows funds={similar} onPress={onPick} trailing={<Icon name="plus-circle-outline" />} />
    </Section>
  );
}

function Comparison({ symbols }) {
  return (
    <QueryView query={useComparison(symbols)}>
      {({ funds, countries, overlaps }) => (
        <Stack gap={space.xl}>
          <FigureGrid funds={funds.map(withUsDomicile)} />
          <Columns gap={space.xl}>
            <GrowthChart funds={funds} />
            <FeeComparison funds={funds} />
          </Columns>
          {overlaps.length > 0 && <Overlaps overlaps={overlaps} />}
          <Columns gap={space.xl}>
            <Countries countries={countries} />
            <Paperwork funds={funds.map(withUsDomicile)} />
          </Columns>
          <AdviceNotice />
        </Stack>
      )}
    </QueryView>
  );
}

export function CompareScreen({ navigation, route }) {
  const { t } = useTranslation('etfs');
  const [isPicking, setPicking] = useState(false);
  const given = String(route.params?.symbols ?? '')
    .toUpperCase()
    .split(',');
  const symbols = [...new Set(given.filter(Boolean))].slice(0, MAX_COMPARED);
  const show = list => navigation.setParams({ symbols: list.join(',') || undefined });
  const add = ({ symbol }) => show([...symbols, symbol]);
  const adding = { title: t('compare.add'), onPress: () => setPicking(true) };

  const header = symbols.length > 0 && (
    <Row padded wrap gap={0} style={{ columnGap: space.sm }}>
      <PickedFunds symbols={symbols} onChange={show} />
      {symbols.length < MAX_COMPARED && <Chip outlined icon="plus" {...adding} />}
    </Row>
  );
  return (
    <Screen title={t('compare.title')} width="wide" header={header}>
      {symbols.length === 0 && (
        <EmptyState
          icon="compare-horizontal"
          title={t('compare.empty')}
          message={t('compare.emptyHint')}
          action={adding}
        />
      )}
      {symbols.length === 1 && <Suggestions symbol={symbols[0]} onPick={add} />}
      {symbols.length > 0 && <Comparison symbols={symbols} />}
      <InstrumentPicker
        visible={isPicking}
        title={t('compare.add')}
        classes={['etf']}
        exclude={symbols}
        onPick={add}
        onClose={() => setPicking(false)}
      />
    </Screen>
  );
}
