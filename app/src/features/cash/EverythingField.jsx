import { formatAmount, formatMoney } from '@brolga/core/format';
import { dec } from '@brolga/core/money';
import { Refusal } from '@brolga/core/refusal';
import { payableYield } from '@brolga/core/transfers/cash';
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { asTyped, TextLink } from '../../shared';
import { useIsMasked, useMask } from '../accounts';
import { AmountField } from './AmountField';

/** For `useMoneyForm`: the figure for `everything` is added only as it is sent. */
export const amountOrEverything = ({ everything, amount, ...rest }) => ({
  ...rest,
  ...(everything ? { everything } : { amount }),
});

/** What a request takes from `balance`, of which `usable` can go. Everything includes the yield earned so far. */
const amountTaken = (request, usable, balance) =>
  request.everything ? payableYield(balance).plus(usable) : dec(request.amount);

/** The request with the figure that is on the screen, so that money which arrives afterwards stays. */
export const asSeen = (request, usable, balance) => ({
  ...request,
  amount: amountTaken(request, usable, balance).toFixed(2),
});

export function checkCovered(request, usable, balance, mask) {
  if (request.everything ? amountTaken(request, usable, balance).gt(0) : dec(request.amount).lte(usable)) return;
  throw new Refusal(
    'insufficient_cash',
    i18next.t('cash:tooMuch', { most: mask(formatMoney(usable, balance.currency)) }),
  );
}

/** Like `useMask`, for figures that follow from the form's amount: they tell the balance only when it is everything. */
export function useEverythingMask(form) {
  const mask = useMask();
  return figure => (figure && form.values.everything ? mask(figure) : figure);
}

/** An amount, with a link that chooses everything. Typing turns that off again. */
export function EverythingField({ form, usable, balance, hint }) {
  const { t } = useTranslation('cash');
  const mask = useMask();
  const { everything, amount } = form.values;
  const earned = payableYield(balance);
  const figure = useIsMasked()
    ? { value: '', placeholder: t('everything') }
    : { value: asTyped(formatAmount(earned.plus(usable))) };
  const set = changes => form.setValues({ ...form.values, ...changes });
  return (
    <AmountField
      form={form}
      currency={balance.currency}
      {...(everything ? figure : { value: amount })}
      onChange={text => set({ amount: text, everything: false })}
      onSubmit={form.submitForm}
      hint={
        everything && earned.gt(0) ? t('includesYield', { earned: mask(formatMoney(earned, balance.currency)) }) : hint
      }
      suffix={<TextLink title={t('everything')} onPress={() => set({ amount: '', everything: true })} />}
    />
  );
}
