import { formatAmount, formatAveragePrice, formatPercent, formatPrice, formatQty } from '@brolga/core/format';
import { dayChangePercent, positionInAud } from '@brolga/core/valuation';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { BigFigure, Bleed, Change, Shortened, Stack, Table, Text } from '../../shared';
import { useIsDesktop } from '../../theme';
import { useIsMasked, useLivePosition, useMask } from '../accounts';
import { InstrumentCell, InstrumentRow, shown, shownCost } from '../instrument';

export const SHOWN_AT_FIRST = 30;

const open = position => openPath(pathTo.holding(position.symbol));

const useFigures = ({ position, audRate }) => positionInAud(useLivePosition(position), audRate);

function Last(props) {
  const { last, currency } = useFigures(props);
  return (
    <Text variant="label" numeric>
      {shown(last, currency === props.position.currency ? formatPrice : formatAveragePrice)}
    </Text>
  );
}

function MarketValue(props) {
  const mask = useMask();
  const { market_value: value, currency } = useFigures(props);
  return <BigFigure variant="body" value={mask(shown(value, formatAmount))} unit={currency} />;
}

function Today(props) {
  const live = useFigures(props);
  const amount = useIsMasked() ? null : live.day_change;
  return <Change amount={amount} percent={dayChangePercent(live.day_change, live.market_value)} align="right" />;
}

function Unrealised(props) {
  const { t } = useTranslation('portfolio');
  const live = useFigures(props);
  const isMasked = useIsMasked();
  if (live.cost === null) {
    return (
      <Text variant="small" tone="muted" align="right">
        {t('costUnknown')}
      </Text>
    );
  }
  return <Change amount={isMasked ? null : live.unrealised_pl} percent={live.unrealised_pl_pct} align="right" />;
}

const columnsFor = (t, mask, audRate) =>
  [
    {
      key: 'name',
      flex: 2.2,
      align: 'left',
      descendingFirst: false,
      render: row => <InstrumentCell instrument={row} />,
    },
    { key: 'qty', render: row => mask(formatQty(row.qty)) },
    { key: 'avg_cost', render: row => shownCost(positionInAud(row, audRate).avg_cost, formatAveragePrice) },
    { key: 'last', render: row => <Last position={row} audRate={audRate} /> },
    { key: 'market_value', flex: 1.3, render: row => <MarketValue position={row} audRate={audRate} /> },
    { key: 'day_change', flex: 1.4, render: row => <Today position={row} audRate={audRate} /> },
    { key: 'unrealised_pl', flex: 1.5, render: row => <Unrealised position={row} audRate={audRate} /> },
    { key: 'weight_pct', flex: 0.7, render: row => shown(row.weight_pct, formatPercent) },
  ].map(column => ({
    align: 'right',
    descendingFirst: true,
    ...column,
    title: t(`columns.${column.key}`),
  }));

function PositionRow({ showsToday, ...figures }) {
  const { t } = useTranslation('portfolio');
  const mask = useMask();
  const { position } = figures;
  return (
    <InstrumentRow
      instrument={position}
      onPress={open}
      subtitle={t('holding', { qty: mask(formatQty(position.qty)), weight: shown(position.weight_pct, formatPercent) })}
      clip={false}
      value={<MarketValue {...figures} />}
      valueHint={
        <Stack gap={1} align="flex-end">
          <Unrealised {...figures} />
          {showsToday && (
            <Text variant="small" tone="muted" align="right">
              <Today {...figures} /> {t('accounts:today')}
            </Text>
          )}
        </Stack>
      }
    />
  );
}

/**
 * Positions with their live value, profit and weight, for a padded page. With `audRate` every figure is converted at
 * it, and with `onSort` the table's headings sort.
 */
export function PositionList({ label, positions, asRows, audRate, sort, onSort }) {
  const { t } = useTranslation('portfolio');
  const isDesktop = useIsDesktop();
  const mask = useMask();
  return (
    <Shortened items={positions} first={SHOWN_AT_FIRST}>
      {rows => (
        <Bleed>
          {isDesktop && !asRows ? (
            <Table
              label={label}
              columns={columnsFor(t, mask, audRate).map(column => ({ ...column, sortable: Boolean(onSort) }))}
              rows={rows}
              sort={sort}
              onSort={onSort}
              onRowPress={open}
            />
          ) : (
            rows.map(row => <PositionRow key={row.symbol} position={row} audRate={audRate} showsToday={!asRows} />)
          )}
        </Bleed>
      )}
    </Shortened>
  );
}
