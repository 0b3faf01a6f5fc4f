import { CODE_MINUTES } from '#core/auth/schemas';
import { COOLING_OFF_HOURS } from '#core/auth/security';
import { DAY_MS, formatSydneyTime } from '#core/calendar/dates';

const HOLD = `For the next ${COOLING_OFF_HOURS} hours, withdrawals, anything else that would leave your accounts, and orders far from the market price are blocked.`;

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
    HOLD,
    'If this was not you, secure your e-mail account, then reset your Brolga password again.',
  ].join('\n\n'),
};

// The old mailbox may be in other hands, so it learns only enough to recognise the new one.
const masked = email => email.replace(/(?<=.).*(?=@)/, '***');

export const emailChanged = email => ({
  subject: 'Your Brolga e-mail address was changed',
  text: [
    `Your login has moved to ${masked(email)}. This address cannot sign in, and the codes and invitations that were sent to it do not work.`,
    HOLD,
    'If this was not you, contact us at once.',
  ].join('\n\n'),
});

// Whoever signs in chooses the name, so it can carry no link, second paragraph or number that reads like a code.
const plainName = name =>
  name
    .replace(/[^\p{L}\p{N} ()'’,-]|\d{5,}/gu, ' ')
    .replace(/ +/g, ' ')
    .trim()
    .slice(0, 40);

export const newDevice = ({ name = 'Unnamed device', address, at }) => ({
  subject: 'A new device signed in to Brolga',
  text: [
    'Your login was used on a device that we have not seen before.',
    `Device: ${plainName(name)}\nTime: ${formatSydneyTime(at)}\nInternet address: ${address}`,
    IF_NOT_YOU,
  ].join('\n\n'),
  // Mail that expires shares the codes' fast lane, so this never arrives after a code that was asked for later.
  expiresAt: new Date(Date.now() + 7 * DAY_MS),
});

export const recoveryCodeUsed = left => ({
  subject: 'A Brolga recovery code was used',
  text: `One of your recovery codes was used, which leaves ${left}. You can make new ones in Settings, under Security.\n\nIf this was not you, contact us at once.`,
});

export const WRONG_AUTHENTICATOR_CODES = {
  subject: 'Wrong authenticator codes were tried on your Brolga login',
  text: 'Someone who has your password, your mailbox or one of your devices entered several wrong codes.\n\nIf this was not you, change your Brolga password and secure your e-mail account.',
};
