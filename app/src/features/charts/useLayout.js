import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';
import { queryClient } from '../../services/cache/queryClient';
import { userStorage } from '../../services/device/storage';

const keyOf = symbol => ['chart-layout', symbol];
const copyOf = symbol => `chart-layout ${symbol}`;

/** Sends a layout that was changed on this device, or else fetches the saved one. Offline, the device's copy stands. */
async function synchronise(symbol) {
  const path = `/charts/${encodeURIComponent(symbol)}`;
  const shown = queryClient.getQueryData(keyOf(symbol));
  const known = shown ?? (await userStorage.read(copyOf(symbol)));
  try {
    const { indicators, drawings } = await (known?.isUnsent ? api.put(path, known.layout) : api.get(path));
    const saved = { layout: { indicators, drawings } };
    // A later edit, or signing out, may have come first.
    const now = queryClient.getQueryState(keyOf(symbol));
    if (now && now.data === shown) await userStorage.write(copyOf(symbol), saved);
    return saved;
  } catch (error) {
    if (!known) throw error;
    return known.isUnsent ? { ...known, saveProblem: error.message } : known;
  }
}

// Saves take turns, so that an older layout never lands after a newer one.
let turn = Promise.resolve();
const inTurn = work => (turn = turn.then(work, work));

/** A symbol's indicators and drawings. A change shows at once, and is kept on the device until the server has it. */
export function useLayout(symbol) {
  const queryKey = keyOf(symbol);
  const query = useQuery({ queryKey, queryFn: () => inTurn(() => synchronise(symbol)), meta: { persist: false } });

  function change(part) {
    const changed = { layout: { ...queryClient.getQueryData(queryKey).layout, ...part }, isUnsent: true };
    queryClient.setQueryData(queryKey, changed);
    userStorage.write(copyOf(symbol), changed);
    query.refetch();
  }

  return { ...query.data, didNotLoad: query.isLoadingError, change, retry: () => query.refetch() };
}
