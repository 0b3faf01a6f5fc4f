import { pathTo } from '#core/paths';
import { invitesContact } from '#core/support';
import { isBadRecipient } from './badRecipient.js';
import { claimDueMail, moveOn } from './sql.js';

const BATCH = 20;
// No other process sends a claimed mail for this long. After a crash, it is then sent again.
const CLAIM_MS = 3 * 60_000;
const LONGEST_WAIT_MS = 15 * 60_000;
const LONGEST_FAILURE = 500;

const fromNow = ms => new Date(Date.now() + ms);

const withWayToHelp = (message, { BROLGA_PUBLIC_URL }) =>
  invitesContact(message.text)
    ? { ...message, text: `${message.text}\n\nHelp and complaints: ${BROLGA_PUBLIC_URL}${pathTo.help()}` }
    : message;

/** Says whether the mail is finished with. */
async function deliver({ db, links, log, settings }, mail) {
  const { id, attempts } = mail;
  const hasExpired = mail.expires_at <= new Date();
  try {
    if (hasExpired && mail.is_perishable) log.error({ mail: id, attempts }, 'mail expired unsent');
    else await links.mail.send(withWayToHelp(mail.message, settings));
  } catch (error) {
    const isDropped = isBadRecipient(error);
    // A mail server's own words may quote the address, so only codes are logged.
    log.warn({ mail: id, attempts, code: error.code, reply: error.responseCode, isDropped }, 'mail not sent');
    if (!isDropped) {
      const setback = {
        claimed_until: null,
        due_at: hasExpired ? null : fromNow(Math.min(1000 * 2 ** attempts, LONGEST_WAIT_MS)),
        failing_since: mail.failing_since ?? new Date(),
        failure: (error.response ?? error.message).replace(/\p{C}+/gu, ' ').slice(0, LONGEST_FAILURE),
      };
      await db.models.OutboxMail.update(setback, { where: { id, attempts } });
      return false;
    }
  }
  return true;
}

/** Each recipient's first mail, then each one's second, and so on. */
function inRounds(mails) {
  const rounds = [];
  const counts = new Map();
  for (const mail of mails) {
    const place = counts.get(mail.message.to) ?? 0;
    counts.set(mail.message.to, place + 1);
    (rounds[place] ??= []).push(mail);
  }
  return rounds;
}

/** Gives those of the `next` round that are still this process's to send. */
async function deliverRound(ctx, round, next) {
  const outcomes = await Promise.all(round.map(mail => deliver(ctx, mail)));
  const finished = round.filter((mail, place) => outcomes[place]);
  return moveOn(ctx.db, finished, next, fromNow(CLAIM_MS));
}

/** Sends one batch: recipients side by side, and each one's mail in the order it was written. */
export async function deliverDueMail(ctx) {
  const claimed = await claimDueMail(ctx.db, fromNow(CLAIM_MS), BATCH);
  if (claimed.length === 0) return 0;
  const [first, ...later] = inRounds(claimed);
  let round = first;
  for (const next of [...later, []]) round = await deliverRound(ctx, round, next);
  if (claimed.length === BATCH && !claimed.every(mail => mail.is_perishable)) await ctx.jobs.giveWay();
  return claimed.length;
}
