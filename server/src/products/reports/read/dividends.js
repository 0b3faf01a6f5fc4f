import { DAY_MS, sydneyDate } from '#core/calendar/dates';
import { domicileOf } from '#core/instruments/domicile';
import { ZERO } from '#core/money';
import { componentsFor } from '#core/tax/components';
import { DAYS_AT_RISK, deniedCredits, unitsSoldTooSoon } from '#core/tax/holdingPeriod';
import { taxTreatmentOf } from '#core/tax/income';
import { lastDayOf } from '#core/tax/years';
import { movementsBetween, paidDividends, unpaidDistributions } from '../sql.js';

const AROUND_EX_DATE_MS = (DAYS_AT_RISK + 2) * DAY_MS;

function treated({ instrument, ...row }) {
  const date = sydneyDate(row.paid_at);
  return { ...row, date, ...taxTreatmentOf({ ...row, pay_date: date }, domicileOf(instrument)) };
}

const isAttributed = ({ kind, is_foreign }) => kind === 'distribution' && !is_foreign;

/** Every dividend and distribution that the account has been paid. An Australian fund's has its `components`, once imported. */
export async function readDividends(job) {
  if (job.dividends) return job.dividends;
  const attributed = new Set();
  return (await paidDividends(job)).map(treated).map(({ per_unit_components: perUnit, ...payment }) => {
    if (!perUnit || !isAttributed(payment)) return { ...payment, components: null };
    // An ex-date's components cover a special payment beside the ordinary one, so they count once.
    const exDate = `${payment.symbol_now} ${payment.ex_date}`;
    const components = componentsFor(perUnit, attributed.has(exDate) ? 0 : payment.qty);
    attributed.add(exDate);
    return { ...payment, components };
  });
}

/** The job with its dividends read, for a report that needs them more than once. */
export const withDividends = async job => ({ ...job, dividends: await readDividends(job) });

/** The annual statements that the holder entered, each as a payment that brought no cash. */
export const enteredStatements = ({ subject }) =>
  subject.fundYears
    .filter(({ components }) => components)
    .map(({ symbol, year, components }) => ({
      ...{ kind: 'statement', symbol, symbol_now: symbol, year, date: lastDayOf(year), is_foreign: false },
      ...{ withheld_aud: ZERO, components: componentsFor(components, 1) },
    }));

/** All that Australian funds have attributed to the account, or have yet to: those have no `components`. */
export async function readAttributions(job) {
  if (job.scope === 'crypto') return [];
  const unpaid = (await unpaidDistributions(job)).map(row => ({ ...treated(row), is_unpaid: true }));
  return [...[...(await readDividends(job)), ...unpaid].filter(isAttributed), ...enteredStatements(job)];
}

export const creditOf = payment => payment.components?.franking_credit ?? payment.franking_credit_aud;

/** Gives each payment the `denied_credit`: the part of its franking credit that the taxpayer cannot claim. */
export async function withDeniedCredits(job, payments) {
  const franked = [];
  for (const payment of payments) {
    const credit = creditOf(payment);
    if (!(credit > 0)) continue;
    const cutOff = payment.entitled_before && Date.parse(payment.entitled_before);
    const around = cutOff && [new Date(cutOff - AROUND_EX_DATE_MS), new Date(cutOff + AROUND_EX_DATE_MS)];
    const movements = around ? await movementsBetween(job, payment.symbol_now, ...around) : [];
    franked.push({ ...payment, payment, credit, sold_too_soon: unitsSoldTooSoon(movements, cutOff) });
  }
  const denied = new Map();
  for (const year of new Set(franked.map(each => each.year))) {
    const ofYear = franked.filter(each => each.year === year);
    deniedCredits(ofYear, job.subject.taxpayer).forEach((amount, at) => denied.set(ofYear[at].payment, amount));
  }
  return payments.map(payment => ({ ...payment, denied_credit: denied.get(payment) ?? ZERO }));
}
