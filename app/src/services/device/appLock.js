import { NativeModules, Platform } from 'react-native';
import Biometrics from 'react-native-biometrics';

const ANDROID_11 = 30;

// The passcode may open the app, as it opens the phone. It never approves anything.
const sensor = new Biometrics({ allowDeviceCredentials: true });

const sensorLock = {
  isSet: async () => (await sensor.isSensorAvailable()).available,
  confirm: async prompt => (await sensor.simplePrompt(prompt)).success,
};

// Before Android 11 the library ignores a PIN, so the system's own lock screen is asked.
const lock = () => (Platform.OS === 'android' && Platform.Version < ANDROID_11 ? NativeModules.ScreenLock : sensorLock);

const no = () => false;

export const appLock = {
  isAvailable: () => lock().isSet().catch(no),
  /** Resolves to whether the phone's owner answered. */
  ask: prompt => lock().confirm(prompt).catch(no),
};
