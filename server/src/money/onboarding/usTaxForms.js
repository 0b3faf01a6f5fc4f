import { accountName } from '#core/accounts';
import { formatDate, sydneyDate } from '#core/calendar/dates';
import { US_TAX_NOTICE_DAYS, usTaxFormOf } from '#core/onboarding/kinds';
import { pathTo } from '#core/paths';
import { claimUsTaxReminders } from './sql.js';

// The last one is on the day after it expires.
const DAYS_BEFORE_EXPIRY = [US_TAX_NOTICE_DAYS, 14, -1];
const BATCH = 200;

/** The columns of an application whose W-8 is signed on `date`. Earlier dates stay, to tell when none was in force. */
export function signedAgain({ us_tax_signed_on: last, earlier_us_tax_signings: earlier }, date) {
  const dates = [...new Set([...earlier, last, date].filter(Boolean))].sort();
  return { us_tax_signed_on: dates.pop(), earlier_us_tax_signings: dates };
}

function reminderOf({ id, account_id, expires_on: expiresOn, ...account }, today) {
  const hasExpired = today > expiresOn;
  return {
    account_id,
    concerns: 'manage',
    kind: 'us_tax_form_due',
    title: `Sign your ${usTaxFormOf(account.type)} again · ${accountName(account)}`,
    body: hasExpired
      ? `Your US tax declaration expired on ${formatDate(expiresOn)}. Until you sign again, 30% is withheld from US dividends instead of 15%.`
      : `Your US tax declaration expires on ${formatDate(expiresOn)}. After that, 30% is withheld from US dividends instead of 15%.`,
    link: pathTo.updateUsTax(id),
  };
}

export const remindOfUsTaxForms = (ctx, now) =>
  ctx.db.transaction(async () => {
    const today = sydneyDate(now);
    const due = await claimUsTaxReminders(ctx.db, { today, daysBefore: DAYS_BEFORE_EXPIRY, limit: BATCH });
    await ctx.notifications.sendAll(due.map(form => reminderOf(form, today)));
    return due.length;
  });
