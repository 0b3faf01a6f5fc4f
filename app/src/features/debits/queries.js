import { useQuery } from '@tanstack/react-query';
import { apiQuery, askNow } from '../../hooks';
import { api } from '../../services/api';
import { queryClient, refreshAccount } from '../../services/cache/queryClient';

const keyOf = plan => ['plans', plan.id, 'debit', plan.account_id];
const pathOf = plan => `/plans/${plan.id}/debit`;

// Bank details stay off the device's disk.
export const usePlanDebit = plan => useQuery(askNow(apiQuery(keyOf(plan), pathOf(plan), { meta: { persist: false } })));

function show(plan, debit) {
  queryClient.setQueryData(keyOf(plan), debit);
  refreshAccount(plan.account_id);
  return debit;
}

export const approveRequest = async (plan, body) => show(plan, await api.put(pathOf(plan), body));
export const cancelRequest = async plan => show(plan, await api.delete(pathOf(plan)));
