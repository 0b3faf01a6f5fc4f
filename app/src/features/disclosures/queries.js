import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApiQuery } from '../../hooks';
import { api } from '../../services/api';
import { serverUrl } from '../../services/device/build';

const queryKey = ['disclosures'];

export const DISCLOSURE_KINDS = ['general', 'options', 'crypto'];

export const documentUrl = (kind, theme) => `${serverUrl}/v1/disclosures/${kind}/document?theme=${theme}`;

export const useDisclosure = kind =>
  useApiQuery(queryKey, '/disclosures', { select: ({ items }) => items.find(item => item.kind === kind) });

export function useAcceptDisclosure(onSuccess) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ kind, version }) => api.post(`/disclosures/${kind}/accept`, { version }),
    onSuccess,
    // Also after a refusal, which means that there is a newer version to show.
    onSettled: () => client.invalidateQueries({ queryKey }),
  });
}
