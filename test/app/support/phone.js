import { generateKeyPairSync, sign } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

let madeKeys;
// Making one takes a third of a second, and most tests need none.
const keyPair = () => (madeKeys ??= generateKeyPairSync('rsa', { modulusLength: 2048 }));

/** The state behind the native modules. `face` is how its owner answers a prompt: matches, cancels or fails. */
export const phone = { events: new EventEmitter().setMaxListeners(0) };

export const resetPhone = () =>
  Object.assign(phone, {
    hasBiometrics: false,
    hasPasscode: false,
    enrolledFaces: ['owner'],
    face: 'matches',
    hasKey: false,
    keychain: null,
    deviceEntry: null,
    isConnected: true,
    allowsNotifications: true,
    notificationPrompts: 0,
    notifications: [],
    toasts: [],
    spoken: [],
    launchLink: null,
  });

/** Has the tests around it take this system's branches: `ios` and its version, or `android` and its API level. */
export function runAs(OS, Version) {
  const original = Object.getOwnPropertyDescriptors(Platform);
  beforeEach(() => void Object.defineProperties(Platform, { OS: { value: OS }, Version: { value: Version } }));
  afterEach(() => void Object.defineProperties(Platform, original));
}

export const SYSTEMS = [
  ['ios', '27.0'],
  ['android', 36],
];

export function listen(event, listener) {
  phone.events.on(event, listener);
  return () => phone.events.off(event, listener);
}

async function prompt(result) {
  if (phone.face === 'fails') throw new Error('Not recognised');
  return phone.face === 'matches' ? { success: true, ...result } : { success: false, error: 'User cancellation' };
}

export class Biometrics {
  constructor({ allowDeviceCredentials } = {}) {
    this.allowsPasscode = allowDeviceCredentials;
  }

  biometricKeysExist = async () => ({ keysExist: phone.hasKey });
  simplePrompt = () => prompt();

  async isSensorAvailable() {
    const countsPasscode = this.allowsPasscode && (Platform.OS === 'ios' || Platform.Version >= 30);
    return {
      available: phone.hasBiometrics || Boolean(countsPasscode && phone.hasPasscode),
      biometryType: Platform.OS === 'ios' ? 'FaceID' : 'Biometrics',
    };
  }

  async createSignature({ payload }) {
    const isInvalidated = Platform.OS === 'android' && phone.keyFaces !== phone.enrolledFaces.join();
    if (isInvalidated) throw new Error('Key permanently invalidated');
    return prompt({ signature: sign('sha256', Buffer.from(payload), keyPair().privateKey).toString('base64') });
  }

  async createKeys() {
    Object.assign(phone, { hasKey: true, keyFaces: phone.enrolledFaces.join() });
    return { publicKey: keyPair().publicKey.export({ format: 'der', type: 'spki' }).toString('base64') };
  }

  async deleteKeys() {
    phone.hasKey = false;
  }
}

/** The modules in app/ios and app/android. */
export const ownModules = {
  BrolgaDevice: { launchLink: async () => phone.launchLink, biometricState: async () => phone.enrolledFaces.join() },
  ScreenLock: {
    isSet: async () => phone.hasPasscode || phone.hasBiometrics,
    confirm: async () => phone.face === 'matches',
  },
};

const entryOf = ({ service }) => (service.endsWith('.device') ? 'deviceEntry' : 'keychain');

export const keychain = {
  ACCESSIBLE: {},
  setGenericPassword: async (username, password, options) => (phone[entryOf(options)] = { username, password }),
  getGenericPassword: async options => phone[entryOf(options)] ?? false,
  resetGenericPassword: async options => (phone[entryOf(options)] = null),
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
  requestPermission() {
    phone.notificationPrompts++;
    return notificationSettings();
  },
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
