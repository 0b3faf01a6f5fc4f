import { useQuery } from '@tanstack/react-query';
import { useIsOnScreen, usePolling } from '../../hooks';
import { api } from '../../services/api';
import { useAccountAction, useAccountList, useAccountPart } from '../accounts';
import { sendMoneyRequest, showSaved, useRecord } from '../requests';

const RATE_REFRESH_MS = 15_000;
// Bank details stay off the device's disk.
const NOT_KEPT = { meta: { persist: false } };

export const useFunding = accountId => useAccountPart(accountId, 'funding', { meta: usePolling(60_000) });
export const useBankAccounts = accountId => useAccountPart(accountId, 'bank-accounts', NOT_KEPT);
export const useTransfers = accountId => useAccountList(accountId, 'transfers', NOT_KEPT);
export const useYieldDays = accountId => useAccountList(accountId, 'yield-days');
export const useTransfer = id => useRecord('transfers', id, NOT_KEPT);

export const useConversionRate = accountId =>
  useQuery({
    ...NOT_KEPT,
    // Apart from the account's other queries, so that a fill elsewhere does not change the rate on show.
    queryKey: ['conversion-rate', { accountId }],
    queryFn: () => api.get(`/accounts/${accountId}/conversion-rate`),
    gcTime: 0,
    refetchInterval: RATE_REFRESH_MS,
    subscribed: useIsOnScreen(),
  });

export const addBankAccount = (account, body) => api.post(`/accounts/${account.id}/bank-accounts`, body);
export const useRemoveBankAccount = ({ id, account_id }) =>
  useAccountAction(account_id, () => api.delete(`/bank-accounts/${id}`));
export const useCancelTransfer = ({ id, account_id }) =>
  useAccountAction(account_id, () => api.post(`/transfers/${id}/cancel`));
export const useSwitchYield = ({ id }) =>
  useAccountAction(id, isOn => api.patch(`/accounts/${id}`, { yield_enabled: isOn }));

/** Each posts `body` to one of the account's transfer routes, then leaves the form for the transfer's page. */
const sendingTo = route => async (account, body, words) => {
  const request = { kind: 'transfers', id: body.id, accountId: account.id, path: `/accounts/${account.id}/${route}` };
  const transfer = await sendMoneyRequest({ ...request, body, ...words });
  if (transfer) showSaved('transfers', transfer);
};
export const sendCardDeposit = sendingTo('card-deposits');
export const sendWithdrawal = sendingTo('withdrawals');
export const sendConversion = sendingTo('conversions');
