import i18next from 'i18next';
import Biometrics from 'react-native-biometrics';
import { api } from '../api';

// Without the passcode fallback, after which signing would fail anyway.
const sensor = new Biometrics();

/** The phone's means of approval: a key in its secure hardware that signs only after a face or fingerprint. */
export const approvalKey = {
  method: 'device_key',

  /** `FaceID`, `TouchID` or `Biometrics`, or null on a phone that has none set up. */
  async kind() {
    const { available, biometryType } = await sensor.isSensorAvailable();
    return available ? biometryType : null;
  },

  isEnrolled: async ({ has_device_key }) => has_device_key && (await sensor.biometricKeysExist()).keysExist,

  /** Gives the new key, or null if the user backs out. */
  async enrol(password) {
    const { publicKey } = await sensor.createKeys();
    return api.post('/me/device-keys', { password, public_key: publicKey }).catch(async error => {
      // The server would refuse everything that this key signed.
      await sensor.deleteKeys();
      throw error;
    });
  },

  /** Gives an approval, or null if the user backs out. */
  async sign({ challenge }, promptMessage) {
    const cancelButtonText = i18next.t('kit:cancel');
    const { success, signature } = await sensor.createSignature({
      payload: challenge,
      promptMessage,
      cancelButtonText,
    });
    return success ? { method: 'device_key', challenge, signature } : null;
  },
};
