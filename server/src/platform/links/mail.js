import fs from 'node:fs';
import { createWorkerPool, isLoopback } from '#platform/runtime';

const WORKER = new URL('./mailWorker.js', import.meta.url);

/** SMTP to BROLGA_SMTP_URL. A server on another machine is reached only over verified TLS, whatever the URL asks. */
export function smtpOptions({ BROLGA_SMTP_URL, BROLGA_SMTP_CA_FILE }) {
  const url = new URL(BROLGA_SMTP_URL);
  const secure = url.protocol === 'smtps:';
  const isLocal = isLoopback(url.hostname);
  return {
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port || (secure ? 465 : 587)),
    auth: url.username ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) } : undefined,
    secure,
    requireTLS: !isLocal,
    ignoreTLS: isLocal,
    tls: { rejectUnauthorized: true, ca: BROLGA_SMTP_CA_FILE && fs.readFileSync(BROLGA_SMTP_CA_FILE, 'utf8') },
  };
}

/** Mail is encoded and sent on a thread of its own. */
export function createMailLink({ settings, log }) {
  const options = smtpOptions(settings);
  const worker = createWorkerPool({ log }, { atOnce: 20 });
  return {
    async send({ to, ...content }) {
      // As an object, the address is never read as a list of recipients.
      const message = { ...content, from: settings.BROLGA_MAIL_FROM, to: { address: to } };
      const failure = await worker.run(WORKER, 'send', [options, message]);
      if (failure) throw Object.assign(new Error(), failure);
    },
    close: worker.stop,
  };
}
