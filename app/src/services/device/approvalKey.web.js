import { platformAuthenticatorIsAvailable, startAuthentication, startRegistration } from '@simplewebauthn/browser';
import { api } from '../api';
import { deviceName } from './build';

const IP_ADDRESS = /^[\d.]+$|:/;

/** The desktop's means of approval: a passkey. */
export const approvalKey = {
  method: 'passkey',

  // Browsers refuse passkeys to a page that was opened by its IP address.
  kind: async () =>
    !IP_ADDRESS.test(location.hostname) && (await platformAuthenticatorIsAvailable()) ? 'passkey' : null,

  isEnrolled: async ({ passkey_options }) => Boolean(passkey_options),

  async enrol(password) {
    const { options } = await api.post('/me/passkeys/options', { password });
    try {
      const credential = await startRegistration({ optionsJSON: options });
      return await api.post('/me/passkeys', { challenge: options.challenge, credential, name: deviceName() });
    } catch (error) {
      if (error.code === 'ERROR_AUTHENTICATOR_PREVIOUSLY_REGISTERED') return { method: 'passkey' };
      if (error.name === 'NotAllowedError') return null;
      throw error;
    }
  },

  // A browser does not say whether the user backed out or has no passkey here, so both are thrown.
  sign: async ({ challenge, passkey_options }) => ({
    method: 'passkey',
    challenge,
    credential: await startAuthentication({ optionsJSON: passkey_options }),
  }),
};
