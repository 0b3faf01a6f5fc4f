import { openPath } from '../../navigation';
import { useIsDesktop } from '../../theme';

export const tradePath = symbol => `/trade/${encodeURIComponent(symbol)}`;
export const chainPath = underlying => `/options/${encodeURIComponent(underlying)}`;

/** Opens a ticket: in the workspace on desktop, and on a phone above the current screen, so that Back returns to it. */
export function useOpenTicket(account) {
  const base = useIsDesktop() ? 'trade' : 'ticket';
  // A screen of real accounts names its own, because the current one may be the paper account.
  const inAccount = account ? `&account=${account.id}` : '';
  return (symbol, side = 'buy') => openPath(`/${base}/${encodeURIComponent(symbol)}?side=${side}${inAccount}`);
}
