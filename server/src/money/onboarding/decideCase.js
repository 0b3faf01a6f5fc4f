import { membersWho } from '#core/members';
import { isSignedBy } from '#core/onboarding/declarations';
import { checklistOf } from '#core/onboarding/review';
import { signerOf } from '#core/onboarding/steps';
import { Refusal } from '#core/refusal';
import { applyChange, droppedAdmins } from './applyChange.js';
import { changeApplication, withEvent } from './changeApplication.js';
import { tellOfDecision } from './notices.js';
import { askToSignAgain } from './signAgain.js';

const OUTCOMES = {
  approved: { action: 'approve-case', userStatus: 'verified', accountState: 'active' },
  more_needed: { action: 'ask-for-more', userStatus: 'kyc_pending' },
  rejected: { action: 'reject-case', userStatus: 'rejected', accountState: 'closed' },
};

const conflict = (code, message) => new Refusal(code, message, { status: 409 });

function checkDecidable(application, owner, { outcome, revision, checked = [], actor }) {
  if (application.status !== 'pending') {
    throw conflict(
      'already_decided',
      `${application.history.at(-1)?.actor ?? 'Someone'} has already decided this case`,
    );
  }
  if (application.revision !== revision) {
    throw conflict('case_changed', 'The customer has resubmitted this case since you opened it. Please read it again.');
  }
  if (owner.email === actor) throw new Refusal('own_case', 'Another reviewer must decide your own application');
  if (outcome !== 'approved') return;
  if (application.kind !== 'identity' && owner.status !== 'verified') {
    throw new Refusal('holder_unverified', "Approve the holder's identity first");
  }
  if (checklistOf(application).some(item => !checked.includes(item))) {
    throw new Refusal('checklist_incomplete', 'Confirm every item of the checklist before approving');
  }
}

/** No account opens on declarations in another name than the one that was verified. */
async function checkSignatures(ctx, { kind, details }, owner) {
  const holder = { legal_name: await ctx.onboarding.legalName(owner.id) };
  if (kind === 'identity') {
    await askToSignAgain(
      ctx,
      owner,
      other => other.status === 'pending' && !isSignedBy(other.details.signature, holder),
    );
  } else if (!isSignedBy(details.signature, signerOf(details, { kind, holder }))) {
    throw new Refusal(
      'signature_outdated',
      'The declarations are signed in an earlier name. Ask the holder to sign again.',
    );
  }
}

function recordDecision(ctx, application, decision) {
  const { outcome, note = null, checked, actor } = decision;
  const { action, userStatus, accountState } = OUTCOMES[outcome];

  return changeApplication(ctx, application, { accountState }, async (fresh, owner) => {
    checkDecidable(fresh, owner, decision);
    if (outcome === 'approved') await checkSignatures(ctx, fresh, owner);
    const now = ctx.clock.now();
    await fresh.update({
      status: outcome,
      review_note: note,
      decided_at: now,
      history: withEvent(fresh, { status: outcome, at: now, actor, note }),
    });
    if (fresh.amends_id && outcome === 'approved') await applyChange(ctx, fresh);
    if (fresh.kind === 'identity') await ctx.auth.setStatus(owner.id, userStatus);
    else ctx.auth.announce(owner.id);
    // The note may name people, so it stays with the case, which a deletion erases.
    const detail = { case_id: fresh.id, kind: fresh.kind, revision: fresh.revision, checked };
    await ctx.operations.record({ actor, action, subject: owner.id, detail });
    await tellOfDecision(ctx, fresh, owner);
    return fresh;
  });
}

/** Each admin whom a change drops goes in a transaction that a refusal undoes, and the last with the decision itself. */
async function approveChange(ctx, change, decision) {
  const { account, userIds } = await droppedAdmins(ctx, change);
  if (
    account &&
    (await ctx.db.models.User.count({ where: { id: membersWho(account, 'view'), email: decision.actor } }))
  )
    throw new Refusal('own_case', 'Another reviewer must decide a change to an account that you are a member of');
  if (userIds.length === 0) return recordDecision(ctx, change, decision);
  const check = () => changeApplication(ctx, change, {}, (fresh, owner) => checkDecidable(fresh, owner, decision));
  for (const userId of userIds)
    await ctx.hooks.onOfficerDropped(
      account,
      userId,
      userId === userIds.at(-1) ? () => recordDecision(ctx, change, decision) : check,
    );
  return change.reload();
}

/** `decision` is `{ outcome, revision, note, checked, actor }`. Of two that race, the second is refused. */
export const decideCase = (ctx, application, decision) =>
  (application.amends_id && decision.outcome === 'approved' ? approveChange : recordDecision)(
    ctx,
    application,
    decision,
  );

/** An individual account has nothing to review but its holder, so it opens once they are verified. */
export async function openIndividualAccounts(ctx, userId) {
  const ready = await ctx.db.models.Application.findAll({
    where: { queue: null, status: 'pending', ...(userId && { user_id: userId }) },
    include: { association: 'user', attributes: [], where: { status: 'verified' } },
    limit: 100,
    raw: true,
  });
  let opened = 0;
  for (const application of ready) {
    try {
      await decideCase(ctx, application, { outcome: 'approved', revision: application.revision, actor: 'brolga' });
      opened += 1;
    } catch (error) {
      // Another process opened it, or its holder withdrew it.
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return opened;
}
