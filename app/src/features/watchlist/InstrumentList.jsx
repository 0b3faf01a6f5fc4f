import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { EmptyState, EndlessList, itemsOf } from '../../shared';
import { byValue, usePositions } from '../accounts';
import { PriceRow, useInstrumentSearch } from '../instrument';
import { useWatchlist } from './queries';

const EMPTY_ICONS = { watchlist: 'star-outline', holdings: 'briefcase-outline' };
const NOTHING_HELD = { data: { items: [] }, dataUpdatedAt: 0 };
const WELL_KNOWN = 15;

/** Live prices for `list`: the watchlist, the account's holdings, or a market's well-known names. */
export function InstrumentList({ list, account, keep = () => true, selected, compact, onPress, ...rest }) {
  const { t } = useTranslation('watchlist');
  const own = { watchlist: useWatchlist(), holdings: usePositions(account?.id) };
  const market = useInstrumentSearch({ market: list, limit: WELL_KNOWN, enabled: !own[list] });
  const query = list === 'holdings' && !account ? NOTHING_HELD : (own[list] ?? { ...market, hasNextPage: false });
  const items = itemsOf(query.data).filter(keep);
  const emptiness = itemsOf(query.data).length === 0 && own[list] ? list : 'filtered';
  return (
    <EndlessList
      query={query}
      items={list === 'holdings' ? items.sort(byValue) : items}
      renderItem={instrument => (
        <PriceRow
          instrument={instrument}
          compact={compact}
          selected={instrument.symbol === selected}
          onPress={onPress}
        />
      )}
      empty={
        <EmptyState
          icon={EMPTY_ICONS[emptiness]}
          title={t(`lists.empty.${emptiness}`)}
          message={t(`lists.hint.${emptiness}`)}
          action={{ title: t('lists.browse'), variant: 'secondary', onPress: () => openPath(pathTo.markets()) }}
        />
      }
      {...rest}
    />
  );
}
