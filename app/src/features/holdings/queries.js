import { useAccountList, useAccountPart } from '../accounts';

export const useParcels = (account, symbol) => useAccountPart(account.id, `parcels/${encodeURIComponent(symbol)}`);
export const useTransactions = (account, symbol) => useAccountList(account.id, 'transactions', { params: { symbol } });
