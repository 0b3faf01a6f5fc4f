import * as Keychain from 'react-native-keychain';
import { deviceStorage } from './storage';

const service = 'au.com.brolga.session';

// Readable after the first unlock, because background fetch runs while the phone is locked.
const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

const write = pair => Keychain.setGenericPassword('tokens', JSON.stringify(pair), { service, accessible });

/** Both tokens, in the keychain. */
export const tokenVault = {
  requestFields: {},
  write,
  async open(pair) {
    await write(pair);
    await deviceStorage.write('hasSignedIn', true);
  },
  async read() {
    // iOS keeps keychain entries after an uninstall. A new install must not inherit that sign-in.
    if (!(await deviceStorage.read('hasSignedIn'))) return null;
    const entry = await Keychain.getGenericPassword({ service });
    return entry ? JSON.parse(entry.password) : null;
  },
  clear: () => Keychain.resetGenericPassword({ service }),
  exclusively: work => work(),
};
