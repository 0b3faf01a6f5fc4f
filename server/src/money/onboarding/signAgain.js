import { Op } from 'sequelize';
import { unsigned } from '#core/onboarding/declarations';
import { ACCOUNT_KINDS } from '#core/onboarding/kinds';
import { withEvent } from './changeApplication.js';
import { tellOfDecision } from './notices.js';

const NOTE = 'Your name, date of birth or country changed after you signed the declarations. Please sign them again.';

/** Takes back the declarations of a holder's unopened accounts, and returns to the holder those that await review. */
export async function askToSignAgain(ctx, owner, isOutdated = () => true) {
  const where = { user_id: owner.id, kind: ACCOUNT_KINDS, status: { [Op.ne]: 'approved' } };
  for (const application of (await ctx.db.models.Application.findAll({ where })).filter(isOutdated)) {
    await application.update({ details: unsigned(application.details), version: application.version + 1 });
    if (application.status !== 'pending') continue;
    const event = { status: 'more_needed', at: ctx.clock.now(), actor: 'brolga', note: NOTE };
    await application.update({
      status: event.status,
      review_note: NOTE,
      decided_at: event.at,
      history: withEvent(application, event),
    });
    const detail = { case_id: application.id, kind: application.kind, revision: application.revision };
    await ctx.operations.record({ actor: event.actor, action: 'ask-for-more', subject: owner.id, detail });
    await tellOfDecision(ctx, application, owner);
    ctx.auth.announce(owner.id);
  }
}
