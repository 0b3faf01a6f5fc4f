import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { sandboxFile } from '../store/files.js';
import { openJournal } from '../store/journal.js';

const MOST_KEPT = 2000;

/** An SMTP server on loopback that keeps the latest mail instead of delivering it. */
export async function startMailCatcher({ dataDir, clock }) {
  const journal = openJournal(sandboxFile(dataDir, 'mail.journal'), { isSynced: false });
  const caught = journal.table('mail');
  let lastId = caught.keys().at(-1) ?? 0;

  async function keep(stream, { envelope }) {
    const { subject, text, attachments } = await PostalMime.parse(await buffer(stream), {
      attachmentEncoding: 'base64',
    });
    lastId += 1;
    caught.set(lastId, {
      id: lastId,
      at: clock.now().toISOString(),
      to: envelope.rcptTo.map(({ address }) => address.toLowerCase()),
      subject: subject ?? '',
      text: text ?? '',
      attachments: attachments.map(({ filename, mimeType, content }) => ({ filename, type: mimeType, content })),
    });
    caught.delete(lastId - MOST_KEPT);
    journal.commit();
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, session, done) => keep(stream, session).then(() => done(), done),
  });
  // A sender that hangs up halfway tries again by itself.
  smtp.on('error', () => {});
  smtp.server.on('connection', socket => socket.setNoDelay());
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    get: id => caught.get(id),
    /** Newest first. */
    list: to =>
      caught
        .values()
        .filter(mail => !to || mail.to.includes(to.trim().toLowerCase()))
        .reverse(),
    async close() {
      await new Promise(resolve => smtp.close(resolve));
      journal.close();
    },
  };
}
