import { z } from 'zod';
import { DISHONOURS } from '#core/debits/terms';
import { bankingDay, debitsDueBy } from '#core/debits/timing';
import { upcomingRuns } from '#core/plans/timetable';
import { found } from '#core/refusal';
import { answerTime, openDirectEntry, sendingTime } from '../bank/directEntry.js';

const WHICH = { next: 'The next one', last: 'The last one paid' };

const dishonourRequest = z.object({
  which: z.enum(Object.keys(WHICH)).default('next'),
  reason: z.enum(Object.keys(DISHONOURS)).default('refer_to_customer'),
  account_id: z.guid().optional(),
});

const PANEL = {
  title: 'Direct debit',
  about:
    "Set one up on a plan, then move the clock. A new bank account must first be verified in the console, under Cash. The sandbox's operator sends it to the bank at 3 pm, two business days before the run, and marks it paid the next morning.",
  forms: [
    {
      method: 'POST',
      path: '/bank/dishonours',
      submit: 'Dishonour',
      fields: [
        { name: 'which', label: 'Debit', options: Object.entries(WHICH) },
        { name: 'reason', label: "Bank's reason", options: Object.entries(DISHONOURS), value: 'refer_to_customer' },
      ],
    },
  ],
};

export const settings = () => ({ BROLGA_DEBIT_USER_ID: '000002' });

export function setup(sandbox) {
  const { ctx } = sandbox;
  const directEntry = (sandbox.directEntry = openDirectEntry(sandbox));
  ctx.jobs.add({ name: 'sandbox_direct_entry', everyMs: 30_000, run: directEntry.work });
  sandbox.panels.push(PANEL);

  sandbox.control({ method: 'post', path: '/bank/dishonours', body: dishonourRequest }, async ({ body }) => {
    const { which, reason, ...whose } = body;
    if (which === 'next') {
      directEntry.dishonourNext(reason, whose.account_id);
      return { message: 'The bank will dishonour the next debit.' };
    }
    const last = { where: { ...whose, status: 'paid' }, order: [['paid_at', 'DESC']] };
    return directEntry.dishonour(found(await ctx.db.models.DirectDebit.findOne(last), 'Paid debit'), reason);
  });
}

/** A jump stops on the way for the debit of each run that it does not make a plan miss. */
export async function stopsBefore({ ctx, directEntry }, instant) {
  const { DebitRequest, DirectDebit } = ctx.db.models;
  const calendar = ctx.controls.calendar();
  const today = bankingDay(ctx.clock.now(), calendar);
  const requests = await DebitRequest.findAll({ where: { ended_at: null }, include: 'plan', raw: true, nest: true });
  const toDraw = requests.flatMap(({ plan, ...request }) => {
    const [run] = upcomingRuns(plan, instant, calendar, 1);
    const debits = run
      ? debitsDueBy({ request, plan: { ...plan, next_due: run.due }, drawn: [] }, instant, calendar)
      : [];
    return debits.map(({ date }) => (date > today ? date : today));
  });
  const drawn = (await DirectDebit.findAll({ where: { status: 'sent' } })).map(debit => debit.date);
  const times = [...toDraw.map(sendingTime), ...[...toDraw, ...drawn].map(answerTime)];
  const run = () => ctx.debits.review().then(directEntry.work);
  return [...new Set(times.map(Number))].map(time => ({ at: new Date(time), run }));
}
