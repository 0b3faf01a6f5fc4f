import { addDays, sydneyDate } from '#core/calendar/dates';
import { readHistory } from './readDays.js';
import { nextAccountLacking } from './sql.js';

/** A job's `run`: stores ended months before anyone asks for them, one a batch, going round the accounts in order. */
export function createMonthStorer(ctx, tallier) {
  let passedId = null;
  return async now => {
    const lastMonthEnd = addDays(`${sydneyDate(now).slice(0, 7)}-01`, -1);
    const before = passedId;
    const account = await nextAccountLacking(ctx.db, lastMonthEnd, before);
    // It is passed first, so that an account that fails holds up no other.
    passedId = account?.id ?? null;
    if (!account) return 0;
    if (await tallier.storeNextMonth(await readHistory(ctx, account), lastMonthEnd)) passedId = before;
    return 1;
  };
}
