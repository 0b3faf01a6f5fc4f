import i18next from 'i18next';
import { NativeModules, Platform } from 'react-native';
import Biometrics from 'react-native-biometrics';
import { store } from '../../store';
import { api } from '../api';
import { deviceStorage } from './storage';

const ENROLLED_STATE = 'enrolledBiometrics';

// Without the passcode fallback, after which signing would fail anyway.
const sensor = new Biometrics();

// Android ends the key when a face or finger is added. On iOS the library's key accepts the newcomer.
const biometricState = async () => (Platform.OS === 'ios' ? NativeModules.BrolgaDevice.biometricState() : null);
const hasSameBiometrics = async () => (await biometricState()) === (await deviceStorage.read(ENROLLED_STATE));

const isLocked = () => store.getState().session.isLocked;

/** The phone's means of approval: a key in its secure hardware that signs only after a face or fingerprint. */
export const approvalKey = {
  method: 'device_key',

  /** `FaceID`, `TouchID` or `Biometrics`, or null on a phone that has none set up. */
  async kind() {
    const { available, biometryType } = await sensor.isSensorAvailable();
    return available ? biometryType : null;
  },

  isEnrolled: async ({ has_device_key }) =>
    has_device_key && (await sensor.biometricKeysExist()).keysExist && hasSameBiometrics(),

  isAmong: async keys => keys.some(key => key.is_current) && hasSameBiometrics(),

  /** Gives the new key, or null if the user backs out. */
  async enrol(password) {
    const state = await biometricState();
    const { publicKey } = await sensor.createKeys();
    const key = await api.post('/me/device-keys', { password, public_key: publicKey }).catch(async error => {
      // The server would refuse everything that this key signed.
      await sensor.deleteKeys();
      throw error;
    });
    await deviceStorage.write(ENROLLED_STATE, state);
    return key;
  },

  /** Gives an approval, or null if the user backs out or the app has locked. */
  async sign({ challenge }, promptMessage) {
    if (isLocked()) return null;
    const cancelButtonText = i18next.t('kit:cancel');
    const { success, signature } = await sensor.createSignature({
      payload: challenge,
      promptMessage,
      cancelButtonText,
    });
    return success && !isLocked() ? { method: 'device_key', challenge, signature } : null;
  },
};
