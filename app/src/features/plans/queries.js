import { rebalanceApproval } from '@brolga/core/plans/rebalance/terms';
import { investApproval, planApproval, planChangeApproval } from '@brolga/core/plans/terms';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { apiQuery, askNow, pagedQuery, useApiQuery, useIsOnScreen, usePolling } from '../../hooks';
import { api } from '../../services/api';
import { useAccountAction, useAccountList, useAccountPart } from '../accounts';
import { remember, sendMoneyRequest, useRecord } from '../requests';

const RUNS_AT_A_TIME = 12;
const REBALANCES_AT_A_TIME = 2;
const PREVIEW_REFRESH_MS = 15_000;

// The value of a plan or basket drifts with prices, unannounced.
const useRevaluing = () => ({ meta: usePolling(60_000) });

// A source is a plan or a basket, and its `kind` is plans or baskets.
export const useSources = (kind, accountId) => useAccountPart(accountId, kind, useRevaluing());
export const useSource = (kind, id) => useRecord(kind, id, useRevaluing());
export const deleteSource = (kind, source) => api.delete(`/${kind}/${source.id}`);

export const useRuns = account => useAccountList(account.id, 'runs');
export const useRun = id => useRecord('runs', id, useRevaluing());

// Each of these asks for approval in `words`, and gives null if there is nothing to show.

export const createPlan = (accountId, terms, { id, acknowledged, ...words }) =>
  sendMoneyRequest({
    ...words,
    kind: 'plans',
    id,
    accountId,
    path: `/accounts/${accountId}/plans`,
    body: { ...terms, id, acknowledged },
    subject: planApproval(accountId, terms),
  });

export const editPlan = (plan, terms, { id, acknowledged, ...words }) =>
  sendMoneyRequest({
    ...words,
    kind: 'plan_edits',
    id,
    planId: plan.id,
    accountId: plan.account_id,
    method: 'patch',
    path: `/plans/${plan.id}`,
    body: { ...terms, edit_id: id, acknowledged },
    subject: planChangeApproval(plan.id, terms),
  });

const runsPath = (kind, source) => `/${kind}/${source.id}/runs`;

export const startRun = (kind, source, run, words) =>
  sendMoneyRequest({
    ...words,
    kind: 'runs',
    id: run.id,
    accountId: source.account_id,
    path: runsPath(kind, source),
    body: run,
    subject: investApproval(source, run),
  });

/** For the changes that need no approval: pause, resume and skip. */
export const usePlanChange = plan =>
  useAccountAction(plan.account_id, async changes => remember('plans', await api.patch(`/plans/${plan.id}`, changes)));

const useListOf = (kind, source, part, limit) =>
  useInfiniteQuery(
    askNow(
      pagedQuery({
        queryKey: [kind, source.id, part, source.account_id],
        path: `/${kind}/${source.id}/${part}`,
        params: { limit },
      }),
    ),
  );

export const useRunsOf = (kind, source) => useListOf(kind, source, 'runs', RUNS_AT_A_TIME);

export const useGrowth = plan =>
  useQuery(askNow(apiQuery(['plans', plan.id, 'growth', plan.account_id], `/plans/${plan.id}/growth`)));

/** What the server's allocator would do with `request` at today's prices. The last answer stays while the next loads. */
const usePreview = (accountId, path, request) =>
  useQuery({
    queryKey: ['previews', accountId, path, request],
    queryFn: () => api.post(`${path}/preview`, request),
    enabled: Boolean(request),
    placeholderData: keepPreviousData,
    gcTime: 0,
    refetchInterval: PREVIEW_REFRESH_MS,
    subscribed: useIsOnScreen(),
    meta: { persist: false },
  });

export const usePlanPreview = (account, terms) => usePreview(account.id, `/accounts/${account.id}/plans`, terms);
export const useRunPreview = (kind, source, run) => usePreview(source.account_id, runsPath(kind, source), run);

export const useExampleMixes = () => useApiQuery(['example-mixes'], '/example-mixes');

export const usePastGrowth = (account, terms) =>
  useQuery({
    queryKey: ['past-growth', terms],
    queryFn: () => api.post(`/accounts/${account.id}/plans/past-growth`, terms),
    meta: { persist: false },
  });

const rebalancesPath = (kind, source) => `/${kind}/${source.id}/rebalances`;

export const useRebalance = id => useRecord('rebalances', id);
export const useRebalancePreview = (kind, source, request) =>
  usePreview(source.account_id, rebalancesPath(kind, source), request);

export const useRebalancesOf = (kind, source) => useListOf(kind, source, 'rebalances', REBALANCES_AT_A_TIME);

export const startRebalance = (kind, source, request, words) =>
  sendMoneyRequest({
    ...words,
    kind: 'rebalances',
    id: request.id,
    accountId: source.account_id,
    path: rebalancesPath(kind, source),
    body: request,
    subject: rebalanceApproval(source, request),
  });

export const useStopRebalance = ({ id, account_id: accountId }) =>
  useAccountAction(accountId, async () => remember('rebalances', await api.post(`/rebalances/${id}/cancel`)));
