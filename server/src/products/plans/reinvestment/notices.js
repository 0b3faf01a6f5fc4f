import { formatMoney } from '#core/format';
import { pathTo } from '#core/paths';

const link = pathTo.portfolio({ tab: 'income' });

const KEPT_BECAUSE = {
  insufficient_cash: 'the cash had already been used',
  account_restricted: 'the account is restricted',
  not_tradable: 'the holding is no longer listed',
  not_held: 'the account no longer holds any units',
  halted: 'the holding could not be traded for a week',
  plan_stopped: 'its plan is paused, ended or deleted',
};

/** For a payment that will not be invested after all. Some reasons need no telling. */
export const keptNotice = (symbol, { amount, currency, reason }) =>
  KEPT_BECAUSE[reason] && {
    kind: 'reinvestment_skipped',
    title: `Your ${symbol} income was not invested`,
    body: `${formatMoney(amount, currency)} was left as cash, because ${KEPT_BECAUSE[reason]}.`,
    link,
  };

export const choicesEndedNotice = () => ({
  kind: 'reinvestment_stopped',
  title: 'Some income is no longer reinvested',
  body: 'Whoever approved that can no longer trade in this account. Choose it again under Income to carry on.',
  link,
});

export function reversedNotice(symbol, { uncarried, uncovered, currency }) {
  const sentences = [
    uncovered.gt(0) &&
      `${formatMoney(uncovered, currency)} of it had been invested. The units stay yours, and a corrected payment pays for them first.`,
    uncarried.gt(0) && `${formatMoney(uncarried, currency)} is no longer carried to the next payment.`,
  ];
  return {
    kind: 'reinvestment_reversed',
    title: `A reinvested ${symbol} payment was taken back`,
    body: sentences.filter(Boolean).join(' '),
    link,
  };
}
