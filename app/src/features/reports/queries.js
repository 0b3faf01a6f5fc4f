import { sydneyDate } from '@brolga/core/calendar/dates';
import { reportFilename } from '@brolga/core/reports/filename';
import { yearAt, yearsBetween } from '@brolga/core/tax/years';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { askNow, UNREAD, usePagedQuery, usePolling } from '../../hooks';
import { api } from '../../services/api';
import { downloadFile } from '../../services/api/download';
import { showFailure, showToast } from '../../shared';
import { changeAccount, useAccountPart } from '../accounts';
import { useTradingRules } from '../instrument';

// A selected answer that equals its placeholder stays the same object, so the screen is not drawn again.
const asItIs = choices => choices;

/** The server's years and date. Its last known time stands in, so that the first report need not wait for them. */
export function useReportChoices(account) {
  const now = useTradingRules(UNREAD).data?.now;
  return useAccountPart(account.id, 'reports', {
    select: asItIs,
    placeholderData:
      now >= new Date(account.created_at)
        ? { years: yearsBetween(yearAt(account.created_at), yearAt(now)), today: sydneyDate(now) }
        : undefined,
  });
}

export const useReport = (account, name, params, options) =>
  useQuery(
    askNow({
      queryKey: ['accounts', account.id, 'report', name, params],
      queryFn: ({ signal }) => api.get(`/accounts/${account.id}/reports/${name}`, { params, signal }),
      // A report can run to thousands of lines, which is too much to keep for offline use.
      meta: { persist: false },
      ...options,
    }),
  );

/** The props of a DownloadButton for a report. */
export const reportFile = (account, name, format, params) => ({
  path: `/accounts/${account.id}/reports/${name}.${format}?${new URLSearchParams(params)}`,
  filename: reportFilename(account, { name, format }, params),
});

export const saveParcelMethod = (account, method) => changeAccount(account, 'patch', '', { parcel_method: method });
export const saveEarlierLosses = (account, losses) => changeAccount(account, 'put', '/reports/earlier-losses', losses);

export const useFundYears = account => useAccountPart(account.id, 'reports/fund-statements');
export const saveFundStatement = (account, statement) =>
  changeAccount(account, 'put', '/reports/fund-statements', statement);

export const useLinks = account => useAccountPart(account.id, 'report-links', { staleTime: 0, meta: usePolling() });
export const useLinkUses = ({ id }) =>
  usePagedQuery({ queryKey: ['report-links', id], path: `/report-links/${id}/uses`, staleTime: 0 });
export const createLink = (account, fields) => changeAccount(account, 'post', '/report-links', fields);
export const revokeLink = ({ id }) => api.delete(`/report-links/${id}`);

/** Saves a file, given as `{ path, filename }`. */
export function useDownload() {
  const { t } = useTranslation('reports');
  return useMutation({
    mutationFn: ({ path, filename }) => downloadFile(path, filename),
    onSuccess: (isSaved, { filename }) => isSaved && showToast(t('saved', { filename })),
    onError: showFailure,
  });
}
