import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../../services/cache/queryClient';
import { notifier } from '../../services/device/notifier';

const queryKey = ['notificationPermission'];

// Always stale, so that it is read again when the user returns from the system's settings.
export const usePermission = () =>
  useQuery({ queryKey, queryFn: notifier.permission, staleTime: 0, meta: { persist: false } }).data;

/** Shows the system's prompt, if it will still show one, and gives the permission. */
export const askToNotify = async () => queryClient.setQueryData(queryKey, await notifier.ask());
