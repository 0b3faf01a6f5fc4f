import { afterEdit, declaredFactsOf } from '#core/onboarding/declarations';
import { draftSchema, isSameAnswer } from '#core/onboarding/draft';
import { isEntity } from '#core/onboarding/kinds';
import { Refusal } from '#core/refusal';
import { changeApplication, checkEditable, checkVersion, lockOwner } from './changeApplication.js';
import { askToSignAgain } from './signAgain.js';
import { formOf, toColumns } from './storedDetails.js';

const MOST_DRAFTS = 10;

/** Gives the application to fill in: the user's only one of a personal kind, or an entity's that is still blank. */
export const startApplication = ({ db, clock }, user, kind) =>
  db.transaction(async () => {
    await lockOwner(db, user.id);
    const own = await db.models.Application.findAll({
      where: { user_id: user.id, amends_id: null },
      include: 'account',
    });
    const begun = own.find(
      other =>
        other.kind === kind && !other.account?.closed_at && !(isEntity(kind) && (other.name || other.submitted_at)),
    );
    if (begun) return begun;

    const identity = own.find(other => other.kind === 'identity' && other.submitted_at);
    if (kind !== 'identity' && !identity) throw new Refusal('identity_required', 'Tell us who you are first');
    if (own.filter(other => other.status === 'draft').length >= MOST_DRAFTS) {
      throw new Refusal(
        'too_many_drafts',
        `You have ${MOST_DRAFTS} unfinished applications. Finish or delete one first.`,
      );
    }
    // Most funds, trusts and small companies are run from home.
    const { tfn, ...details } = draftSchema.parse(isEntity(kind) ? { address: identity.details.address } : {});
    return db.models.Application.create({ user_id: user.id, kind, details, created_at: clock.now() });
  });

export const saveDraft = (ctx, application, { details, version }) =>
  changeApplication(ctx, application, {}, async (fresh, owner) => {
    checkEditable(fresh);
    checkVersion(fresh, version);
    const before = formOf(ctx.settings, fresh);
    if (isSameAnswer(before, details)) return fresh;
    if (fresh.kind === 'identity' && !isSameAnswer(declaredFactsOf(before), declaredFactsOf(details))) {
      // First, so that its mail does not greet them by a half-typed name.
      await askToSignAgain(ctx, owner);
    }
    return fresh.update({ ...toColumns(ctx.settings, fresh, afterEdit(before, details)), version: fresh.version + 1 });
  });

/** Deletes a change that was not approved, or an application for an account that never opened, with its documents. */
export const withdrawApplication = (ctx, application) =>
  changeApplication(ctx, application, { accountState: 'closed' }, async fresh => {
    if (fresh.kind === 'identity' || fresh.status === 'approved' || fresh.account_id !== application.account_id) {
      throw new Refusal('not_editable', 'This application cannot be withdrawn', { status: 409 });
    }
    await fresh.destroy();
    if (fresh.submitted_at) {
      const entry = {
        actor: 'customer',
        action: 'withdraw-case',
        subject: fresh.user_id,
        detail: { case_id: fresh.id },
      };
      await ctx.operations.record(entry);
    }
    ctx.auth.announce(fresh.user_id);
  });
