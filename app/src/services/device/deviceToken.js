import * as Keychain from 'react-native-keychain';

const service = 'au.com.brolga.device';
const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

/** How the server knows this phone again. It outlasts a sign-out, and losing it only makes the phone a new device. */
export const deviceToken = {
  read: async () => (await Keychain.getGenericPassword({ service }).catch(() => null))?.password,
  keep: async token => token && Keychain.setGenericPassword('device', token, { service, accessible }).catch(() => {}),
};
