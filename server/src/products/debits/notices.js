import { formatDate } from '#core/calendar/dates';
import { explainDishonour, REQUEST_ENDINGS } from '#core/debits/terms';
import { formatMoney } from '#core/format';
import { pathTo } from '#core/paths';

export const inAud = amount => formatMoney(amount, 'AUD');

export const endedNotice = request => ({
  kind: 'debit_stopped',
  title: 'A direct debit has stopped',
  body: `${REQUEST_ENDINGS[request.end_reason]} The plan uses the account's cash until an admin approves a new debit request.`,
  link: pathTo.plan(request.plan_id),
});

export const outgrownNotice = request => ({
  kind: 'debit_outgrown',
  title: 'A direct debit needs a new request',
  body: `Its plan asks for more money, more often or for longer than was approved. Nothing is drawn until an admin approves a new request.`,
  link: pathTo.plan(request.plan_id),
});

export const lapsedNotice = debit => ({
  kind: 'debit_lapsed',
  title: `A direct debit of ${inAud(debit.amount)} was not drawn`,
  body: `We did not send it to your bank in time. The run of ${formatDate(debit.run_date)} goes ahead only if the account has the cash. Later debits go on.`,
  link: pathTo.plan(debit.plan_id),
});

/** One for each day's runs, however many customers it touched. */
export const lapsedException = runDate => ({
  kind: 'debits_lapsed',
  key: `debits lapsed ${runDate}`,
  message: `Direct debits for the runs of ${formatDate(runDate)} were not sent to the bank in time, and are not drawn. Their customers have been told.`,
});

export const whyDishonoured = reason => `Your bank dishonoured it: ${explainDishonour(reason)}.`;

export function dishonourNotice(debit, isRunAhead) {
  const sentences = [
    whyDishonoured(debit.reason),
    debit.paid_at && 'It has been taken back from your cash.',
    isRunAhead && `The run of ${formatDate(debit.run_date)} goes ahead only if the account has the cash.`,
  ];
  return {
    kind: 'debit_dishonoured',
    title: `A direct debit of ${inAud(debit.amount)} was dishonoured`,
    body: sentences.filter(Boolean).join(' '),
    link: debit.paid_at ? pathTo.transfer(debit.id) : pathTo.plan(debit.plan_id),
  };
}
