import { generateKeyPairSync, sign } from 'node:crypto';
import { EventEmitter } from 'node:events';

const keyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** The state behind the native modules. `face` is how its owner answers a prompt: matches, cancels or fails. */
export const phone = { events: new EventEmitter().setMaxListeners(0) };

export const resetPhone = () =>
  Object.assign(phone, {
    hasBiometrics: false,
    face: 'matches',
    hasKey: false,
    keychain: null,
    isConnected: true,
    allowsNotifications: true,
    notifications: [],
    toasts: [],
  });

export function listen(event, listener) {
  phone.events.on(event, listener);
  return () => phone.events.off(event, listener);
}

async function prompt(result) {
  if (phone.face === 'fails') throw new Error('Not recognised');
  return phone.face === 'matches' ? { success: true, ...result } : { success: false, error: 'User cancellation' };
}

export class Biometrics {
  isSensorAvailable = async () => ({ available: phone.hasBiometrics, biometryType: 'FaceID' });
  biometricKeysExist = async () => ({ keysExist: phone.hasKey });
  simplePrompt = () => prompt();
  createSignature = ({ payload }) =>
    prompt({ signature: sign('sha256', Buffer.from(payload), keyPair.privateKey).toString('base64') });

  async createKeys() {
    phone.hasKey = true;
    return { publicKey: keyPair.publicKey.export({ format: 'der', type: 'spki' }).toString('base64') };
  }

  async deleteKeys() {
    phone.hasKey = false;
  }
}

export const keychain = {
  ACCESSIBLE: {},
  setGenericPassword: async (username, password) => (phone.keychain = { username, password }),
  getGenericPassword: async () => phone.keychain ?? false,
  resetGenericPassword: async () => (phone.keychain = null),
};

export const netInfo = {
  configure() {},
  addEventListener(listener) {
    listener(phone);
    return listen('network', () => listener(phone));
  },
};

const notificationSettings = async () => ({ authorizationStatus: phone.allowsNotifications ? 1 : 0 });

export const notifee = {
  getNotificationSettings: notificationSettings,
  requestPermission: notificationSettings,
  createChannel: async ({ id }) => id,
  displayNotification: async notification => phone.notifications.push(notification),
  cancelAllNotifications: async () => (phone.notifications = []),
  onForegroundEvent: listener => listen('notification', listener),
  onBackgroundEvent() {},
  getInitialNotification: async () => null,
};

export const backgroundFetch = {
  configure: async (_, onWake) => listen('wake', onWake),
  registerHeadlessTask() {},
  finish: jest.fn(),
};
