import fs from 'node:fs';
import nodemailer from 'nodemailer';
import { isLoopback } from '#platform/runtime';

const TIMEOUT_MS = 15_000;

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
    tls: { rejectUnauthorized: true, ca: BROLGA_SMTP_CA_FILE && fs.readFileSync(BROLGA_SMTP_CA_FILE) },
  };
}

export function createMailLink(settings) {
  const transport = nodemailer.createTransport({
    ...smtpOptions(settings),
    pool: true,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return {
    // As an object, the address is never read as a list of recipients.
    send: ({ to, ...message }) =>
      transport.sendMail({ ...message, from: settings.BROLGA_MAIL_FROM, to: { address: to } }),
    close: () => transport.close(),
  };
}
