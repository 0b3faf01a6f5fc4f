import { formatAmount, formatAveragePrice, formatQty } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { Bleed, Change, Section, Table } from '../../shared';
import { useIsDesktop } from '../../theme';
import { useMask } from '../accounts';
import { InstrumentCell, shown, shownCost } from '../instrument';
import { CoinRow, openCoin } from './CoinRow';

const columnsFor = (t, mask) =>
  [
    {
      key: 'coin',
      flex: 2.2,
      align: 'left',
      render: coin => (
        <InstrumentCell instrument={coin} clip={false} subtitle={`${mask(formatQty(coin.qty))} ${coin.name}`} />
      ),
    },
    { key: 'average', flex: 1.1, render: coin => shownCost(coin.avg_cost, formatAveragePrice) },
    { key: 'last', render: coin => shown(coin.last) },
    { key: 'value', strong: true, render: coin => mask(shown(coin.market_value, formatAmount)) },
    { key: 'return', flex: 0.8, render: coin => <Change percent={coin.unrealised_pl_pct} variant="label" /> },
  ].map(column => ({ align: 'right', ...column, title: t(`columns.${column.key}`) }));

export function Holdings({ coins }) {
  const { t } = useTranslation('crypto');
  const isDesktop = useIsDesktop();
  const mask = useMask();
  return (
    <Section title={t('holdings')} trailing={t(isDesktop ? 'inUsd' : 'holdingsColumns')} gap={0}>
      <Bleed>
        {isDesktop ? (
          <Table label={t('holdings')} columns={columnsFor(t, mask)} rows={coins} onRowPress={openCoin} />
        ) : (
          coins.map(coin => <CoinRow key={coin.symbol} coin={coin} />)
        )}
      </Bleed>
    </Section>
  );
}
