const TONES = { selling: 'gold', buying: 'gold', done: 'gain', partly: 'gold', stopped: 'neutral' };

export function rebalanceStatus(t, { state, sales, buys }) {
  const wentThrough = ({ order, note }) => (order ? order.status === 'filled' : note === 'too_small');
  const isWhole = buys.some(buy => buy.order) && [...sales, ...buys].every(wentThrough);
  const stage = state === 'done' && !isWhole ? 'partly' : state;
  return { title: t(`rebalance.states.${stage}`), tone: TONES[stage] };
}

export const noteText = (t, note) => t([`rebalance.notes.${note}`, 'rebalance.notes.refused']);
