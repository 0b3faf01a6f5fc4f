import { expect, test } from 'vitest';
import { isBadRecipient } from './badRecipient.js';

test.each([
  ['550 5.1.1 <sender@example.com>: Recipient address rejected: User unknown in relay recipient table', true],
  ['550-5.1.1 That account does not exist.\n550 5.1.1 Check the address.', true],
  ['501 5.1.3 Bad recipient address syntax', true],
  ['556 5.1.10 That domain accepts no mail', true],
  ['550 No such user here', true],
  ['550 relay not permitted', false],
  ['550 5.7.1 Unable to relay', false],
  ['551 User not local', false],
  ['553 5.7.1 <brolga@example.com>: Sender address rejected: not owned by user', false],
  ['550 5.1.1 <brolga@example.com>: Sender address rejected: User unknown', false],
  ['550-Verification failed for <brolga@example.com>\n550-Unknown user\n550 Sender verify failed', false],
  ['550 5.1.2 <a@example.com>: Recipient address rejected: Domain not found', false],
  ['550 Unrouteable address', false],
  ['552 5.2.2 Mailbox full', false],
  ['450 4.1.1 <a@example.com>: Recipient address rejected: User unknown', false],
])('%j means a bad recipient: %s', (response, expected) => {
  expect(isBadRecipient({ command: 'RCPT TO', response })).toBe(expected);
  expect(isBadRecipient({ command: 'MAIL FROM', response })).toBe(false);
});
