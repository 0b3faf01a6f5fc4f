import { useQuery } from '@tanstack/react-query';
import { upload } from '../../services/api';

/** `files` are `{ id, file, options }`. They are sent again only when they or the `terms` change. */
export const usePreview = (accountId, files, terms, { enabled }) =>
  useQuery({
    queryKey: ['trade-files', accountId, files.map(({ id, options }) => [id, options]), terms],
    queryFn: ({ signal }) =>
      upload(
        `/accounts/${accountId}/trade-history/preview`,
        { file: files.map(({ file }) => file), options: JSON.stringify(files.map(({ options }) => options)), ...terms },
        { signal },
      ).catch(error => {
        if (!error.details?.files) throw error;
        return { items: [], moved_out: [], warnings: [], skipped: [], skipped_count: 0, files: error.details.files };
      }),
    enabled,
    staleTime: 'static',
    gcTime: 0,
    retry: false,
    meta: { persist: false },
  });
