import nodemailer from 'nodemailer';

const TIMEOUT_MS = 15_000;

let transport;

/** Gives the failure, if any, as plain data: an error loses its fields on the way between threads. */
export async function send(smtpOptions, message) {
  transport ??= nodemailer.createTransport({
    ...smtpOptions,
    pool: true,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  try {
    await transport.sendMail(message);
    return null;
  } catch ({ message: reason, code, command, response, responseCode }) {
    return { message: reason, code, command, response, responseCode };
  }
}
