import { formatDate } from '@brolga/core/calendar/dates';
import { formatMoney, formatQty } from '@brolga/core/format';
import { api } from '../../parts';

const SHOWN_TERMS = [
  ...['ratio', 'new_symbol', 'into', 'amount', 'cost_pct', 'price', 'is_free', 'is_abandoned'],
  ...['franked_pct', 'withholding_pct', 'label'],
];
const GIVING = ['takeover', 'demerge', 'chain-split', 'airdrop'];

export function describeTerms(t, terms) {
  const context = (terms.into && 'given') || (terms.ratio && 'split') || '';
  const shown = SHOWN_TERMS.filter(name => terms[name]);
  if (terms.is_rollover !== undefined) shown.push(terms.is_rollover ? 'rollover' : 'sale');
  return shown.map(name => t(`actions.terms.${name}`, { value: terms[name], context })).join(' · ');
}

/** An operation's input, under the names that a recorded action gives its terms. */
function termsOf(operation, { to, from, ...input }) {
  const ratio = to && { to, from };
  if (!GIVING.includes(operation)) return { ...input, ratio };
  const { new_symbol: into, cash: amount, initial: is_free, abandoned: is_abandoned, ...rest } = input;
  const rollover = operation === 'takeover' && { is_rollover: !input.no_rollover };
  return { ...rest, ...rollover, ratio, into, amount, is_free, is_abandoned };
}

/** Whom an operation would touch and what it would pay, as the server counts them. */
export async function preview(t, operation, input) {
  const reply = await api.post('/console/corporate-actions/preview', { ...input, operation });
  const { holders, total, currency, qty = 0, qty_after: after = 0 } = reply;
  if (holders === 0) return t('actions.preview.nobody');
  return t(`actions.preview.${operation}`, {
    holders: t('actions.preview.holders', { count: holders }),
    qty: formatQty(qty),
    after: formatQty(after),
    into: input.new_symbol?.toUpperCase(),
    total: formatMoney(total, currency),
  });
}

export async function readBack(t, operation, input) {
  const { symbol, date, ex_date: exDate, pay_date: due = date, ...terms } = input;
  const when = due ? t('actions.appliesOn', { date: formatDate(due) }) : t('actions.appliesNow');
  const what = describeTerms(t, termsOf(operation, terms));
  const entitled = exDate && t('actions.exDate', { date: formatDate(exDate) });
  return `${[symbol.toUpperCase(), what, entitled, when].filter(Boolean).join(' · ')}\n\n${await preview(t, operation, input)}`;
}
