import { EMPTY_LAYOUT } from '@brolga/core/charts/layout';
import { combineEdits, editBetween, editIndicators, NO_EDIT } from '@brolga/core/charts/layoutEdits';
import { useQuery } from '@tanstack/react-query';
import { usePolling } from '../../hooks';
import { queryClient } from '../../services/cache/queryClient';
import { userStorage } from '../../services/device/storage';
import { fetchLayout, layoutKey, sendLayoutEdit } from './queries';

const copyOf = symbol => `chart-layout ${symbol}`;

async function readCopy(symbol) {
  const copy = await userStorage.read(copyOf(symbol));
  // A copy stored by 1.0.0 does not say what changed, so all of it is added.
  return copy?.isUnsent ? { layout: copy.layout, unsent: editBetween(EMPTY_LAYOUT, copy.layout) } : copy;
}

/** Two devices' indicators can be too many together. All are then shown, so that the user can choose which to remove. */
async function withSavedIndicators(symbol, { layout, unsent }) {
  const { indicators } = await fetchLayout(symbol).catch(() => layout);
  return { ...layout, indicators: editIndicators(indicators, unsent) };
}

/** Sends what was changed on this device, and gives the saved layout. Offline, the device's copy stands. */
async function synchronise(symbol) {
  const shown = queryClient.getQueryData(layoutKey(symbol));
  const known = shown ?? (await readCopy(symbol));
  try {
    const { indicators, drawings, as_of, split_at } = await (known?.unsent
      ? sendLayoutEdit(symbol, { ...known.unsent, as_of: known.asOf })
      : fetchLayout(symbol));
    const saved = { layout: { indicators, drawings }, asOf: as_of, splitAt: split_at };
    // A later edit, or signing out, may have come first.
    const now = queryClient.getQueryState(layoutKey(symbol));
    if (now && now.data === shown) await userStorage.write(copyOf(symbol), saved);
    return saved;
  } catch (error) {
    if (!known) throw error;
    if (!known.unsent) return known;
    const layout = error.code === 'limit_reached' ? await withSavedIndicators(symbol, known) : known.layout;
    return { ...known, layout, saveProblem: error.message };
  }
}

// Saves take turns, so that an older layout never lands after a newer one.
let turn = Promise.resolve();
const inTurn = work => (turn = turn.then(work, work));

/** A symbol's indicators and drawings. A change shows at once, and is kept on the device until the server has it. */
export function useLayout(symbol) {
  const queryKey = layoutKey(symbol);
  const query = useQuery({
    queryKey,
    queryFn: () => inTurn(() => synchronise(symbol)),
    meta: { persist: false, ...usePolling() },
  });

  function change(part) {
    const { layout: before, unsent = NO_EDIT, asOf, splitAt } = queryClient.getQueryData(queryKey);
    const layout = { ...before, ...part };
    const changed = { layout, asOf, splitAt, unsent: combineEdits(unsent, editBetween(before, layout)) };
    queryClient.setQueryData(queryKey, changed);
    userStorage.write(copyOf(symbol), changed);
    query.refetch();
  }

  return { ...query.data, didNotLoad: query.isLoadingError, change, retry: () => query.refetch() };
}
