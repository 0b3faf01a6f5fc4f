import { actionOf, fieldsOf } from '#core/approvalSubject';
import { formatSydneyTime } from '#core/calendar/dates';
import { Refusal } from '#core/refusal';

// These take nothing out of an account and give nobody a way to. Any action that is not named here waits.
const CARRIES_ON = [
  'order',
  'stop',
  'stop_change',
  'plan',
  'plan_change',
  'invest',
  'rebalance',
  'reinvestment',
  'debit_request',
  'exercise_choice',
  'holding_costs',
  'update_details',
  'report_link',
  'deletion',
];

const carriesOn = subject =>
  CARRIES_ON.includes(actionOf(subject)) ||
  (actionOf(subject) === 'holding_move' && fieldsOf(subject).direction === 'in');

/** The one hold that follows a password reset, a change of e-mail address and a recovery by staff. */
export async function checkCoolingOff(ctx, { user, subject }) {
  const until = !carriesOn(subject) && (await ctx.auth.coolingOffUntil(user.id));
  if (!until) return;
  throw new Refusal(
    'recent_password_reset',
    `Your password was reset or your e-mail was changed. To protect you, this is paused until ${formatSydneyTime(until)}.`,
    { cooling_off_until: until },
  );
}
