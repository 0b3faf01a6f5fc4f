import Biometrics from 'react-native-biometrics';

// The passcode may open the app, as it opens the phone. It never approves anything.
const sensor = new Biometrics({ allowDeviceCredentials: true });

export const appLock = {
  isAvailable: () =>
    sensor.isSensorAvailable().then(
      ({ available }) => available,
      () => false,
    ),
  /** Resolves to whether the phone's owner answered. */
  ask: prompt =>
    sensor.simplePrompt(prompt).then(
      ({ success }) => success,
      () => false,
    ),
};
