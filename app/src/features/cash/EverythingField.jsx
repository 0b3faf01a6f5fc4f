import { formatAmount, formatMoney } from '@brolga/core/format';
import { dec } from '@brolga/core/money';
import { Refusal } from '@brolga/core/refusal';
import { payableYield } from '@brolga/core/transfers/cash';
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { TextLink } from '../../shared';
import { AmountField } from './AmountField';

/** For `useMoneyForm`: a request carries an amount or `everything`, never both. */
export const amountOrEverything = ({ everything, amount, ...rest }) => ({
  ...rest,
  ...(everything ? { everything } : { amount }),
});

/** What a request takes from `balance`, of which `usable` can go. Everything includes the yield earned so far. */
export const amountTaken = (request, usable, balance) =>
  request.everything ? payableYield(balance).plus(usable) : dec(request.amount);

export function checkCovered(request, usable, balance) {
  if (request.everything ? amountTaken(request, usable, balance).gt(0) : dec(request.amount).lte(usable)) return;
  throw new Refusal('insufficient_cash', i18next.t('cash:tooMuch', { most: formatMoney(usable, balance.currency) }));
}

/** An amount, with a link that chooses everything. Typing turns that off again. */
export function EverythingField({ form, usable, balance, hint }) {
  const { t } = useTranslation('cash');
  const { everything, amount } = form.values;
  const earned = payableYield(balance);
  const set = changes => form.setValues({ ...form.values, ...changes });
  return (
    <AmountField
      form={form}
      currency={balance.currency}
      value={everything ? formatAmount(earned.plus(usable)) : amount}
      onChange={text => set({ amount: text, everything: false })}
      onSubmit={form.submitForm}
      hint={everything && earned.gt(0) ? t('includesYield', { earned: formatMoney(earned, balance.currency) }) : hint}
      suffix={<TextLink title={t('everything')} onPress={() => set({ amount: '', everything: true })} />}
    />
  );
}
