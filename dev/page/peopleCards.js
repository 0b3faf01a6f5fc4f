import { html } from 'hono/html';
import { formatSydneyTime } from '#core/calendar/dates';
import { describeMail } from '../controls/people.js';
import { card, form, list, live, row } from './widgets.js';

const MAIL_SHOWN = 10;
const ACCOUNT_TYPES = Object.entries({ individual: 'Individual', smsf: 'SMSF', trust: 'Trust', company: 'Company' });

export function loginsCard({ logins }) {
  const rows = Object.values(logins).map(({ label, email, password, note }) =>
    row(label, html`<code>${email}</code> <code>${password}</code> ${note}`),
  );
  return card(
    { title: 'Test logins', about: 'Sign in with one of these, or make a verified investor with an empty history.' },
    list(rows, 'This sandbox was started without test logins.'),
    form({
      method: 'POST',
      path: '/investors',
      submit: 'Make an investor',
      done: 'Sign in as {email} with the password {password}',
      fields: [
        { name: 'account_type', label: 'Account', options: ACCOUNT_TYPES },
        ...['AUD', 'USD'].map(currency => ({
          name: `cash.${currency}`,
          label: `${currency} cash`,
          value: '10000',
          inputmode: 'decimal',
        })),
        { name: 'crypto', label: 'Crypto', type: 'checkbox' },
        { name: 'options', label: 'Options', type: 'checkbox' },
      ],
    }),
    form({
      method: 'POST',
      path: '/reviewers',
      submit: 'Make a second reviewer',
      done: 'Sign in at /console as {email} with the password {password}',
      fields: [],
    }),
  );
}

export const authenticatorCard = () =>
  card(
    {
      title: 'Authenticator app',
      about: 'Stands in for the one on a phone. Keep the key: a new device needs a code too.',
    },
    form({
      method: 'POST',
      path: '/authenticator-codes',
      submit: 'Show its code',
      done: 'The code is {code}',
      fields: [{ name: 'key', label: 'Key' }],
    }),
  );

const letter = ({ id, at, to, subject, text, attachments }) =>
  html`<details id="mail-${id}">
    <summary>${row(subject, `${to.join(', ')} · ${formatSydneyTime(at)}`)}</summary>
    <pre>${text}</pre>
    ${attachments.map(({ filename, url }) => html`<a class="button" href="${url}">${filename}</a>`)}
  </details>`;

export const mailCard = ({ mailbox }) =>
  card(
    { title: 'Caught mail', about: 'Nothing leaves this machine. Sign-in codes and trade confirmations arrive here.' },
    live(
      'mail',
      list(
        mailbox.list().slice(0, MAIL_SHOWN).map(describeMail).map(letter),
        'No mail yet. Ask for a sign-in code in the app.',
      ),
    ),
  );
