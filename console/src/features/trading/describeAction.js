import { formatDate } from '@brolga/core/calendar/dates';
import { formatMoney, formatQty } from '@brolga/core/format';
import { api } from '../../parts';

const SHOWN_TERMS = ['ratio', 'new_symbol', 'amount', 'price', 'franked_pct', 'withholding_pct', 'label'];

export const describeTerms = (t, terms) =>
  SHOWN_TERMS.filter(name => terms[name])
    .map(name => t(`actions.terms.${name}`, { value: terms[name], context: terms.ratio ? 'split' : '' }))
    .join(' · ');

/** Whom an operation would touch and what it would pay, as the server counts them. */
export async function preview(t, operation, input) {
  const reply = await api.post('/console/corporate-actions/preview', { ...input, operation });
  const { holders, total, currency, qty = 0, qty_after: after = 0 } = reply;
  if (holders === 0) return t('actions.preview.nobody');
  return t(`actions.preview.${operation}`, {
    holders: t('actions.preview.holders', { count: holders }),
    qty: formatQty(qty),
    after: formatQty(after),
    total: formatMoney(total, currency),
  });
}

export async function readBack(t, operation, input) {
  const { symbol, to, from, date, ex_date: exDate, pay_date: due = date, ...terms } = input;
  const when = due ? t('actions.appliesOn', { date: formatDate(due) }) : t('actions.appliesNow');
  const what = describeTerms(t, { ...terms, ratio: to && { to, from } });
  const entitled = exDate && t('actions.exDate', { date: formatDate(exDate) });
  return `${[symbol.toUpperCase(), what, entitled, when].filter(Boolean).join(' · ')}\n\n${await preview(t, operation, input)}`;
}
