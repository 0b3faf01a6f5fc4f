import DeviceInfo from 'react-native-device-info';

// Babel writes the address into the bundle, and refuses to build a release with any but an https:// one.
export const serverUrl = (process.env.BROLGA_SERVER_URL || 'http://localhost:3000').replace(/\/+$/, '');
export const appVersion = () => `${DeviceInfo.getVersion()} (${DeviceInfo.getBuildNumber()})`;
export const deviceName = () =>
  `${DeviceInfo.getModel()}, ${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`;
