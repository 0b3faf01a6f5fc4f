import { moveApproval, parcelFileName } from '@brolga/core/moves/requests';
import { usePolling } from '../../hooks';
import { api } from '../../services/api';
import { changeAccount, useAccountAction, useAccountList, useAccountPart } from '../accounts';
import { sendMoneyRequest, useRecord } from '../requests';

// Holder numbers stay off the device's disk.
const NOT_KEPT = { meta: { persist: false } };

export const useMoves = account => useAccountList(account.id, 'moves', NOT_KEPT);
export const useMove = id => useRecord('moves', id, NOT_KEPT);
export const useHoldingTransfer = id => useRecord('holding-transfers', id, NOT_KEPT);
export const useUncosted = (account, symbol) =>
  useAccountList(account.id, 'holding-transfers', { ...NOT_KEPT, params: { lacks_costs: true, symbol } });

export const useCancelMove = ({ id, account_id }) =>
  useAccountAction(account_id, () => api.post(`/moves/${id}/cancel`));
export const saveCosts = ({ id }, body) => api.put(`/holding-transfers/${id}/parcels`, body);
export const parcelFile = move => ({ path: `/moves/${move.id}/parcels.csv`, filename: parcelFileName(move) });

export const sendMove = (account, body, words) =>
  sendMoneyRequest({
    kind: 'moves',
    id: body.id,
    accountId: account.id,
    path: `/accounts/${account.id}/moves`,
    subject: moveApproval(account.id, body),
    body,
    ...words,
  });

// Addresses stay off the device's disk, and their wait ends unannounced.
export const useWallets = account =>
  useAccountPart(account.id, 'wallets', { meta: { ...usePolling(), persist: false } });

export const checkAddress = address => api.post('/address-checks', address);
export const addWallet = (account, body) => changeAccount(account, 'post', '/wallets', body);
export const useRemoveWallet = ({ id, account_id }) => useAccountAction(account_id, () => api.delete(`/wallets/${id}`));
