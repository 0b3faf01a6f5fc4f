// Sends Brolga's mail through Postfix. `npm run test:mail` gives both a network that has only loopback in it.
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { SETTINGS } from '../../server/src/areas.js';
import { createServer } from '../../server/src/createServer.js';
import { createMailLink } from '../../server/src/platform/links/mail.js';
import { readSettings } from '../../server/src/platform/runtime/settings.js';
import { freshDatabase } from '../support/freshDatabase.js';
import { eventually } from '../support/processes.js';
import { preparePostfix } from './postfix.js';

const CUSTOMER = 'sam@customer.test';
const MISCONFIGURATIONS = [
  ['refuses to relay', /550 5\.7\.1 .*Relay access denied/, 'mynetworks=', 'relay_domains_reject_code=550'],
  ['does not know the sender', /550 5\.1\.0 .*Sender address rejected/, 'smtpd_reject_unlisted_sender=yes'],
  ['offers no STARTTLS', /502 5\.5\.1/, 'smtpd_tls_security_level=none'],
];

const postfix = preparePostfix();
const database = await freshDatabase('');
const env = { ...database.env, ...postfix.env, BROLGA_MAIL_FROM: 'hello@brolga.test', BROLGA_LOG_LEVEL: 'error' };
const settings = readSettings(SETTINGS, env, { allowMissing: true });
const ctx = await createServer({
  settings,
  clock: { now: () => new Date() },
  createLinks: given => ({ venues: {}, mail: createMailLink(given) }),
});

const operate = async name => (await ctx.operations.run(name, {}, { actor: 'test' })).message;
const copiesOf = async subject => (await postfix.delivered()).filter(mail => mail.subject === subject);
const arrivalOf = subject => eventually(async () => (await copiesOf(subject))[0], 20_000);

async function send(mail) {
  await ctx.mail.send({ to: CUSTOMER, text: 'Hello', ...mail });
  await ctx.jobs.step('mail');
}

async function deliversWhole() {
  const subject = 'Confirmation for Zoë 王';
  const text = `Bought\n.\n..and ${'more '.repeat(300)}€`;
  const content = randomBytes(100_000);
  await send({ subject, text, attachments: [{ filename: 'trade.pdf', contentType: 'application/pdf', content }] });
  const mail = await arrivalOf(subject);
  assert.match(mail.headers.find(({ key }) => key === 'received').value, /using TLSv1\.[23]/);
  assert.equal(mail.text.trim(), text);
  assert.ok(content.equals(Buffer.from(mail.attachments[0].content)));
  console.log('A message and its attachment arrive whole over STARTTLS.');
}

async function dropsBadRecipient() {
  await send({ to: 'nobody@brolga.test', subject: 'For nobody' });
  await eventually(() => /550 5\.1\.1 <nobody@brolga\.test>/.test(postfix.log()), 20_000);
  assert.equal(await ctx.db.models.OutboxMail.count(), 0);
  console.log('A message for a mailbox that does not exist is dropped.');
}

async function outlasts([fault, reply, ...changes]) {
  postfix.restart(...changes);
  // The first try may meet a connection to the server that has just stopped.
  await send({ subject: fault });
  await operate('retry-mail').then(() => ctx.jobs.step('mail'));
  assert.match(await operate('stuck-mail'), reply);
  assert.deepEqual(await copiesOf(fault), []);

  postfix.restart();
  await operate('retry-mail').then(() => ctx.jobs.step('mail'));
  await arrivalOf(fault);
  assert.equal(await operate('stuck-mail'), 'No mail is stuck.');
  console.log(`While the server ${fault} a message is kept and shown as stuck, and afterwards it arrives.`);
}

try {
  postfix.restart();
  await deliversWhole();
  await dropsBadRecipient();
  for (const misconfiguration of MISCONFIGURATIONS) await outlasts(misconfiguration);
  assert.equal((await postfix.delivered()).length, 1 + MISCONFIGURATIONS.length);
} catch (error) {
  console.error(postfix.log());
  throw error;
} finally {
  postfix.remove();
  await ctx.close();
  await database.remove();
}
