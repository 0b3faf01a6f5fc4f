import { exerciseChoiceSubject } from '@brolga/core/options/cover';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';
import { refreshAccount } from '../../services/cache/queryClient';
import { useAccountPart } from '../accounts';
import { useApproval } from '../approval';

const FEED_RETRY_MS = 10_000;

export const useChain = (underlying, expiry) =>
  useQuery({
    queryKey: ['options', underlying, expiry ?? 'nearest'],
    queryFn: ({ signal }) =>
      api.get(`/options/${encodeURIComponent(underlying)}/chain`, { params: { expiry }, signal }),
    staleTime: 60_000,
    refetchInterval: ({ state }) => state.error?.code === 'quote_stale' && FEED_RETRY_MS,
  });

export const useSwitchOptions = account =>
  useMutation({
    mutationFn: enabled => api.put(`/accounts/${account.id}/options`, { enabled }),
    onSuccess: () => refreshAccount(account.id),
  });

export const useExpiringOptions = account =>
  useAccountPart(account.id, 'expiring-options', { refetchInterval: 60_000 });

/** Takes `{ exercise }`, with the `title` and `message` under which the user approves it. */
export function useChooseExercise(account, symbol) {
  const approve = useApproval();
  return useMutation({
    mutationFn: ({ exercise, ...wording }) =>
      approve({
        ...wording,
        subject: exerciseChoiceSubject({ account_id: account.id, symbol, exercise }),
        send: approval => api.put(`/accounts/${account.id}/exercise-choice`, { symbol, exercise, approval }),
      }),
    onSettled: () => refreshAccount(account.id),
  });
}
