import { openPath, pathTo } from '../../navigation';
import { useIsDesktop } from '../../theme';

/** Opens a ticket: in the workspace on desktop, and on a phone above the current screen, so that Back returns to it. */
export function useOpenTicket(account) {
  const pathOf = useIsDesktop() ? pathTo.trade : pathTo.ticket;
  // A screen of real accounts names its own, because the current one may be the paper account.
  return (symbol, side = 'buy') => openPath(pathOf(symbol, { side, account: account?.id }));
}
