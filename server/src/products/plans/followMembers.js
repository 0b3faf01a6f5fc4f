import { AS_CASH, spendsIncome } from '#core/plans/reinvestment';
import { stopRebalances } from './rebalance/stopRebalance.js';
import { choicesEndedNotice } from './reinvestment/notices.js';
import { saveChoice, savingRows } from './reinvestment/saveChoice.js';
import { approverLeftNotice } from './runs/notices.js';
import { cancelUnsentOrders, unsentOrderRows } from './runs/unsentOrders.js';
import { STOPPED } from './savePlan.js';

export const memberRows = ({ id }) => [...savingRows(id), ...unsentOrderRows({ account_id: id })];

/** Nothing goes on spending on the approval of someone who has left the account. */
export function stopApprovedBy(ctx, book, userId) {
  const theirs = { account_id: book.accountId, approved_by: userId };
  stopRebalances(ctx, book, rebalance => rebalance.approved_by === userId, 'approver_left');
  for (const plan of book.find('plans', theirs).filter(each => each.check_at)) {
    cancelUnsentOrders(ctx, book, book.update('plans', plan, STOPPED));
    ctx.notifications.write(book, approverLeftNotice(plan));
  }
  const choices = book.find('reinvestments', theirs).filter(spendsIncome);
  for (const { symbol } of choices) saveChoice(ctx, book, symbol, AS_CASH);
  if (choices.length > 0) ctx.notifications.write(book, choicesEndedNotice());
}

/** A closed account's plans stay stopped, even if it opens again. */
export function stopAll(ctx, book) {
  const own = { account_id: book.accountId };
  for (const plan of book.find('plans', own).filter(each => each.check_at)) book.update('plans', plan, STOPPED);
  for (const { symbol } of book.find('reinvestments', own).filter(spendsIncome)) saveChoice(ctx, book, symbol, AS_CASH);
}
