import { once } from 'node:events';
import nodemailer from 'nodemailer';
import { SMTPServer } from 'smtp-server';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { smtpOptions } from '../../../server/src/links/mail.js';
import { startTestSandbox } from '../../support/sandbox.js';

let brolga;
beforeAll(async () => {
  brolga = await startTestSandbox({ env: { BROLGA_LOG_LEVEL: 'silent' } });
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => brolga.close());

const send = (to, more) => brolga.ctx.mail.send({ to, subject: 'Hello', text: 'Hello', ...more });
const waiting = () => brolga.ctx.db.models.OutboxMail.count();
const refuseWith = reply =>
  vi.spyOn(brolga.ctx.links.mail, 'send').mockRejectedValue(Object.assign(new Error('Refused'), reply));

test('mail outlasts a mail server that refuses it, and a restart, and arrives once', async () => {
  refuseWith({ command: 'AUTH PLAIN', responseCode: 535 });
  await send('patient@example.com');
  await brolga.settle();
  expect(await waiting()).toBe(1);

  await brolga.restart();
  await brolga.ctx.db.query('UPDATE mail_outbox SET due_at = $1', [new Date()]);
  await brolga.settle();
  expect([(await brolga.mail('patient@example.com')).length, await waiting()]).toEqual([1, 0]);
});

test('mail is dropped if its change was undone, its code has expired or its mailbox does not exist', async () => {
  const undone = brolga.ctx.db.transaction(() =>
    send('never@example.com').then(() => Promise.reject(new Error('Undone'))),
  );
  await expect(undone).rejects.toThrow('Undone');
  await send('never@example.com', { expiresAt: new Date(0) });
  await brolga.settle();
  refuseWith({ command: 'RCPT TO', responseCode: 550 });
  await send('never@example.com');
  await brolga.settle();
  expect([await brolga.mail('never@example.com'), await waiting()]).toEqual([[], 0]);
});

test("users' text in a subject stays in the subject", async () => {
  await send('named@example.com', { subject: '王 & <b>Zoë</b>\r\nBcc: other@example.com' });
  await brolga.settle();
  expect(await brolga.mail('named@example.com')).toMatchObject([{ subject: '王 & <b>Zoë</b> Bcc: other@example.com' }]);
  expect(await brolga.mail('other@example.com')).toEqual([]);
});

test.each([
  ['offers no TLS', { disabledCommands: ['STARTTLS'] }, /STARTTLS/],
  ['has a certificate that nobody vouches for', {}, /certificate/],
])('a remote mail server that %s is sent nothing', async (_, options, reason) => {
  // smtp-server warns of its built-in certificate, which is just the kind wanted here.
  vi.spyOn(console, 'error').mockReturnValue();
  const peer = new SMTPServer({ authOptional: true, disableReverseLookup: true, ...options }).on('error', () => {});
  await once(peer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise(resolve => peer.close(resolve)));
  const remote = smtpOptions({
    BROLGA_SMTP_URL: 'smtp://mail.example.com?ignoreTLS=true&tls.rejectUnauthorized=false',
  });
  const transport = nodemailer.createTransport({ ...remote, host: '127.0.0.1', port: peer.server.address().port });
  await expect(transport.verify()).rejects.toThrow(reason);
});
