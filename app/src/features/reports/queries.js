import { reportFilename } from '@brolga/core/reports/filename';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';
import { refreshAccount } from '../../services/cache/queryClient';

/** Reads `path` under an account. It is read again whenever the account changes. */
export const useAccountData = (account, path, { params, ...options } = {}) =>
  useQuery({
    queryKey: ['accounts', account.id, path, params],
    queryFn: ({ signal }) => api.get(`/accounts/${account.id}${path}`, { params, signal }),
    ...options,
  });

/** Sends a change to `path` under an account, and resolves once the screens show it. */
export async function changeAccount(account, method, path, body) {
  const result = await api[method](`/accounts/${account.id}${path}`, body);
  await refreshAccount(account.id);
  return result;
}

// A report can run to thousands of lines, which is too much to keep for offline use.
export const useReport = (account, name, params, options) =>
  useAccountData(account, `/reports/${name}`, { params, meta: { persist: false }, ...options });

/** The props of a DownloadButton for a report. */
export const reportFile = (account, name, format, params) => ({
  path: `/accounts/${account.id}/reports/${name}.${format}?${new URLSearchParams(params)}`,
  filename: reportFilename(account, { name, format }, params),
});
