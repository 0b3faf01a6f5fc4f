import { dec, min } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { itemsOf, ListRow, Stack } from '../../shared';
import { can, useAccountOf, usePositions } from '../accounts';
import { STOP_ICON, StopRow } from './parts';
import { useArmedStops } from './queries';

/** Offers a stop for a holding's free units, or for at `most` that many. */
function NewStopLink({ account, symbol, most }) {
  const { t } = useTranslation('stops');
  const position = usePositions(account.id).data?.items.find(held => held.symbol === symbol);
  const free = dec(position?.qty ?? 0).minus(position?.held_qty ?? 0);
  if (free.lte(0) || !can(account, 'trade')) return null;
  return (
    <ListRow
      padded={false}
      chevron
      icon={STOP_ICON}
      title={t('form.new')}
      subtitle={t('links.newHint')}
      onPress={() => openPath(pathTo.newStop(symbol, { qty: most && min(most, free).toFixed() }))}
    />
  );
}

export function HoldingStops({ account, instrument: { symbol } }) {
  return (
    <Stack gap={0}>
      {itemsOf(useArmedStops(account.id, symbol).data).map(stop => (
        <StopRow key={stop.id} stop={stop} padded={false} />
      ))}
      <NewStopLink account={account} symbol={symbol} />
    </Stack>
  );
}

/** On the page of a buy that has filled. */
export function ProtectPurchase({ order }) {
  return <NewStopLink account={useAccountOf(order)} symbol={order.symbol} most={order.filled_qty} />;
}

/** On the page of a sale that a stop placed. */
export function StopLink({ order }) {
  const { t } = useTranslation('stops');
  const open = () => openPath(pathTo.stop(order.source_id));
  return <ListRow padded={false} chevron icon={STOP_ICON} title={t('links.placedBy')} onPress={open} />;
}
