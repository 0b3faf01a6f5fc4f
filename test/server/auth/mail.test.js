import { once } from 'node:events';
import nodemailer from 'nodemailer';
import { SMTPServer } from 'smtp-server';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { smtpOptions } from '../../../server/src/platform/links/mail.js';
import { releaseHold } from '../../../server/src/office/restore/operations.js';
import { placeHold } from '../../../server/src/office/restore/sql.js';
import { signedInReviewer } from '../../support/reviewer.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';

const METRICS_TOKEN = 'a-token-for-the-metrics';
const NO_RELAY = { command: 'RCPT TO', responseCode: 550, response: '550 relay not permitted' };
let brolga, reviewer;
beforeAll(async () => {
  brolga = await startTestSandbox({ env: { BROLGA_LOG_LEVEL: 'silent', BROLGA_METRICS_TOKEN: METRICS_TOKEN } });
  reviewer = await signedInReviewer(brolga);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => brolga.close());

const send = (to, more) => brolga.ctx.mail.send({ to, subject: 'Hello', text: 'Hello', ...more });
const waiting = () => brolga.ctx.db.models.OutboxMail.count();
const stuck = async () => accepted(await reviewer.get('/console/stuck-mail')).items;
const retry = input => reviewer.run('retry-mail', input).then(accepted).then(brolga.settle);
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
  refuseWith({ command: 'RCPT TO', response: '550 5.1.1 User unknown' });
  await send('never@example.com');
  await brolga.settle();
  expect([await brolga.mail('never@example.com'), await waiting()]).toEqual([[], 0]);
});

test('refused mail is shown to operations, and kept past its seven days until they retry or discard it', async () => {
  const refusing = refuseWith(NO_RELAY);
  await send('kept@example.com');
  await send('unwanted@example.com');
  await brolga.settle();
  const [kept, unwanted] = await stuck();
  expect(kept).toMatchObject({ to: 'kept@example.com', state: 'retrying', failure: NO_RELAY.response });
  const metrics = await fetch(`${brolga.url}/metrics`, { headers: { Authorization: `Bearer ${METRICS_TOKEN}` } });
  expect(await metrics.text()).toContain('brolga_stuck_mail 2');

  await brolga.ctx.db.models.OutboxMail.update({ expires_at: new Date(0) }, { where: {} });
  await retry();
  expect((await stuck()).map(mail => mail.state)).toEqual(['stopped', 'stopped']);

  refusing.mockRestore();
  await retry({ id: kept.id });
  accepted(await reviewer.run('discard-mail', { id: unwanted.id }));
  expect((await reviewer.run('retry-mail', { id: unwanted.id })).status).toBe(404);
  expect([(await brolga.mail(kept.to)).length, await brolga.mail(unwanted.to), await waiting()]).toEqual([1, [], 0]);
});

test('a retry leaves alone the mail that a restore holds, which goes on release however old it is', async () => {
  const refusing = refuseWith(NO_RELAY);
  await send('held@example.com');
  await brolga.settle();
  await placeHold(brolga.ctx.db);
  await brolga.ctx.db.models.OutboxMail.update({ expires_at: new Date(0) }, { where: {} });
  refusing.mockRestore();
  await retry();
  expect(await stuck()).toMatchObject([{ state: 'held' }]);
  await releaseHold(brolga.ctx);
  await brolga.settle();
  expect(await brolga.mail('held@example.com')).toHaveLength(1);
});

test('a process that was held up leaves the rest of its batch to the one that took it over', async () => {
  const { db, links, mail } = brolga.ctx;
  const sending = vi.spyOn(links.mail, 'send');
  sending.mockImplementationOnce(() => db.models.OutboxMail.increment('attempts', { where: {} }));
  await mail.sendAll(['First', 'Second'].map(subject => ({ to: 'slow@example.com', subject, text: subject })));
  await brolga.settle();
  expect([sending.mock.calls.length, await db.models.OutboxMail.destroy({ where: {} })]).toEqual([1, 1]);
});

test('a backlog of mail gives way to orders, and one of sign-in codes does not', async () => {
  const givingWay = vi.spyOn(brolga.ctx.jobs, 'giveWay');
  async function sendMany(more) {
    await brolga.ctx.mail.sendAll(
      Array.from({ length: 21 }, (_, n) => ({ to: `many${n}@example.com`, subject: 'Hello', text: 'Hello', ...more })),
    );
    await brolga.settle();
    return [givingWay.mock.calls.length, await waiting()];
  }
  expect(await sendMany({ expiresAt: new Date(Date.now() + 600_000) })).toEqual([0, 0]);
  brolga.ctx.jobs.noteQueue(10);
  expect(await sendMany()).toEqual([1, 0]);
  expect(await brolga.mail('many20@example.com')).toHaveLength(2);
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
