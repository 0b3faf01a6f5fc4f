import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { KitProvider, QueryView, Stack, useTheme } from '../kit';
import { useReviewer } from '../services/queries';
import { SignIn } from './SignIn';
import { Workspace } from './Workspace';

const subscribeToNetwork = changed => onlineManager.subscribe(changed);

export function Console() {
  const { colors } = useTheme();
  const reviewer = useReviewer();
  const isOffline = useSyncExternalStore(subscribeToNetwork, () => !onlineManager.isOnline());
  const content = reviewer.data ? <Workspace /> : <SignIn />;
  return (
    <KitProvider isOffline={isOffline}>
      <Stack grow gap={0} style={{ backgroundColor: colors.page }}>
        {reviewer.data === undefined ? <QueryView query={reviewer} /> : content}
      </Stack>
    </KitProvider>
  );
}
