import { formatDate, sydneyDate } from '#core/calendar/dates';
import { RESET_DAY } from '#core/tax/discount';
import { lastClosedYear } from '#core/tax/income';
import { statementOf } from '#core/tax/statement';
import { isForeignOn } from '#core/tax/taxpayer';
import { withDividends } from './dividends.js';
import { readGains } from './gains.js';
import { readIncome } from './income.js';
import { periodOf } from './period.js';
import { describeWaiting } from './waiting.js';

const OFFSET_WITHOUT_LIMIT = 1000;

function notesOn({ taxpayer, fundYears }, { year, last_day, income, lines }) {
  const unentered = new Set(fundYears.filter(each => each.year <= year && !each.components).map(each => each.symbol));
  const sources = new Set(income.payments.flatMap(payment => (payment.components && payment.components_source) || []));
  return [
    'This statement covers this account alone. Add income, gains, losses and deductions from elsewhere before you lodge.',
    lines.some(line => !line.label) && "An amount without a label goes by its name in the return's instructions.",
    last_day > RESET_DAY && 'Labels are those of the returns from before 1 July 2027. Check them against this year’s.',
    isForeignOn(taxpayer, last_day) &&
      'A foreign resident cannot claim franking credits, and may not need to declare these amounts in Australia.',
    (income.franking_credits.gt(0) || income.denied_credits.gt(0)) &&
      `A franking credit needs its units to be held for 45 days, not counting the days of purchase and sale, with the latest bought taken as sold first.${taxpayer.type === 'individual' ? ' That is waived while your credits for the year are under AUD 5,000, counting any from elsewhere.' : ''}`,
    income.foreign_tax_withheld?.gt(OFFSET_WITHOUT_LIMIT) &&
      'A foreign income tax offset above AUD 1,000 has a limit that depends on your other income. This is the tax paid, before that limit.',
    sources.size > 0 && `Source of funds' tax components: ${[...sources].join(', ')}.`,
    unentered.size > 0 &&
      `Some annual statements of ${[...unentered].join(', ')}, from before the units came to Brolga, have not been entered. Their income and cost adjustments are left out.`,
    'Currency gains and losses on USD cash are not worked out.',
  ].filter(Boolean);
}

function standingOf(job, { year, is_year_complete, is_provisional }) {
  const restatedOn = job.subject.restatedOn.get(year);
  if (!is_year_complete) return ['unfinished', 'This financial year has not ended, so these figures can still change.'];
  if (is_provisional) return ['provisional', 'These figures will change. You will be told when they are final.'];
  if (year > lastClosedYear(sydneyDate(job.now)))
    return ['unfinished', "A fund's distribution with an ex-date up to 7 July can still join this year."];
  return restatedOn
    ? [
        'restated',
        `These figures changed on ${formatDate(restatedOn)}, after they were final. If you have lodged, you may need to amend your return.`,
      ]
    : ['final', 'Nothing more is awaited. You will be told if a later correction changes these figures.'];
}

/** A year's income and gains by the labels of the account's kind of return. */
export async function readStatement(request, year) {
  const job = await withDividends(request);
  const period = periodOf(job, year);
  const gains = await readGains(job, year);
  const income = await readIncome(job, period);
  const unconverted = income.payments.filter(payment => payment.gross_aud === null);
  const statement = {
    ...period,
    ...statementOf(job.subject.taxpayer.type, { payments: income.payments, gains }),
    ...describeWaiting([...gains.needs, ...unconverted.map(({ date }) => ({ reason: 'rate', date }))]),
    gains,
    income,
  };
  const [status, status_note] = standingOf(job, statement);
  return { ...statement, status, status_note, notes: notesOn(job.subject, statement) };
}
