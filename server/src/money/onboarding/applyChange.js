import { Op } from 'sequelize';
import { sydneyDate } from '#core/calendar/dates';
import { membersWho } from '#core/members';
import { withApplicant } from '#core/onboarding/changes';
import { isSamePerson } from '#core/onboarding/fields';
import { isEntity } from '#core/onboarding/kinds';
import { Refusal } from '#core/refusal';
import { lockOwner } from './changeApplication.js';
import { tellOthersOfChange } from './notices.js';
import { searchWordsOf } from './searchWords.js';
import { askToSignAgain } from './signAgain.js';
import { checkChangeable, openChangesOf } from './startChange.js';
import { signedAgain } from './usTaxForms.js';

const holdsOffice = (person, { people }) => people.some(other => other.is_officer && isSamePerson(other, person));

/** The account that a change is about, and its admins who would hold no office. Its owner comes last, so that it passes on once. */
export async function droppedAdmins({ db, onboarding }, change) {
  const { account_id: id } = await db.models.Application.findByPk(change.amends_id);
  const account = id && (await db.models.Account.findByPk(id, { raw: true }));
  const userIds = [];
  for (const userId of account ? membersWho(account, 'manage') : []) {
    if (userId !== change.user_id && !holdsOffice(await onboarding.verifiedPerson(userId), change.details))
      userIds.unshift(userId);
  }
  return { account, userIds };
}

const rewrite = (application, details, email, columns) =>
  application.update({
    ...columns,
    details,
    search_words: searchWordsOf(details, email),
    version: application.version + 1,
  });

/** Admins are matched to officers by name, so an entity's record, and any change of it, follow a person's new name. */
async function renameOfficer({ db }, account, person, name) {
  const { Application } = db.models;
  const record = await Application.findOne({ where: { account_id: account.id, status: 'approved' } });
  if (!record) return;
  const renamed = form =>
    form && {
      ...form,
      people: form.people.map(each => (isSamePerson(each, person) ? { ...each, legal_name: name } : each)),
    };
  const where = { [Op.or]: [{ id: record.id }, openChangesOf(record)] };
  for (const each of await Application.findAll({ where, include: 'user' }))
    await rewrite(each, renamed(each.details), each.user.email, { held: renamed(each.held) });
}

async function applyName(ctx, change, identity, owner) {
  const { legal_name, id_type, document, document_back } = change.details;
  const person = identity.details;
  const accounts = (await ctx.access.reachedBy(owner.id)).filter(
    account => isEntity(account.type) || account.user_id === owner.id,
  );
  for (const account of accounts) {
    await ctx.db.models.User.findByPk(account.user_id, { lock: 'NO KEY UPDATE' });
    await ctx.onboarding.keepHolder(account);
    if (isEntity(account.type)) await renameOfficer(ctx, account, person, legal_name);
  }
  await rewrite(identity, { ...person, legal_name, id_type, document, document_back }, owner.email, {
    name: legal_name,
  });
  await askToSignAgain(ctx, owner);
  for (const account of accounts.filter(({ state }) => state !== 'closed')) {
    if (account.type === 'individual') await ctx.hooks.onHolderChanged(account);
    if (isEntity(account.type) && account.role === 'admin' && account.state !== 'pending_review')
      await tellOthersOfChange(ctx, change, account);
  }
  await ctx.access.emit(
    accounts.map(({ id }) => id),
    'account_update',
  );
}

async function applyEntity(ctx, change, record, owner) {
  const { account, userIds } = await droppedAdmins(ctx, change);
  if (userIds.length > 0) throw new Refusal('changed', "This account's admins have just changed. Please try again.");
  const before = record.details;
  const [from, to] = [
    await ctx.onboarding.verifiedPerson(change.user_id),
    await ctx.onboarding.verifiedPerson(owner.id),
  ];
  const { evidence, people, ...answers } = withApplicant(change.details, { from, to });
  const idOf = person => person.document || (before.people.find(each => isSamePerson(each, person))?.document ?? '');
  const details = {
    ...answers,
    people: people.map(person => ({ ...person, document: idOf(person) })),
    tax_status: before.tax_status,
    document: before.document,
  };

  await ctx.onboarding.keepHolder(account);
  await tellOthersOfChange(ctx, change, account);
  await rewrite(record, details, owner.email, { name: change.name });
  await ctx.db.models.Account.update({ entity_name: change.name }, { where: { id: account.id } });
  const isRenamed = ['entity_name', 'trustee_name'].some(field => before[field] !== details[field]);
  // A bank account may still be in the hands of someone who has left.
  const hasLostOfficer = before.people.some(person => person.is_officer && !holdsOffice(person, details));
  if (isRenamed || hasLostOfficer) await ctx.hooks.onHolderChanged(account);
  await ctx.access.emit(account.id, 'account_update');
}

/** Puts an approved change on record, in the transaction of its decision. */
export async function applyChange(ctx, change) {
  const { Application, Document } = ctx.db.models;
  const record = await Application.findByPk(change.amends_id, { include: 'account' });
  const owner = await lockOwner(ctx.db, record.user_id);
  checkChangeable(await record.reload());
  await (isEntity(change.kind) ? applyEntity : applyName)(ctx, change, record, owner);
  await record.update(signedAgain(record, sydneyDate(change.submitted_at)));
  await Document.update({ application_id: record.id, user_id: owner.id }, { where: { application_id: change.id } });
  // Other admins began theirs from details that are no longer true.
  await Application.destroy({ where: openChangesOf(record) });
}
