import { formatDate, sydneyDate } from '@brolga/core/calendar/dates';
import { explainDishonour } from '@brolga/core/debits/terms';
import { useTranslation } from 'react-i18next';
import { Timeline } from '../../shared';
import { useMoney } from '../accounts';

const FAILED = { icon: 'close', tone: 'loss' };
const AHEAD = { icon: 'clock-outline', isAhead: true };
const UNDER_WAY = { icon: 'clock-outline', tone: 'gold' };

export const dayOf = instant => formatDate(sydneyDate(new Date(instant)));

function drawing(t, { status, date }, detail) {
  const look = { scheduled: AHEAD, due: UNDER_WAY, withheld: UNDER_WAY }[status];
  return { ...look, title: t(`steps.${look ? status : 'sent'}`), detail, time: formatDate(date) };
}

function arrival(t, { status, paid_at: paidAt }) {
  if (paidAt) return { title: t('steps.arrived'), time: dayOf(paidAt) };
  return status !== 'dishonoured' && { ...AHEAD, title: t('steps.arrives'), detail: t('steps.usually') };
}

function investing(t, { status, run, run_date: runDate, is_run_ahead: isRunAhead, paid_at: paidAt }) {
  if (status === 'dishonoured' && !(paidAt && run)) return null;
  if (run?.outcome === 'placed' && !run.has_orders) return { title: t('steps.carried'), time: dayOf(run.at) };
  if (run) {
    const unspent = { ...FAILED, detail: status === 'paid' && t('steps.leftInCash') };
    return { ...(run.outcome !== 'placed' && unspent), title: t(`steps.outcomes.${run.outcome}`), time: dayOf(run.at) };
  }
  if (isRunAhead) return { ...AHEAD, title: t('steps.invests'), time: formatDate(runDate) };
  return { icon: 'cash', isAhead: !paidAt, title: t('steps.keptAsCash'), detail: t('steps.noRun') };
}

const dishonour = (t, { reason, paid_at: paidAt, dishonoured_at: at }) =>
  at && {
    ...FAILED,
    title: t(paidAt ? 'steps.takenBack' : 'steps.dishonoured'),
    detail: explainDishonour(reason),
    time: dayOf(at),
  };

/** One debit's way from the bank into units. */
export function DebitSteps({ debit }) {
  const { t } = useTranslation('debits');
  const money = useMoney();
  const steps = [
    drawing(t, debit, money(debit.amount, 'AUD')),
    arrival(t, debit),
    investing(t, debit),
    dishonour(t, debit),
  ];
  return <Timeline label={t('steps.label', { date: formatDate(debit.run_date) })} steps={steps.filter(Boolean)} />;
}
