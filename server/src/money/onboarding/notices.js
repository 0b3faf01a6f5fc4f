import { formatIdentifier } from '#core/onboarding/identifiers';
import { isEntity, numberNameOf, structureOf } from '#core/onboarding/kinds';
import { pathTo } from '#core/paths';

const RESUBMIT = 'Your answers are saved, so you only need to change what is asked and submit again.';

function noticeOf({ kind, name, status, review_note: note }) {
  const subject = { identity: 'your identity', individual: 'your individual account' }[kind] ?? name;
  if (status === 'more_needed') return { title: `We need more to verify ${subject}`, body: `${note}\n\n${RESUBMIT}` };
  if (status === 'rejected') return { title: `We could not verify ${subject}`, body: `${note}\n\n${RESUBMIT}` };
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

  if (status !== 'approved' || !isEntity(kind)) return;
  const number = `${numberNameOf(kind)} ${formatIdentifier(details.entity_reg_no)}`;
  await mailOfficers(ctx, application, {
    subject: `A Brolga account has been opened for ${name}`,
    text: `A Brolga trading account is now open in the name of ${name} (${number}). We will tell you of every withdrawal from it, and of every change to its bank account.`,
  });
}
