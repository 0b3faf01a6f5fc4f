import { Linking, NativeModules, Platform } from 'react-native';

/** The link that opened the app, or null. iOS gives it to the scene, where React Native does not look. */
export const launchLink = () =>
  Platform.OS === 'ios' ? NativeModules.BrolgaDevice.launchLink() : Linking.getInitialURL();
