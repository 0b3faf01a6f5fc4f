import { membersWho } from '#core/members';
import { formatAddress } from '#core/onboarding/fields';
import { formatIdentifier } from '#core/onboarding/identifiers';
import { isEntity, numberNameOf, structureOf } from '#core/onboarding/kinds';
import { pathTo } from '#core/paths';

const RESUBMIT = 'Your answers are saved, so you only need to change what is asked and submit again.';

const SUBJECTS = { identity: 'your identity', name: 'your new name', individual: 'your individual account' };

function noticeOf({ kind, name, status, review_note: note, held }) {
  const subject = SUBJECTS[kind] ?? (held ? `the change to ${held.entity_name}` : name);
  if (status === 'more_needed') return { title: `We need more to verify ${subject}`, body: `${note}\n\n${RESUBMIT}` };
  if (status === 'rejected') return { title: `We could not verify ${subject}`, body: `${note}\n\n${RESUBMIT}` };
  if (held)
    return {
      title: `We have verified ${subject}`,
      body: 'New documents will show it. Past ones keep the names of their time.',
    };
  if (kind === 'identity')
    return { title: 'Your identity is verified', body: 'You will not need to do this again for any of your accounts.' };
  return {
    title: isEntity(kind) ? `The account for ${name} is open` : 'Your individual account is open',
    body: 'Deposit cash, and it is ready to trade.',
  };
}

/** Mails each trustee or director of an entity, other than the one who holds the login. */
export async function mailOfficers(ctx, { kind, name, details, user_id: userId }, { subject, text }) {
  const { officer } = structureOf(kind, details);
  const holder = await ctx.onboarding.legalName(userId);
  const why = `You are told because ${holder} named you as a ${officer} of ${name}. If you did not expect this, reply to this message at once.`;
  await ctx.mail.sendAll(
    details.people
      .filter(person => person.is_officer)
      .map(person => ({ to: person.email, subject, text: `Dear ${person.legal_name},\n\n${text}\n\n${why}` })),
  );
}

export async function tellOfDecision(ctx, application, owner) {
  const { kind, name, status, details } = application;
  const { title, body } = noticeOf(application);
  await ctx.notifications.send({
    user_id: owner.id,
    account_id: application.account_id,
    kind: `application_${status}`,
    title,
    body,
    link: pathTo.onboarding(),
    emailed: true,
  });
  const text = `Dear ${await ctx.onboarding.legalName(owner.id)},\n\n${title}.\n\n${body}\n\n${ctx.settings.BROLGA_PUBLIC_URL}${pathTo.onboarding()}`;
  await ctx.mail.send({ to: owner.email, subject: title, text });

  if (status !== 'approved' || !isEntity(kind) || application.amends_id) return;
  const number = `${numberNameOf(kind)} ${formatIdentifier(details.entity_reg_no)}`;
  await mailOfficers(ctx, application, {
    subject: `A Brolga account has been opened for ${name}`,
    text: `A Brolga trading account is now open in the name of ${name} (${number}). We will tell you of every withdrawal from it, and of every change to its bank account.`,
  });
}

function changeNotice({ kind, name, status, details, held }, asker) {
  if (kind === 'name')
    return {
      title: `${held.legal_name} is now ${name}`,
      body: 'We have verified their new name. They are still an admin.',
    };
  const officers = [asker, ...details.people.filter(person => person.is_officer).map(person => person.legal_name)];
  const facts = `${name}, of ${formatAddress(details.address)}, with these ${structureOf(kind, details).officer}s: ${officers.join(', ')}`;
  return status === 'approved'
    ? {
        title: `The details of ${held.entity_name} have changed`,
        body: `At the request of ${asker}, our records now show ${facts}.`,
      }
    : {
        title: `${asker} has asked to change the details of ${held.entity_name}`,
        body: `If we approve it, our records will show ${facts}.`,
      };
}

/** Tells an entity's other admins, and its trustees or directors on record. New ones hear once it is approved. */
export async function tellOthersOfChange(ctx, change, account) {
  const { title, body } = changeNotice(change, await ctx.onboarding.legalName(change.user_id));
  const admins = await ctx.db.models.User.findAll({ where: { id: membersWho(account, 'manage') }, raw: true });
  await ctx.notifications.send({
    account_id: account.id,
    to: admins.map(admin => admin.id).filter(id => id !== change.user_id),
    kind: 'details_change',
    title,
    body,
    link: pathTo.accountDetails(account.id),
    emailed: true,
  });
  const incoming = change.status === 'approved' ? change.details.people.filter(person => person.is_officer) : [];
  const emails = new Set(
    [...admins, ...(await ctx.onboarding.otherOfficers(account)), ...incoming].map(({ email }) => email),
  );
  emails.delete(admins.find(admin => admin.id === change.user_id)?.email);
  const text = `${body}\n\nIf you did not expect this, contact us at once.`;
  await ctx.mail.sendAll([...emails].map(to => ({ to, subject: title, text })));
}
