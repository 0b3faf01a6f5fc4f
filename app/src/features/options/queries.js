import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';
import { refreshAccount } from '../../services/cache/queryClient';
import { chainPath } from '../instrument/paths';

export const useChain = (underlying, expiry) =>
  useQuery({
    queryKey: ['options', underlying, expiry ?? 'nearest'],
    queryFn: ({ signal }) => api.get(`${chainPath(underlying)}/chain`, { params: { expiry }, signal }),
    staleTime: 60_000,
  });

export const useSwitchOptions = account =>
  useMutation({
    mutationFn: enabled => api.put(`/accounts/${account.id}/options`, { enabled }),
    onSuccess: () => refreshAccount(account.id),
  });
