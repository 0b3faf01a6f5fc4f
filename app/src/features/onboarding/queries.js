import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiQuery, usePolling } from '../../hooks';
import { openPath, pathTo } from '../../navigation';
import { api, upload } from '../../services/api';
import { queryClient } from '../../services/cache/queryClient';
import { showFailure } from '../../shared';
import { changeAccount, useAccountPart } from '../accounts';

// Birth dates, addresses and TFNs are never written to the device.
const NEVER_STORED = { meta: { persist: false } };

export const UPLOAD_KEY = ['upload document'];

const endpointOf = ({ id }) => `/applications/${id}`;

export const useApplications = () =>
  useApiQuery(['me', 'applications'], '/applications', { select: list => list.items, meta: usePolling() });

export const useIdentity = () => useApiQuery(['me', 'identity'], '/me/identity', NEVER_STORED);

const applicationQuery = id => ({
  queryKey: ['application', id],
  queryFn: () => api.get(endpointOf({ id })),
  gcTime: 0,
  staleTime: 0,
  ...NEVER_STORED,
});

/** Read afresh each time, since another device may have changed it. */
export const useApplication = id =>
  useQuery({ ...applicationQuery(id), meta: { ...NEVER_STORED.meta, ...usePolling() } });
export const rereadApplication = ({ id }) => queryClient.fetchQuery(applicationQuery(id));

export async function saveApplication(application, { details, version }) {
  const summary = await api.put(endpointOf(application), { details, version });
  queryClient.setQueryData(
    applicationQuery(application.id).queryKey,
    known => known && { ...known, ...summary, details },
  );
  return summary;
}

export const submitApplication = (application, version) =>
  api.post(`${endpointOf(application)}/submit?version=${version}`);

export const updateApproved = (application, change) => api.patch(endpointOf(application), change);

export const uploadDocument = (application, file, options) =>
  upload(`${endpointOf(application)}/documents`, { file }, options);

export const isOutdated = failure => failure?.code === 'application_changed';

export function useRefreshApplications() {
  const client = useQueryClient();
  return () => Promise.all(['me', 'accounts'].map(key => client.invalidateQueries({ queryKey: [key] })));
}

function useOpeningForm(mutationFn, opening) {
  const refresh = useRefreshApplications();
  return useMutation({
    mutationFn,
    onSuccess(application) {
      refresh();
      openPath(pathTo.application(application.id), opening);
    },
    onError: showFailure,
  });
}

/** Begins or resumes an application of a kind, and opens its form. */
export const useStartApplication = opening => useOpeningForm(kind => api.post('/applications', { kind }), opening);

/** The same for a change, given the id of the approved application. */
export const useStartChange = () => useOpeningForm(id => api.post(`${endpointOf({ id })}/changes`));

export const useWithdrawApplication = () =>
  useMutation({
    mutationFn: application => api.delete(endpointOf(application)),
    onSettled: useRefreshApplications(),
    onError: showFailure,
  });

const ALWAYS_FRESH = { staleTime: 0, ...NEVER_STORED };

export const useAccountDetails = id => useAccountPart(id, 'details', ALWAYS_FRESH);
export const documentFile = ({ id, name }) => ({ path: `/documents/${id}`, filename: name });
export const useClosure = id => useAccountPart(id, 'closure', ALWAYS_FRESH);
export const closeAccount = (account, approval) => changeAccount(account, 'post', '/closure', { approval });
