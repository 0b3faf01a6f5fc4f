import { assessDisposal, assessExcesses } from '#core/tax/assessParcel';
import { addDisposal, addFundGains, NO_GAINS, settleYears } from '#core/tax/capitalGains';
import { discountName, isIndexed } from '#core/tax/discount';
import { isForeignOn } from '#core/tax/taxpayer';
import { lastDayOf, yearOfDate } from '#core/tax/years';
import { changedParcels, disposalPages } from '../sql.js';
import { createListing } from '../write/listing.js';
import { DISPOSALS, INDEXED_DISPOSALS } from '../write/tables.js';
import { readAttributions } from './dividends.js';
import { periodOf } from './period.js';
import { createResetPricer } from './resetPrices.js';
import { describeWaiting } from './waiting.js';

const HOW_INDEXED =
  "Each parcel's gain or loss to its value at 30 June 2027 is deferred until it is sold, and keeps the discount. After that day its cost is indexed by the CPI instead. Both need the parcel to have been held for over a year.";
const NOTES = {
  crypto: 'This report treats crypto as if the account held nothing else. A tax return needs the one for all assets.',
  foreign:
    'A foreign resident gets no discount or indexation. Australia may not tax these gains at all, and leaving or returning has rules of its own, which are not worked out here.',
  indexed:
    'Indexation follows section 960-275 of the Income Tax Assessment Act 1997, and the rest follows chapter 1 of the explanatory memorandum to the Bill for Act 49 of 2026. It uses market value at 30 June 2027, not the apportioning method.',
  always: [
    "This report leaves out assets held outside Brolga. Costs include the adjustments in funds' tax components, and in the annual statements that the holder entered.",
    "Costs include the fees paid to buy, and proceeds are net of the fees paid to sell. Each is in Australian dollars at the rate of its own trade. Dates are Sydney's.",
  ],
};

/** Every sale up to `until`, and then every gain from a cost that went below zero, assessed a page at a time. */
async function* resultPages(job, until) {
  const { taxpayer } = job.subject;
  const withResetPrices = createResetPricer(job);
  for await (const rows of disposalPages(job, until))
    yield (await withResetPrices(rows)).map(row => assessDisposal(row, taxpayer));
  yield (await withResetPrices(await changedParcels(job))).flatMap(parcel => assessExcesses(parcel, taxpayer));
}

const needsOf = ({ symbol, cost_aud, gain_aud, awaited_cpi }) =>
  gain_aud === null
    ? [{ reason: cost_aud === null ? 'cost' : 'reset', symbol }]
    : awaited_cpi.map(date => ({ reason: 'cpi', date }));

/** A year's disposals and totals. Every earlier year is read too, for the losses that it hands on. */
export async function readGains(job, year) {
  const { taxpayer, earlierLosses } = job.subject;
  const period = periodOf(job, year);
  const atEitherEnd = test => [period.first_day, period.last_day].some(day => test(taxpayer, day));
  const listing = createListing(atEitherEnd(isIndexed) ? INDEXED_DISPOSALS : DISPOSALS, job);
  const totalsByYear = new Map();
  const addTo = (itsYear, add) => totalsByYear.set(itsYear, add(totalsByYear.get(itsYear) ?? NO_GAINS));
  const [needs, sold] = [new Map(), new Set()];
  const need = what => needs.set(JSON.stringify(what), what);

  for await (const page of resultPages(job, period.until)) {
    const results = page.filter(result => result.disposed_on <= lastDayOf(year));
    for (const result of results) {
      addTo(yearOfDate(result.disposed_on), totals => addDisposal(totals, result));
      needsOf(result).forEach(need);
    }
    const ofYear = results.filter(result => result.disposed_on >= period.first_day);
    for (const { symbol } of ofYear) sold.add(symbol);
    listing.add(ofYear.map(result => (result.is_undated ? { ...result, acquired_on: null } : result)));
  }

  for (const { symbol_now: symbol, components, ...paid } of await readAttributions(job)) {
    if (components) addTo(paid.year, totals => addFundGains(totals, components, taxpayer, lastDayOf(paid.year)));
    // An earlier year's components change the cost of what was sold in this one.
    else if (paid.year === year || (paid.year < year && sold.has(symbol)))
      need({ reason: paid.is_unpaid ? 'payment' : 'components', symbol, date: paid.ex_date });
  }

  const waiting = describeWaiting([...needs.values()]);
  return {
    ...period,
    ...settleYears({ totalsByYear, enteredLosses: earlierLosses, accountType: taxpayer.type, year }),
    ...waiting,
    unknown_costs: waiting.needs.filter(({ reason }) => reason === 'cost').map(({ symbol }) => symbol),
    entered_losses: earlierLosses.get(year) ?? '0',
    discount_name: discountName(taxpayer.type),
    indexation_notice: atEitherEnd(isIndexed) ? HOW_INDEXED : null,
    notes: [
      job.scope === 'crypto' && NOTES.crypto,
      atEitherEnd(isForeignOn) && NOTES.foreign,
      atEitherEnd(isIndexed) && NOTES.indexed,
      ...NOTES.always,
    ].filter(Boolean),
    disposals: listing,
    disposal_count: listing.count,
  };
}
