import { NativeModules, Platform } from 'react-native';

const picker = () => ({ open: jest.fn(async () => ({ action: 'dismissedAction' })) });

// Jest's preset fakes only the native modules of iOS.
if (Platform.OS === 'android') {
  Object.assign(NativeModules, {
    RNCDatePicker: picker(),
    RNCTimePicker: picker(),
    RNCMaterialDatePicker: picker(),
    RNCMaterialTimePicker: picker(),
  });
}
