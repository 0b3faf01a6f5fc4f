import { z } from 'zod';
import { deliverDueMail } from './deliver.js';
import { models } from './models.js';
import { addStuckMailRoute, mailOperations } from './stuckMail.js';

const KEEP_TRYING_MS = 7 * 24 * 3600_000;

const packAttachment = ({ filename, content, contentType }) => ({
  filename,
  contentType,
  content: Buffer.from(content).toString('base64'),
  encoding: 'base64',
});

const outboxRow = ({ to, subject, text, attachments = [], expiresAt }) => ({
  message: { to, subject, text, attachments: attachments.map(packAttachment) },
  attempts: 0,
  due_at: new Date(),
  expires_at: expiresAt ?? new Date(Date.now() + KEEP_TRYING_MS),
  is_perishable: Boolean(expiresAt),
});

/** Mail is stored with the change that caused it, and sent once that has committed. */
export const mailArea = {
  name: 'mail',
  needs: ['db', 'restoreHold', 'jobs', 'http', 'links'],
  models,
  operations: mailOperations,
  settings: {
    BROLGA_SMTP_URL: z
      .url({ protocol: /^smtps?$/ })
      .describe('The mail server, as smtp://user:password@host:587 or smtps://user:password@host:465'),
    BROLGA_SMTP_CA_FILE: z.string().optional().describe("The authority that signed the mail server's certificate"),
    BROLGA_MAIL_FROM: z.string().includes('@').describe('The sender of all mail, such as Brolga <hello@example.com>'),
  },
  setup(ctx) {
    const { OutboxMail } = ctx.db.models;
    addStuckMailRoute(ctx);
    ctx.jobs.add({ name: 'mail', everyMs: 5000, run: () => deliverDueMail(ctx) });

    async function sendAll(mails) {
      if (mails.length === 0) return;
      await ctx.db.insertRows('mail_outbox', mails.map(outboxRow));
      ctx.jobs.wake('mail');
    }

    ctx.hooks.on({
      eraseUser: user => OutboxMail.destroy({ where: { message: { to: user.email } } }),
      stop: () => ctx.links.mail?.close(),
    });

    return {
      sendAll,
      send: mail => sendAll([mail]),
      write(book, mail) {
        book.insert('mail_outbox', outboxRow(mail));
        book.announce('wake_job', 'mail');
      },
    };
  },
};
