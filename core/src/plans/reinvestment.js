import { approvalSubject } from '../approvalSubject.js';

export const INCOME_MODES = ['cash', 'reinvest', 'plan'];
export const AS_CASH = { mode: 'cash', plan_id: null };

/** What becomes of a holding's income: its own choice, else the account's, which has no `symbol`, else cash. */
export function choiceFor(choices, symbol) {
  const chosen = wanted => choices.find(choice => choice.symbol === wanted && choice.mode);
  return chosen(symbol) ?? chosen(null) ?? AS_CASH;
}

export const spendsIncome = ({ mode }) => mode === 'reinvest' || mode === 'plan';

export const reinvestmentApproval = (accountId, symbol, { mode, plan_id }) =>
  approvalSubject('reinvestment', { account_id: accountId, symbol, mode, plan_id });
