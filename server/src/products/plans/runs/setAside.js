import { MINUTE_MS } from '#core/calendar/dates';

const RETRY_AFTER_FAULT_MS = 5 * MINUTE_MS;

/** Keeps a run that fails from holding up the queue, and tells operations. `delay` stores its new `check_at`. */
export async function setAside(ctx, error, { what, delay, ...exception }) {
  ctx.log.error({ err: error, ...exception.detail }, 'plan run failed');
  await delay({ check_at: new Date(ctx.clock.now().getTime() + RETRY_AFTER_FAULT_MS) });
  const message = `${what} failed and placed nothing. It is tried again every five minutes.`;
  await ctx.exceptions.raise({ ...exception, kind: 'plan_failed', message });
}
