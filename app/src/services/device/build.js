import DeviceInfo from 'react-native-device-info';

// Babel writes these settings into the bundle. Debug builds reach a sandbox on the developer's machine.
const configuredUrl = process.env.BROLGA_SERVER_URL || (__DEV__ ? 'http://localhost:3000' : '');
if (!__DEV__ && !configuredUrl.startsWith('https://')) throw new Error('BROLGA_SERVER_URL must start with https://');

export const serverUrl = configuredUrl.replace(/\/+$/, '');
export const appVersion = () => `${DeviceInfo.getVersion()} (${DeviceInfo.getBuildNumber()})`;
export const deviceName = () =>
  `${DeviceInfo.getModel()}, ${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`;
