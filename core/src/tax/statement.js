import { dec, max, sumIfKnown } from '../money.js';
import { OUTSIDE_THE_RETURN, RETURNS } from './returnLines.js';

const FROM_GAINS = ['gains', 'net_gain', 'loss_carried_forward'];

/** Until a distribution has its components, only the part that was announced as franked has a place in a return. */
const asAnnounced = ({ gross_aud, franked_aud, franking_credit_aud }) => ({
  franked_income: dec(franked_aud).plus(franking_credit_aud),
  franking_credit: franking_credit_aud,
  unattributed: dec(gross_aud).minus(franked_aud),
});

/** What one payment adds to each amount of a return. A credit that is denied is neither income nor an offset. */
export function taxAmountsOf(payment) {
  const { kind, components, gross_aud: gross, withheld_aud: withheld, denied_credit = 0 } = payment;
  if (payment.is_finally_taxed)
    return { ...taxAmountsOf({ ...payment, is_finally_taxed: false, withheld_aud: 0 }), final_tax: withheld };
  if (kind === 'yield') return { interest: gross, interest_withheld: withheld };
  if (payment.is_foreign) return { foreign_income: gross, foreign_tax: withheld };
  if (kind === 'dividend') {
    return {
      unfranked: dec(gross).minus(payment.franked_aud),
      franked: payment.franked_aud,
      dividend_credit: dec(payment.franking_credit_aud).minus(denied_credit),
      dividend_withheld: withheld,
      denied_credit,
    };
  }
  const parts = components ?? asAnnounced(payment);
  return {
    ...parts,
    franked_income: max(dec(parts.franked_income).minus(denied_credit), 0),
    franking_credit: dec(parts.franking_credit).minus(denied_credit),
    ...(components && { fund_gains: dec(components.discounted_gain).times(2).plus(components.other_gain) }),
    fund_withheld: withheld,
    denied_credit,
  };
}

/** The total of these amounts in `payments`, each of which has its `taxAmountsOf` as `amounts`. Null if any is unknown. */
export const totalOf = (payments, ...names) =>
  sumIfKnown(payments.flatMap(({ amounts }) => names.filter(name => name in amounts).map(name => amounts[name])));

const behind = (payments, names) =>
  payments
    .map(({ date, type, symbol, amounts }) => ({ date, type, symbol, amount: totalOf([{ amounts }], ...names) }))
    .filter(({ amount }) => !amount?.eq(0));

const figuresOf = (names, { payments, gains }) =>
  FROM_GAINS.includes(names[0])
    ? { source: 'gains', amount: gains.is_known ? gains[names[0]] : null, payments: behind(payments, ['fund_gains']) }
    : { source: 'payments', amount: totalOf(payments, ...names), payments: behind(payments, names) };

const linesOf = (sections, year) =>
  Object.entries(sections).flatMap(([section, lines]) =>
    lines.map(([label, name, ...names]) => ({ key: names.join(), section, label, name, ...figuresOf(names, year) })),
  );

/** A year's `payments` and settled `gains` as the lines of this kind of account's return, and their amounts by label. */
export function statementOf(accountType, year) {
  const { name, sections } = RETURNS[accountType];
  const lines = linesOf(sections, year);
  return {
    return_name: name,
    lines: [...lines, ...linesOf(OUTSIDE_THE_RETURN, year).filter(line => line.payments.length > 0)],
    labels: Object.fromEntries(lines.filter(line => line.label).map(line => [line.label, line.amount])),
  };
}
