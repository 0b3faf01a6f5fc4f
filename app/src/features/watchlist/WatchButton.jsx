import { useTranslation } from 'react-i18next';
import { IconButton, showFailure, showToast } from '../../shared';
import { titleOf } from '../instrument';
import { useSetWatched, useWatchlist } from './queries';

export function WatchButton({ instrument }) {
  const { t } = useTranslation('watchlist');
  const { symbol } = instrument;
  const { data } = useWatchlist();
  const change = useSetWatched();
  const isChanging = change.isPending && change.variables.symbol === symbol;
  const isWatched = isChanging ? change.variables.isWatched : Boolean(data?.symbols.includes(symbol));

  const toggle = () =>
    change.mutate(
      { symbol, isWatched: !isWatched },
      {
        onSuccess: () => showToast(t(isWatched ? 'removed' : 'added', { name: titleOf(instrument) })),
        onError: showFailure,
      },
    );

  return (
    <IconButton
      icon={isWatched ? 'star' : 'star-outline'}
      tone={isWatched ? 'gold' : 'text'}
      label={t(isWatched ? 'remove' : 'add')}
      onPress={toggle}
    />
  );
}
