import { formatAmount, formatQty } from '@brolga/core/format';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { openPath } from '../../navigation';
import { Change, InstrumentAvatar, ListRow } from '../../shared';
import { useMask } from '../accounts/masking';
import { shown } from '../instrument/figures';
import { coinPath } from './queries';

export function CoinRow({ coin, onPress = () => openPath(coinPath(coin.account_id, coin.symbol)) }) {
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
