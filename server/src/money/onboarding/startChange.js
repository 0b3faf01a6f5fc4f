import { Op } from 'sequelize';
import { withApplicant } from '#core/onboarding/changes';
import { unsigned } from '#core/onboarding/declarations';
import { draftSchema, isSameAnswer } from '#core/onboarding/draft';
import { isEntity } from '#core/onboarding/kinds';
import { Refusal } from '#core/refusal';
import { lockOwner } from './changeApplication.js';

export const openChangesOf = record => ({ amends_id: record.id, status: { [Op.ne]: 'approved' } });

/** What a change starts from: no signature, tax status or document, since it brings its own evidence. */
const bareAnswers = details => ({
  ...unsigned(details),
  ...{ tax_status: '', id_type: '', document: '', document_back: '', evidence: '' },
  people: details.people.map(person => ({ ...person, document: '' })),
});

async function answersFor({ onboarding }, record, user) {
  if (!isEntity(record.kind)) return draftSchema.omit({ tfn: true }).parse({ legal_name: record.name });
  const [from, to] = [await onboarding.verifiedPerson(record.user_id), await onboarding.verifiedPerson(user.id)];
  return withApplicant(record.details, { from, to });
}

export function checkChangeable({ kind, status, account }) {
  if (status !== 'approved' || kind === 'individual' || account?.state === 'closed')
    throw new Refusal('not_editable', 'Only a verified identity or an open fund, trust or company can be changed', {
      status: 409,
    });
}

/** Gives the user's open change of an approved application, beginning one from what is on record if they have none. */
export const startChange = (ctx, seen, user) =>
  ctx.db.transaction(async () => {
    const { Application } = ctx.db.models;
    await lockOwner(ctx.db, user.id);
    const record = await Application.findByPk(seen.id, { include: 'account' });
    checkChangeable(record);
    const held = bareAnswers(await answersFor(ctx, record, user));
    return (
      (await Application.findOne({ where: { ...openChangesOf(record), user_id: user.id } })) ??
      Application.create({
        user_id: user.id,
        kind: isEntity(record.kind) ? record.kind : 'name',
        amends_id: record.id,
        held,
        details: held,
        created_at: ctx.clock.now(),
      })
    );
  });

/** Gives the record that a change amends, or refuses a change that is not worth a review. */
export async function checkSubmittable({ db }, change, details) {
  const { Application } = db.models;
  const record = await Application.findByPk(change.amends_id, { include: 'account' });
  checkChangeable(record);
  if (isSameAnswer(bareAnswers(details), { ...change.held, tfn: '' }))
    throw new Refusal('nothing_changed', 'These answers are the same as those on record');
  if (await Application.findOne({ where: { amends_id: record.id, status: 'pending' } }))
    throw new Refusal('change_pending', "Another admin's change is being reviewed. Wait until it is decided.");
  return record;
}
