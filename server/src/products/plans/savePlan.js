import { randomUUID } from 'node:crypto';
import { revisePlan, startPlan } from '#core/plans/revise';
import { checkCanInvest, hasCoins, planApproval, planChangeApproval } from '#core/plans/terms';
import { found, Refusal } from '#core/refusal';
import { requested } from '#money/books';
import { NOT_WAITING } from './advancePlan.js';
import { debitsFor, outlookOf } from './presentPlan.js';
import { REINVEST_JOB } from './reinvestment/uses.js';
import { previewRun } from './runs/previewRun.js';
import { warningsAbout } from './runs/warnings.js';
import { checkLegs, symbolsOf } from './sources.js';

export const RUN_JOB = 'run_plans';
export const STOPPED = { ...NOT_WAITING, state: 'paused', check_at: null, warn_at: null, catch_up: null };

// These spend nothing that was not approved with the plan.
const NEED_NO_APPROVAL = ['state', 'skip_next', 'can_catch_up', 'name'];

/** Only someone who has accepted today's risk warning may add a coin. */
async function checkNewCoins(ctx, user, legs, savedSymbols = []) {
  if (hasCoins(legs.filter(leg => !savedSymbols.includes(leg.symbol))))
    await ctx.disclosures.require(user.id, 'crypto');
}

export async function createPlan(ctx, store, account, request, { user, session }) {
  const { id = randomUUID(), approval, acknowledged, ...terms } = request;
  const checkWarnings = await ctx.orders.warningGuard(user, acknowledged);
  const build = ({ account: current, now }) => {
    checkCanInvest(current);
    checkLegs(ctx, current, terms.legs);
    return { ...startPlan(terms, now, ctx.controls.calendar()), approved_by: user.id };
  };
  // Once before the approval, so that a mistake does not use one up.
  build({ account, now: ctx.clock.now() });
  await checkNewCoins(ctx, user, terms.legs);
  checkWarnings(warningsAbout(ctx, terms));
  await ctx.approvals.verify({ user, session, approval, subject: planApproval(account.id, terms) });
  const plan = await store.create(user, account, id, terms, build);
  ctx.jobs.wake(RUN_JOB);
  return plan;
}

export async function changePlan(ctx, store, seen, body, { user, session }) {
  const { approval, acknowledged, edit_id: editId, ...request } = body;
  const { can_catch_up: offersCatchUp = true, ...changes } = request;
  const needsApproval = Object.keys(changes).some(field => !NEED_NO_APPROVAL.includes(field));
  const revise = (saved, { account, now }) => {
    ctx.access.check(user, account, 'trade');
    if (changes.legs) checkLegs(ctx, account, changes.legs);
    const plan = {
      ...revisePlan(saved, changes, now, ctx.controls.calendar()),
      ...NOT_WAITING,
      edit_id: editId ?? saved.edit_id,
      ...((needsApproval || changes.state === 'active') && { approved_by: user.id }),
    };
    return offersCatchUp && plan.state === 'active' ? plan : { ...plan, catch_up: null };
  };
  if (needsApproval) {
    checkCanInvest(seen.account);
    const checkWarnings = await ctx.orders.warningGuard(user, acknowledged);
    checkWarnings(warningsAbout(ctx, revise(seen, { account: seen.account, now: ctx.clock.now() })));
    await checkNewCoins(ctx, user, changes.legs ?? [], symbolsOf(seen));
    if (!approval) throw new Refusal('approval_failed', 'This change needs your approval');
    await ctx.approvals.verify({ user, session, approval, subject: planChangeApproval(seen.id, request) });
  }
  const plan = await store.change(seen, revise, {
    stops: changes.state === 'paused',
    request: editId && requested('plan_edits', editId, { id: seen.id, ...request }),
  });
  ctx.jobs.wake(plan.check_at ? RUN_JOB : REINVEST_JOB);
  return plan;
}

/** The next run and the next dates of a new plan, or of `plan_id` as it would be after an edit. */
export async function previewPlan(ctx, store, account, { plan_id: planId, ...terms }, user) {
  checkCanInvest(account);
  const plans = await store.ofAccount(account.id);
  const saved = plans.find(plan => plan.id === planId);
  if (planId) found(saved, 'Plan');
  checkLegs(ctx, account, terms.legs);
  const [now, calendar] = [ctx.clock.now(), ctx.controls.calendar()];
  const plan = saved ? revisePlan(saved, terms, now, calendar) : startPlan(terms, now, calendar);
  const preview = await previewRun(ctx, account, plan, plan, { user, isByHand: false });
  const withOthers = saved ? plans.map(each => (each === saved ? plan : each)) : [plan, ...plans];
  const debits = await debitsFor(ctx, saved ? withOthers : plans);
  return { ...preview, ...outlookOf(ctx, plan, withOthers, { available: preview.available, debits }) };
}
