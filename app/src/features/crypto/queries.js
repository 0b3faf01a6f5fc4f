import { usePagedQuery } from '../../hooks';
import { useAccountData } from '../reports/queries';

/** The account's declaration, strategy limit and results. */
export const useAccountCrypto = account => useAccountData(account, '/crypto');

export const useParcels = (account, symbol) => useAccountData(account, `/parcels/${encodeURIComponent(symbol)}`);

export const useCryptoHistory = (account, symbol) =>
  usePagedQuery({
    queryKey: ['accounts', account.id, 'crypto-history', symbol],
    path: `/accounts/${account.id}/crypto/history`,
    params: { symbol },
  });

export const coinPath = (accountId, symbol) => `/crypto/coins/${encodeURIComponent(symbol)}?account=${accountId}`;
