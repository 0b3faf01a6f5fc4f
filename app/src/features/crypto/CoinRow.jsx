import { formatAmount, formatQty } from '@brolga/core/format';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { openPath, pathTo } from '../../navigation';
import { Change, InstrumentAvatar, ListRow } from '../../shared';
import { useMask } from '../accounts';
import { shown } from '../instrument';

export const openCoin = coin => openPath(pathTo.holding(coin.symbol, { account: coin.account_id }));

export function CoinRow({ coin, onPress = () => openCoin(coin) }) {
  const mask = useMask();
  return (
    <ListRow
      leading={<InstrumentAvatar symbol={coin.symbol} />}
      title={tickerOf(coin.symbol)}
      subtitle={`${mask(formatQty(coin.qty))} ${coin.name}`}
      value={mask(shown(coin.market_value, formatAmount))}
      valueHint={<Change percent={coin.unrealised_pl_pct} />}
      onPress={onPress}
    />
  );
}
