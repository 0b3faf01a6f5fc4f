import { Op } from 'sequelize';
import { sydneyDate } from '#core/calendar/dates';
import { draftSchema } from '#core/onboarding/draft';
import { documentIdsOf, isEditable, isEntity, numberNameOf, queueOf } from '#core/onboarding/kinds';
import { checkApplication } from '#core/onboarding/steps';
import { Refusal } from '#core/refusal';
import { changeApplication, checkEditable, checkVersion, withEvent, withoutProblems } from './changeApplication.js';
import { openIndividualAccounts } from './decideCase.js';
import { removeUnusedDocuments } from './documents.js';
import { tellOthersOfChange } from './notices.js';
import { searchWordsOf } from './searchWords.js';
import { checkSubmittable } from './startChange.js';
import { formOf, toColumns } from './storedDetails.js';

async function finishedForm({ db, clock, settings, onboarding }, application, owner) {
  const identity = await onboarding.identityOf(owner.id);
  const context = {
    kind: application.kind,
    held: application.held,
    today: sydneyDate(clock.now()),
    holder: { ...identity.details, email: owner.email },
  };
  const cleaned = withoutProblems(checkApplication(formOf(settings, application), context));
  const ids = documentIdsOf(cleaned);
  if ((await db.models.Document.count({ where: { id: ids, application_id: application.id } })) < ids.length) {
    throw new Refusal('document_missing', 'One of the documents is missing. Please add it again.');
  }
  return draftSchema.parse(cleaned);
}

/** Gives the id of the account that is applied for, opening it as `pending_review` on the first submission. */
async function accountFor(ctx, { kind, user_id: userId, account_id: accountId }, details) {
  const { Account } = ctx.db.models;
  const entity = isEntity(kind) && { entity_name: details.entity_name, entity_reg_no: details.entity_reg_no };
  const same = entity ? { entity_reg_no: entity.entity_reg_no } : { type: kind };
  if (
    await Account.findOne({
      where: { ...same, user_id: userId, state: { [Op.ne]: 'closed' }, id: { [Op.ne]: accountId } },
    })
  ) {
    throw new Refusal(
      'account_exists',
      `You already have ${entity ? `an account with this ${numberNameOf(kind)}` : 'an individual account'}`,
    );
  }
  if (accountId) {
    if (entity) await Account.update(entity, { where: { id: accountId } });
    return accountId;
  }
  const { id } = await ctx.accounts.open({ user_id: userId, type: kind, state: 'pending_review', ...entity });
  ctx.bus.publish('user_event', { user_id: userId, event: 'account_update', payload: { account_id: id } });
  return id;
}

/** Sends a finished form for review. Submitting it again changes nothing. */
export async function submitApplication(ctx, application, version) {
  checkVersion(application, version);
  if (!isEditable(application)) return application;
  await ctx.disclosures.require(application.user_id, 'general');

  await changeApplication(ctx, application, { accountState: 'pending_review' }, async (fresh, owner) => {
    checkVersion(fresh, version);
    if (fresh.status === 'pending') return;
    checkEditable(fresh);
    const details = await finishedForm(ctx, fresh, owner);
    const record = fresh.amends_id && (await checkSubmittable(ctx, fresh, details));
    const now = ctx.clock.now();
    await fresh.update({
      ...toColumns(ctx.settings, fresh, details),
      account_id: fresh.kind === 'identity' || record ? null : await accountFor(ctx, fresh, details),
      status: 'pending',
      queue: queueOf(fresh.kind),
      search_words: searchWordsOf(details, owner.email),
      revision: fresh.revision + 1,
      review_note: null,
      history: withEvent(fresh, { status: 'pending', at: now }),
      submitted_at: now,
      decided_at: null,
    });
    await removeUnusedDocuments(ctx, fresh);
    if (record?.account) await tellOthersOfChange(ctx, fresh, record.account.get());
    if (fresh.kind === 'identity') await ctx.auth.setStatus(owner.id, 'kyc_pending');
    else ctx.auth.announce(owner.id);
  });

  if (application.kind === 'individual') await openIndividualAccounts(ctx, application.user_id);
  return application.reload();
}
