import { MAX_COMPARED } from '@brolga/core/catalogue/filters';
import { formatQty } from '@brolga/core/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { openPath, pathTo } from '../../../navigation';
import { Badge, Button, IconButton, Row, Stack, Table, Text } from '../../../shared';
import { makeStyles, space } from '../../../theme';
import { InstrumentCell, ListingBadge, LivePrice } from '../../instrument';
import { PickedFunds } from '../compare/PickedFunds';
import { fieldText, fieldTone } from '../wording';
import { FundName } from './FundName';
import { toggled } from './useFilters';
import { WhileVisible } from './visibleRows';

const ROOMY_WIDTH = 1280;
const FIGURES = [
  'expense_ratio_pct',
  'net_assets',
  'yield_pct',
  'return_1y_pct',
  'return_3y_pct',
  'return_5y_pct',
  'holdings_count',
];
// Shown only with room, and if one of the first rows has them, so that columns stay put while the list scrolls.
const OPTIONAL = ['return_3y_pct', 'return_5y_pct'];
const FIRST_ROWS = 20;

function FundCell({ fund }) {
  const { t } = useTranslation('etfs');
  const badges = (
    <>
      <ListingBadge instrument={fund} />
      {fund.leveraged && <Badge tone="loss" title={fieldText(t, fund, 'gearing')} />}
    </>
  );
  return <InstrumentCell instrument={fund} badge={badges} subtitle={<FundName fund={fund} />} />;
}

export function FundTable({ query, choices, list }) {
  const { t } = useTranslation('etfs');
  const styles = useStyles();
  const hasRoom = useWindowDimensions().width >= ROOMY_WIDTH;
  const [picked, setPicked] = useState([]);
  const count = query.data?.total;

  const isWorthAColumn = field =>
    !OPTIONAL.includes(field) ||
    choices.sort?.endsWith(field) ||
    (hasRoom && query.data?.items.slice(0, FIRST_ROWS).some(fund => fund[field] !== null));
  const figureColumn = field => ({
    key: field,
    title: t(`columns.${field}`),
    width: field === 'net_assets' ? 96 : 82,
    align: 'right',
    sortable: true,
    descendingFirst: field !== 'expense_ratio_pct',
    render: fund => (
      <Text variant={fund[field] === null ? 'caption' : 'label'} tone={fieldTone(fund, field)} numeric>
        {fieldText(t, fund, field)}
      </Text>
    ),
  });
  const pickBox = ({ symbol }) => (
    <IconButton
      role="checkbox"
      aria-checked={picked.includes(symbol)}
      label={t('compare.pick', { symbol })}
      icon={picked.includes(symbol) ? 'checkbox-marked' : 'checkbox-blank-outline'}
      tone={picked.includes(symbol) ? 'text' : 'muted'}
      disabled={picked.length === MAX_COMPARED && !picked.includes(symbol)}
      onPress={() => setPicked(toggled(picked, symbol))}
    />
  );
  const columns = [
    { key: 'symbol', title: t('columns.fund'), sortable: true, render: fund => <FundCell fund={fund} /> },
    {
      key: 'price',
      title: t('browse.priceToday'),
      width: 100,
      align: 'right',
      render: fund => (
        <WhileVisible symbol={fund.symbol}>
          <LivePrice instrument={fund} compact />
        </WhileVisible>
      ),
    },
    ...FIGURES.filter(isWorthAColumn).map(figureColumn),
    { key: 'compare', title: t('compare.action'), width: 56, align: 'right', action: true, render: pickBox },
  ];

  return (
    <Stack grow gap={0} style={styles.footFirst}>
      <Row padded gap={space.sm} style={styles.foot}>
        <Text variant="label" weight="semibold" role="status">
          {count !== undefined && t('browse.count', { count, total: formatQty(count) })}
        </Text>
        <Badge tone="gold" title={t('zeroBrokerage')} />
        <Text variant="small" tone="muted" numberOfLines={2} grow>
          {t('browse.tableNote')}
        </Text>
        <PickedFunds symbols={picked} onChange={setPicked} />
        {picked.length > 0 && (
          <Button
            size="small"
            title={t('compare.some', { count: picked.length })}
            onPress={() => openPath(pathTo.compare({ symbols: picked.join(',') }))}
          />
        )}
      </Row>
      <Table
        label={t('title')}
        columns={columns}
        query={query}
        sort={choices.sort}
        onSort={choices.setSort}
        onRowPress={fund => openPath(pathTo.instrument(fund.symbol))}
        {...list}
      />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // The foot is drawn last but comes first, since Tab would never reach a button that follows an endless list.
  footFirst: { flexDirection: 'column-reverse' },
  foot: { minHeight: 48, borderTopWidth: 1, borderColor: colors.divider },
}));
