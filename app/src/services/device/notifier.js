import notifee, { AndroidImportance, AndroidStyle, AuthorizationStatus, EventType } from '@notifee/react-native';
import i18next from 'i18next';
import { Linking, Platform } from 'react-native';

// Android answers "denied" until it has been asked.
const permissionFrom = ({ authorizationStatus }) =>
  ({ [AuthorizationStatus.DENIED]: 'denied', [AuthorizationStatus.NOT_DETERMINED]: 'default' })[authorizationStatus] ??
  'granted';

// On Android, Notifee reads text as HTML, and a notification can quote a name that the user chose.
const asText = text => (Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text);

/** The system's notifications. A permission is `granted`, `denied` or, before it is asked for, `default`. */
export const notifier = {
  permission: () => notifee.getNotificationSettings().then(permissionFrom),
  ask: () => notifee.requestPermission().then(permissionFrom),
  openSettings: () => Linking.openSettings(),
  clear: () => notifee.cancelAllNotifications(),

  async show({ id, title, body, link }) {
    const channelId = await notifee.createChannel({
      id: 'account',
      name: i18next.t('notifications:channel'),
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id,
      title: asText(title),
      body: asText(body),
      data: { link },
      android: {
        channelId,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
        style: { type: AndroidStyle.BIGTEXT, text: asText(body) },
      },
    });
  },

  /** Calls `listener({ id, link })` for each one tapped, whether the app was open, in the background or closed. */
  onOpened(listener) {
    const report = ({ id, data }) => listener({ id, link: data.link });
    const onEvent = async ({ type, detail }) => type === EventType.PRESS && report(detail.notification);
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
    notifee.getInitialNotification().then(initial => initial && report(initial.notification));
  },
};
