export const strings = {
  title: 'Approve',
  password: 'Password',
  approve: 'Approve',
  enterPassword: 'Enter your password to approve.',
  kinds: { FaceID: 'Face ID', TouchID: 'Touch ID', Biometrics: 'biometrics', passkey: 'a passkey' },
  enrol: {
    title: 'Set up {{kind}}',
    message: 'On this device you approve orders and withdrawals with {{kind}}. Enter your password once to set it up.',
    confirm: 'Continue',
    failed: 'This device could not set up {{kind}}. Check its security settings and try again.',
  },
  failed: {
    title: 'Not approved',
    passkey: 'Nothing was sent. If your passkey is on another computer, you can set one up here.',
    device_key: 'Nothing was sent. If you have changed the faces or fingerprints on this phone, set it up again.',
    retry: 'Try again',
  },
};
