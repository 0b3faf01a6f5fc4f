import { CODE_MINUTES } from '#core/auth/schemas';

export const IF_NOT_YOU =
  'If this was not you, choose "Forgot password" on the sign-in screen now. That signs out every device.';

export const codeMail = (subject, use) => code => ({
  subject,
  text: [
    `Your code is ${code}`,
    `Enter it to ${use}. It works once, for ${CODE_MINUTES} minutes.`,
    'Nobody from Brolga will ever ask you for it. If you did not ask for a code, you can ignore this message.',
  ].join('\n\n'),
});

const alreadyRegistered = () => ({
  subject: 'You already have a Brolga login',
  text: 'Someone tried to sign up with this address, which already has a Brolga login.\n\nIf it was you, sign in instead, or choose "Forgot password". Otherwise there is nothing to do.',
});

const noMail = () => undefined;

/** What a request for a code sends to an address with a login, and to one without. */
export const CODE_MAILS = {
  sign_in: { known: codeMail('Your Brolga sign-in code', 'sign in'), unknown: noMail },
  sign_up: { known: alreadyRegistered, unknown: codeMail('Confirm your e-mail for Brolga', 'finish signing up') },
  reset: { known: codeMail('Reset your Brolga password', 'choose a new password'), unknown: noMail },
};

export const PASSWORD_CHANGED = {
  subject: 'Your Brolga password was changed',
  text: `Your password was changed, and your other devices were signed out.\n\n${IF_NOT_YOU}`,
};

export const PASSWORD_RESET = {
  subject: 'Your Brolga password was reset',
  text: [
    'Your password was reset. Every device was signed out, and your biometric keys, passkeys and report links no longer work.',
    'For the next 24 hours, withdrawals and orders far from the market price are blocked.',
    'If this was not you, secure your e-mail account, then reset your Brolga password again.',
  ].join('\n\n'),
};
