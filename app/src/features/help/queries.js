import { useQuery } from '@tanstack/react-query';
import { useApiQuery, usePagedQuery, usePolling, useSocketEvent } from '../../hooks';
import { api, guestApi } from '../../services/api';
import { queryClient } from '../../services/cache/queryClient';
import { serverUrl } from '../../services/device/build';

const CASES = 'supportCases';

const refresh = () => queryClient.invalidateQueries({ queryKey: [CASES] });

function useFreshness() {
  useSocketEvent('notification', ({ kind }) => kind === 'support_answered' && refresh());
  return { staleTime: 0, meta: usePolling() };
}

export const guidesUrl = theme => `${serverUrl}/help?theme=${theme}`;

export const useContacts = () => useQuery({ queryKey: ['contacts'], queryFn: () => guestApi.get('/contacts') });

export const useCases = params =>
  usePagedQuery({ queryKey: [CASES, 'list', params], path: '/support-cases', params, ...useFreshness() });

export const useCase = id => useApiQuery([CASES, id], `/support-cases/${id}`, useFreshness());

async function send(path, message) {
  const supportCase = await api.post(path, message);
  queryClient.setQueryData([CASES, supportCase.id], supportCase);
  refresh();
  return supportCase;
}

export const openCase = (about, id, message) => send(`/${about}s/${id}/support-cases`, message);
export const followUp = (caseId, message) => send(`/support-cases/${caseId}/messages`, message);
