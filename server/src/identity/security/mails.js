import { codeMail } from '#identity/auth';

const notice = (subject, text) => ({ subject, text: `${text}\n\nIf this was not you, contact us at once.` });

export const newAddressCode = codeMail('Confirm your new e-mail for Brolga', 'move your Brolga login to this address');

export const addressTaken = () => ({
  subject: 'This address already has a Brolga login',
  text: 'Someone asked to move another Brolga login to this address. An address can have only one, so nothing has changed.\n\nIf it was you, choose a different address. Otherwise there is nothing to do.',
});

export const AUTHENTICATOR_ADDED = notice(
  'An authenticator app was added to your Brolga login',
  'A new device needs a code from that app, or one of your recovery codes, to sign in or reset your password.',
);

export const AUTHENTICATOR_REMOVED = notice(
  'The authenticator app was removed from your Brolga login',
  'A new device can sign in with your password, or with a code sent to this address. Your recovery codes do not work.',
);

export const RECOVERY_CODES_REPLACED = notice(
  'Your Brolga recovery codes were replaced',
  'New recovery codes were made for your login. The earlier ones do not work.',
);
