import { Refusal } from '#core/refusal';
import { z } from '#platform/http';

// Trading at a bad price is how a stolen login would move money out.
const BLOCKED_AFTER_RESET = ['price_far', 'wide_spread'];

export const acknowledgedSchema = z
  .array(z.string().max(50))
  .max(50)
  .default([])
  .describe('The codes of the warnings that the user has read');

/** Gives a check, for use inside the books, that refuses warnings which `user` has not acknowledged or may not. */
export async function warningGuard(ctx, user, acknowledged = []) {
  const isCoolingOff =
    acknowledged.some(code => BLOCKED_AFTER_RESET.includes(code)) && (await ctx.auth.coolingOffUntil(user.id));
  return warnings => {
    if (isCoolingOff && warnings.some(({ code }) => BLOCKED_AFTER_RESET.includes(code))) {
      throw new Refusal(
        'recent_password_reset',
        'For 24 hours after a password reset or a change of e-mail, orders must be close to the market price',
      );
    }
    const unread = warnings.find(({ code }) => !acknowledged.includes(code));
    if (unread) throw new Refusal('warning_unacknowledged', unread.message, { warnings });
  };
}
