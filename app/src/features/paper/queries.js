import { useMutation } from '@tanstack/react-query';
import { api } from '../../services/api';
import { queryClient, refreshAccount } from '../../services/cache/queryClient';
import { useCurrentAccount } from '../accounts';

/** Opens the paper account if need be, and makes it the current one. */
export function useEnterPaper() {
  const { select } = useCurrentAccount();
  return useMutation({
    mutationFn: () => api.post('/paper'),
    async onSuccess(paper) {
      // Were it missing from the list, the choice would fall back to a real account.
      await queryClient.cancelQueries({ queryKey: ['accounts'], exact: true });
      queryClient.setQueryData(
        ['accounts'],
        list => list && { ...list, items: [...list.items.filter(({ id }) => id !== paper.id), paper] },
      );
      if (!queryClient.getQueryData(['accounts']))
        await queryClient.invalidateQueries({ queryKey: ['accounts'], exact: true }, { throwOnError: true });
      select(paper.id);
    },
  });
}

export const useResetPaper = () =>
  useMutation({ mutationFn: () => api.post('/paper/reset'), onSuccess: paper => refreshAccount(paper.id) });
