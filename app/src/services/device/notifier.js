import notifee, { AndroidImportance, AndroidStyle, AuthorizationStatus, EventType } from '@notifee/react-native';
import i18next from 'i18next';
import { Linking, Platform } from 'react-native';
import { deviceStorage } from './storage';

const ANDROID_13 = 33;
const HAS_ASKED = 'hasAskedToNotify';

const permissionFrom = ({ authorizationStatus }) =>
  ({ [AuthorizationStatus.DENIED]: 'denied', [AuthorizationStatus.NOT_DETERMINED]: 'default' })[authorizationStatus] ??
  'granted';

// Android has a prompt from version 13, and answers "denied" both before it and after a refusal.
const isPromptUnseen = async () =>
  Platform.OS === 'android' && Platform.Version >= ANDROID_13 && !(await deviceStorage.read(HAS_ASKED));

// On Android, Notifee reads text as HTML, and a notification can quote a name that the user chose.
const asText = text => (Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text);

/** The system's notifications. A permission is `granted`, `denied` or, before it is asked for, `default`. */
export const notifier = {
  async permission() {
    const permission = permissionFrom(await notifee.getNotificationSettings());
    return permission === 'denied' && (await isPromptUnseen()) ? 'default' : permission;
  },

  async ask() {
    await deviceStorage.write(HAS_ASKED, true);
    return permissionFrom(await notifee.requestPermission());
  },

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
