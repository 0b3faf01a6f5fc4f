import { describeConfirmation } from './describeConfirmation.js';
import { confirmationMail } from './formats.js';

/** The subject and text for each `{ row, account, holder, address }`. It takes and gives plain data, so it can run on any thread. */
export const wordMails = confirmations =>
  confirmations.map(({ row, address, ...parties }) => confirmationMail(describeConfirmation(row, parties), address));
