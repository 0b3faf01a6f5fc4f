const STATUS = /^5\d\d[ -]+#?(5\.\d{1,3}\.\d{1,3})\b/;
// RFC 3463 and RFC 7505: no such mailbox, a malformed address, a mailbox that has moved, a domain that takes no mail.
const BAD_MAILBOX = ['5.1.1', '5.1.3', '5.1.6', '5.1.10'];
const SAYS_NO_MAILBOX = /\b(user unknown|unknown user|no such (user|mailbox|recipient))\b/i;
// Servers hold back their objections to the sender or the client until they hear a recipient.
const BLAMES_US = /\b(sender|relaying|authenticat\w+)\b/i;

/** Whether the mail server said that the mailbox does not exist. Its reply code alone cannot: 550 also refuses to relay. */
export function isBadRecipient({ command, response = '' }) {
  const words = response.replace(/\S*@\S*/g, '');
  if (command !== 'RCPT TO' || !response.startsWith('5') || BLAMES_US.test(words)) return false;
  const status = response.match(STATUS)?.[1];
  return status ? BAD_MAILBOX.includes(status) : SAYS_NO_MAILBOX.test(words);
}
