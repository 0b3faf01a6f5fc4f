import { platformAuthenticatorIsAvailable, startAuthentication, startRegistration } from '@simplewebauthn/browser';
import { api } from '../api';
import { deviceName } from './build';
import { deviceStorage } from './storage';

const IP_ADDRESS = /^[\d.]+$|:/;
// A browser does not list its passkeys, so this holds the ids of some keys, at least one of which is here.
const CANDIDATES = 'passkeyCandidates';

const noteCandidates = keys =>
  deviceStorage.write(
    CANDIDATES,
    keys.filter(key => key.method === 'passkey').map(key => key.id),
  );

/** The desktop's means of approval: a passkey. */
export const approvalKey = {
  method: 'passkey',

  // Browsers refuse passkeys to a page that was opened by its IP address.
  kind: async () =>
    !IP_ADDRESS.test(location.hostname) && (await platformAuthenticatorIsAvailable()) ? 'passkey' : null,

  isEnrolled: async ({ passkey_options }) => Boolean(passkey_options),

  async isAmong(keys) {
    const ids = (await deviceStorage.read(CANDIDATES)) ?? [];
    return ids.length > 0 && ids.every(id => keys.some(key => key.id === id));
  },

  async enrol(password) {
    const { options } = await api.post('/me/passkeys/options', { password });
    try {
      const credential = await startRegistration({ optionsJSON: options });
      const key = await api.post('/me/passkeys', { challenge: options.challenge, credential, name: deviceName() });
      await noteCandidates([key]);
      return key;
    } catch (error) {
      if (error.name === 'NotAllowedError') return null;
      if (error.code !== 'ERROR_AUTHENTICATOR_PREVIOUSLY_REGISTERED') throw error;
      await noteCandidates((await api.get('/me/keys')).items);
      return { method: 'passkey' };
    }
  },

  // A browser does not say whether the user backed out or has no passkey here, so both are thrown.
  sign: async ({ challenge, passkey_options }) => ({
    method: 'passkey',
    challenge,
    credential: await startAuthentication({ optionsJSON: passkey_options }),
  }),
};
