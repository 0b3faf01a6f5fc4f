import { useEffect } from 'react';
import { useSocketEvent } from '../../hooks';
import { deliver, deliverMissed } from './delivery';
import { refreshNotifications } from './queries';

export function NotificationListener() {
  useEffect(() => void deliverMissed(), []);
  useSocketEvent('reconnected', deliverMissed);
  useSocketEvent('notification', notification => {
    deliver(notification);
    refreshNotifications();
  });
  return null;
}
