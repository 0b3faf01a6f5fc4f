import { formatAmount, formatAveragePrice, formatPercent, formatQty } from '@brolga/core/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { BigFigure, Bleed, Change, Table, TextLink } from '../../shared';
import { useIsDesktop } from '../../theme';
import { useIsMasked, useLivePosition, useMask } from '../accounts';
import { InstrumentCell, InstrumentRow, QuoteText, shown } from '../instrument';

const SHOWN_AT_FIRST = 30;

function MarketValue({ position }) {
  const mask = useMask();
  return (
    <BigFigure
      variant="body"
      value={mask(shown(useLivePosition(position).market_value, formatAmount))}
      unit={position.currency}
    />
  );
}

function Unrealised({ position }) {
  const live = useLivePosition(position);
  return <Change amount={useIsMasked() ? null : live.unrealised_pl} percent={live.unrealised_pl_pct} align="right" />;
}

const columnsFor = (t, mask) =>
  [
    { key: 'name', flex: 2.4, align: 'left', render: row => <InstrumentCell instrument={row} /> },
    { key: 'qty', render: row => mask(formatQty(row.qty)) },
    { key: 'averageCost', render: row => formatAveragePrice(row.avg_cost) },
    { key: 'last', render: row => <QuoteText symbol={row.symbol} field="last" /> },
    { key: 'value', flex: 1.2, render: row => <MarketValue position={row} /> },
    { key: 'unrealised', flex: 1.4, render: row => <Unrealised position={row} /> },
    { key: 'weight', flex: 0.7, render: row => shown(row.weight_pct, formatPercent) },
  ].map(column => ({ align: 'right', ...column, title: t(`columns.${column.key}`) }));

/** Positions with their live value, unrealised profit and weight, for a padded page. */
export function PositionList({ label, positions, asRows }) {
  const { t } = useTranslation('portfolio');
  const isDesktop = useIsDesktop();
  const mask = useMask();
  const [showsAll, setShowsAll] = useState(false);
  const rows = showsAll ? positions : positions.slice(0, SHOWN_AT_FIRST);
  return (
    <Bleed>
      {isDesktop && !asRows ? (
        <Table
          label={label}
          columns={columnsFor(t, mask)}
          rows={rows}
          onRowPress={row => openPath(pathTo.instrument(row.symbol))}
        />
      ) : (
        rows.map(row => (
          <InstrumentRow
            key={row.symbol}
            instrument={row}
            subtitle={t('holding', { qty: mask(formatQty(row.qty)), weight: shown(row.weight_pct, formatPercent) })}
            clip={false}
            value={<MarketValue position={row} />}
            valueHint={<Unrealised position={row} />}
          />
        ))
      )}
      {rows.length < positions.length && (
        <TextLink
          title={t('showAll', { total: positions.length })}
          onPress={() => setShowsAll(true)}
          style={{ alignSelf: 'center' }}
        />
      )}
    </Bleed>
  );
}
