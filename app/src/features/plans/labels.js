import { formatDecimal } from '@brolga/core/format';
import { DateTime } from 'luxon';

export const formatShare = pct => `${formatDecimal(pct, 0, 2)}%`;

const dayFormatter = pattern => date => DateTime.fromISO(date).toFormat(pattern, { locale: 'en-US' });
export const formatRunDay = dayFormatter('ccc d LLL');
export const formatFullRunDay = dayFormatter('ccc d LLL yyyy');

export const planName = (t, plan) => plan.name || t(`plans:unnamed.${plan.frequency}`);

export function planStatus(t, plan) {
  if (plan.has_ended) return { title: t('status.ended'), tone: 'neutral' };
  return { title: t(`status.${plan.state}`), tone: plan.state === 'active' ? 'gain' : 'gold' };
}

const RUN_LOOKS = {
  filled: { tone: 'gain', icon: 'check' },
  partly: { tone: 'gold', icon: 'circle-half-full' },
  unfilled: { tone: 'loss', icon: 'close' },
  open: { tone: 'gold', icon: 'clock-outline' },
  carried: { tone: 'neutral', icon: 'arrow-right' },
  skipped: { tone: 'gold', icon: 'debug-step-over' },
  missed: { tone: 'loss', icon: 'calendar-remove-outline' },
};

function stageOf(run) {
  if (run.outcome !== 'placed') return run.outcome;
  if (!run.finished_at) return 'open';
  const isWhole = run.legs.every(leg => (leg.order ? leg.order.status === 'filled' : leg.note === 'too_small'));
  if (Number(run.spent) > 0) return isWhole ? 'filled' : 'partly';
  return isWhole ? 'carried' : 'unfilled';
}

export const runStatus = (t, run) => ({ ...RUN_LOOKS[stageOf(run)], title: t(`run.stage.${stageOf(run)}`) });

/** Why a leg has no order. A basket carries nothing, so it never saves up. */
export function legNote(t, note, { carries }) {
  if (note === 'too_small') return t(carries ? 'notes.savingUp' : 'notes.tooSmall');
  return t([`notes.${note}`, 'notes.refused']);
}
