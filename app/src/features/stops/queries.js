import { stopApproval, stopChangeApproval } from '@brolga/core/stops/terms';
import { useMutation } from '@tanstack/react-query';
import { usePolling } from '../../hooks';
import { api } from '../../services/api';
import { useAccountList } from '../accounts';
import { remember, sendMoneyRequest, useRecord } from '../requests';

// A trail rises unannounced.
const useTrailing = () => ({ meta: usePolling(15_000) });

export const useStop = id => useRecord('stops', id, useTrailing());

export const useStops = (accountId, state, symbol) =>
  useAccountList(accountId, 'stops', { params: { state, symbol }, ...useTrailing() });

export const useArmedStops = (accountId, symbol) => useStops(accountId, 'armed', symbol);

// Each of these asks for approval in `words`, and gives null if there is nothing to show.

export const createStop = (accountId, terms, { id, ...words }) =>
  sendMoneyRequest({
    ...words,
    kind: 'stops',
    id,
    accountId,
    path: `/accounts/${accountId}/stops`,
    body: { ...terms, id },
    subject: stopApproval(accountId, terms),
  });

export const editStop = (stop, terms, { id, ...words }) =>
  sendMoneyRequest({
    ...words,
    kind: 'stop_edits',
    id,
    stopId: stop.id,
    accountId: stop.account_id,
    method: 'put',
    path: `/stops/${stop.id}`,
    body: { ...terms, edit_id: id },
    subject: stopChangeApproval(stop.id, terms),
  });

export const useCancelStop = stop =>
  useMutation({
    mutationFn: () => api.post(`/stops/${stop.id}/cancel`),
    onSuccess: cancelled => remember('stops', cancelled),
  });
