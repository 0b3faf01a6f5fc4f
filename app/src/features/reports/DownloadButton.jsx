import { useIsOffline } from '../../hooks';
import { Button } from '../../shared';
import { useDownload } from './queries';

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
