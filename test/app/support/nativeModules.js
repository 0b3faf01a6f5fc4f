// Only the native edges are replaced, so the app's own phone-side code runs as it would on a device.
jest.mock('react-native-biometrics', () => require('./phone').Biometrics);
jest.mock('react-native-keychain', () => require('./phone').keychain);
jest.mock('react-native-background-fetch', () => require('./phone').backgroundFetch);
jest.mock('@react-native-community/netinfo', () => require('./phone').netInfo);
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-simple-toast', () => ({ show: text => require('./phone').phone.toasts.push(text) }));
jest.mock('@notifee/react-native', () => ({
  ...require('@notifee/react-native/jest-mock'),
  __esModule: true,
  default: require('./phone').notifee,
}));
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('@react-native-clipboard/clipboard', () => require('@react-native-clipboard/clipboard/jest/clipboard-mock'));
jest.mock('react-native-device-info', () => require('react-native-device-info/jest/react-native-device-info-mock'));
jest.mock('react-native-permissions', () => ({
  ...require('react-native-permissions/mock'),
  request: require('./phoneFiles').askForCamera,
}));
jest.mock('react-native-image-picker', () => require('./phoneFiles').imagePicker);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-blob-util', () => require('./phoneFiles').blobUtil);
jest.mock('@react-native-documents/picker', () => require('./phoneFiles').documentPicker);
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), setTag: jest.fn(), captureException: jest.fn() }));
jest.mock('socket.io-client', () => ({
  io: (_, options) => require('./network').network.backend.stream.connect(options),
}));

// A phone's forms hold a file by its address.
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;

require('../../support/hermes').removeWhatHermesLacks(Intl);

// The preset reports a made-up version, which sends React Navigation down a deprecated path.
const { NativeModules, Platform, ReactNativeVersion } = require('react-native');
jest
  .spyOn(Platform, 'constants', 'get')
  .mockReturnValue({ ...Platform.constants, reactNativeVersion: ReactNativeVersion });

Object.assign(NativeModules, require('./phone').ownModules);
