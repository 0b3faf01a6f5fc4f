import { addDisposal, assessDisposal, NO_GAINS, settleYears } from '#core/tax/capitalGains';
import { discountName, isIndexed } from '#core/tax/discount';
import { yearOfDate } from '#core/tax/years';
import { disposalPages } from '../sql.js';
import { createListing } from '../write/listing.js';
import { DISPOSALS } from '../write/tables.js';
import { periodOf } from './period.js';

const WHY_NO_NET_GAIN =
  'From 1 July 2027 the law replaces the discount with indexation for individuals and trusts. Brolga does not work out indexation, so this report lists each disposal before indexation and gives no discount or net figure.';
const NOTES = [
  "This report leaves out assets held outside Brolga, and the cost-base adjustments in funds' annual tax statements.",
  "Costs include the fees paid to buy, and proceeds are net of the fees paid to sell. Each is in Australian dollars at the rate of its own trade. Dates are Sydney's.",
];

/** A year's disposals and totals. Every earlier year is read too, for the losses that it hands on. */
export async function readGains(job, year) {
  const { account, earlierLosses } = job.subject;
  const period = periodOf(job, year);
  const listing = createListing(DISPOSALS, job);
  const totalsByYear = new Map();

  for await (const rows of disposalPages(job, period.until)) {
    const disposals = rows.map(row => assessDisposal(row, account.type));
    for (const disposal of disposals) {
      const sold = yearOfDate(disposal.disposed_on);
      totalsByYear.set(sold, addDisposal(totalsByYear.get(sold) ?? NO_GAINS, disposal));
    }
    listing.add(disposals.filter(disposal => disposal.disposed_on >= period.first_day));
  }

  return {
    ...period,
    ...settleYears({ totalsByYear, enteredLosses: earlierLosses, accountType: account.type, year }),
    entered_losses: earlierLosses.get(year) ?? '0',
    discount_name: discountName(account.type),
    indexation_notice: isIndexed(account.type, year) ? WHY_NO_NET_GAIN : null,
    notes: [
      ...(job.scope === 'crypto'
        ? ['This report treats crypto as if the account held nothing else. A tax return needs the one for all assets.']
        : []),
      ...NOTES,
    ],
    disposals: listing,
    disposal_count: listing.count,
  };
}
