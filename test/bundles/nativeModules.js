import { randomBytes } from 'node:crypto';
import reactNative from 'react-native/package.json' with { type: 'json' };
import { WINDOW } from './display.js';
import { networking, webSockets } from './network.js';

/** An object on which any other method can be called, to no effect. */
export const lenient = (members, other = async () => null) =>
  new Proxy(members, { get: (_, name) => members[name] ?? (name === 'then' ? undefined : other) });

const withConstants = (constants, methods) => ({ ...constants, getConstants: () => constants, ...methods });

function asyncStorage(stores) {
  const store = name => (stores[name] ??= new Map());
  return {
    getValues: async (name, keys) => keys.map(key => ({ key, value: store(name).get(key) })),
    setValues: async (name, entries) => entries.forEach(({ key, value }) => store(name).set(key, value)),
    removeValues: async (name, keys) => keys.forEach(key => store(name).delete(key)),
    clearStorage: async name => store(name).clear(),
  };
}

// The app calls these, and needs no answer.
const SILENT = {
  ios: 'AccessibilityManager BrolgaDevice KeyboardObserver LinkingManager ModalManager NativeAnimatedTurboModule',
  android: `AccessibilityInfo DeviceEventManager IntentAndroid NativeAnimatedModule RNCDatePicker RNCMaterialDatePicker
    RNCMaterialTimePicker RNCTimePicker ScreenLock SoundManager ToastAndroid`,
  both: `ImageLoader ImagePicker RNBackgroundFetch RNCClipboard RNCWebViewModule
    RNDocumentPicker RNGestureHandlerModule RNPermissions RNSimpleToast RNSModule WorkletsModule`,
};

// Every view measures the same, and low enough that a list draws several rows.
const ROW_HEIGHT = 50;
const MEASURES = [0, 0, WINDOW.width, ROW_HEIGHT];

const VERSIONS = { ios: { osVersion: '27.0', interfaceIdiom: 'phone' }, android: { Version: 36, uiMode: 'normal' } };

/** The native modules of one platform's binary. Any other is missing, as it would be on a phone. */
export function nativeModules(device) {
  const { platform, fail } = device;
  const [major, minor, patch] = reactNative.version.split('.').map(Number);
  let keychain = false;
  const frame = { x: 0, y: 0, ...WINDOW };
  const modules = {
    ...Object.fromEntries(`${SILENT.both} ${SILENT[platform]}`.split(/\s+/).map(name => [name, {}])),
    AppState: withConstants({ initialAppState: 'active' }),
    Appearance: { getColorScheme: () => 'light' },
    DeviceInfo: withConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    ExceptionsManager: { reportException: ({ message, extraData }) => fail(`${message}\n${extraData?.rawStack}`) },
    NativeMicrotasksCxx: { queueMicrotask },
    NativeDOMCxx: lenient(
      { measureLayout: (node, parent, onFail, give) => give(...MEASURES), getBoundingClientRect: () => MEASURES },
      () => {},
    ),
    NativeReactNativeFeatureFlagsCxx: lenient({}, () => {}),
    Networking: networking(device),
    PlatformConstants: withConstants({ ...VERSIONS[platform], reactNativeVersion: { major, minor, patch } }),
    SourceCode: withConstants({ scriptURL: 'file:///main.jsbundle' }),
    StatusBarManager: withConstants({ HEIGHT: 47, DEFAULT_BACKGROUND_COLOR: 0 }),
    WebSocketModule: webSockets(device),

    NotifeeApiModule: { getNotificationSettings: async () => ({ authorizationStatus: 1 }) },
    ReactNativeBiometrics: { isSensorAvailable: async () => ({ available: false }) },
    RNAsyncStorage: asyncStorage({}),
    RNCNetInfo: { getCurrentState: async () => ({ type: 'wifi', isConnected: true, isInternetReachable: true }) },
    RNCSafeAreaContext: withConstants({
      initialWindowMetrics: { frame, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
    }),
    RNDeviceInfo: { appVersion: '1.0.0', buildNumber: '1', model: 'Phone', systemName: platform, systemVersion: '1' },
    RNGetRandomValues: { getRandomBase64: length => randomBytes(length).toString('base64') },
    RNKeychainManager: {
      setGenericPasswordForOptions: async (options, username, password) => (keychain = { username, password }),
      getGenericPasswordForOptions: async () => keychain,
    },
    RNLocalize: { getNumberFormatSettings: () => ({ decimalSeparator: '.', groupingSeparator: ',' }) },
    ReactNativeBlobUtil: withConstants({ CacheDir: '/cache' }),
    ReanimatedModule: { installTurboModule: () => true },
  };
  return Object.fromEntries(Object.entries(modules).map(([name, members]) => [name, lenient(members)]));
}
