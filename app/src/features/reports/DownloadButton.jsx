import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { downloadFile } from '../../services/api/download';
import { Button, showToast } from '../../shared';

export function useDownload() {
  const { t } = useTranslation('reports');
  return useMutation({
    mutationFn: ({ path, filename }) => downloadFile(path, filename),
    onSuccess: (isSaved, { filename }) => isSaved && showToast(t('saved', { filename })),
    onError: error => showToast(error.message),
  });
}

export function DownloadButton({ path, filename, disabled, ...button }) {
  const download = useDownload();
  const isOffline = useIsOffline();
  return (
    <Button
      icon="tray-arrow-down"
      {...button}
      disabled={disabled || isOffline}
      loading={download.isPending}
      onPress={() => download.mutate({ path, filename })}
    />
  );
}
