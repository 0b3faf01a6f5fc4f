import { randomUUID } from 'node:crypto';
import { draftSchema } from '#core/onboarding/draft';
import { isEntity, queueOf } from '#core/onboarding/kinds';
import { searchWordsOf } from '../../server/src/money/onboarding/searchWords.js';
import { toColumns } from '../../server/src/money/onboarding/storedDetails.js';
import { accountForm, identityForm, PEOPLE } from './forms.js';

// Investors that the sandbox makes skip the review, so their applications are written directly, without documents.

const withoutDocument = part => ({ ...part, document: '' });

function record({ db, settings, clock }, user, { form, ...fields }) {
  const application = { id: randomUUID(), user_id: user.id, revision: 1, queue: queueOf(fields.kind), ...fields };
  const details = draftSchema.parse({ ...withoutDocument(form), people: form.people?.map(withoutDocument) });
  const at = clock.now();
  const isApproved = fields.status === 'approved';
  return db.models.Application.create({
    ...application,
    ...toColumns(settings, application, details),
    search_words: searchWordsOf(details, user.email),
    history: [{ status: fields.status, at, actor: isApproved ? 'sandbox' : null, note: null }],
    created_at: at,
    submitted_at: at,
    decided_at: isApproved ? at : null,
  });
}

export const recordIdentity = (ctx, user, name) =>
  record(ctx, user, {
    kind: 'identity',
    status: 'approved',
    form: identityForm(
      Object.values(PEOPLE).find(person => person.legal_name === name) ?? { ...PEOPLE.siobhan, legal_name: name },
    ),
  });

/** Gives an account that was opened directly the application, trustees and directors that it would have had. */
export async function recordAccount(ctx, user, { id, type, state, entity_name: name, entity_reg_no: number }) {
  const isPending = state === 'pending_review';
  // With an application, it would open by itself, since its holder is verified.
  if (isPending && !isEntity(type)) return;
  const holder = { ...PEOPLE.siobhan, legal_name: await ctx.onboarding.legalName(user.id), email: user.email };
  const form = { ...accountForm(type, holder), ...(isEntity(type) && { entity_name: name, entity_reg_no: number }) };
  await record(ctx, user, { kind: type, account_id: id, status: isPending ? 'pending' : 'approved', form });
}
