import { addDays, formatDate } from '../calendar/dates.js';
import { formatMoney } from '../format.js';
import { HOUSE_ACCOUNTS } from '../houseAccounts.js';
import { dec, sum, sumOf } from '../money.js';
import { BANK_PARTS, VENUES } from './checks.js';
import { gapOf, matchBankLines, roundingIn } from './matchBank.js';

/** How long a card gateway or an issuer may take to pay over what customers were credited. */
const CLEARING_DAYS = 7;
const BROUGHT_FORWARD = { part: 'house', label: 'Brought forward' };

// Each `explain…` says where a gap belongs: its `part` and `label`, and a `message` where it is also a difference.

function explainDeposit(deposit, gap, { money }) {
  if (!deposit.isBooked || gap.gte(deposit.later)) return { part: 'uncredited', label: 'Deposits and reversals' };
  return {
    part: 'unexplained',
    label: 'Deposits that the bank does not show',
    message: `The deposit of ${money(deposit.amount)} on ${formatDate(deposit.date)} (${deposit.id}) was credited, but is not on the bank's statement. Ask the bank, and reverse it if the money never came.`,
    account_id: deposit.account_id,
    detail: { deposit_id: deposit.transfer_id },
  };
}

function explainBatch(batch, gap, { money, isOverdue }) {
  const place = { part: 'in_flight', label: `Batch ${batch.seq}` };
  const paid = batch.booked.plus(batch.later);
  const debited = sumOf(batch.lines, 'amount');
  if (debited.eq(paid) || (debited.gt(paid) && !isOverdue(batch.pay_date))) return place;
  const facts = `Payment batch ${batch.seq}: the bank has paid ${money(debited)}, and ${money(paid)} is marked done.`;
  if (debited.gt(paid)) {
    return { ...place, message: `${facts} Ask the bank, and mark failed each payment that it will not make.` };
  }
  return batch.payments.some(({ status }) => status === 'pending')
    ? { ...place, message: `${facts} Mark its payments done.`, detail: { batch_id: batch.id } }
    : { ...place, message: `${facts} Have the bank return the payments that are marked failed.` };
}

function explainSettlement({ venue, date, booked, lines, count, isAccepted }, gap, { money, isOverdue }) {
  if (isAccepted) return { part: 'house', label: "Venues' charges and differences" };
  if (lines.length > 0 && gap.abs().lte(roundingIn({ count }))) return { part: 'house', label: "Venues' rounding" };
  const label = `${HOUSE_ACCOUNTS[venue].label}, due ${formatDate(date)}`;
  const due = `${money(booked)} was due ${booked.lt(0) ? 'to' : 'from'} the ${VENUES[venue].label} on ${formatDate(date)}`;
  if (lines.length === 0) {
    const message = `${due}, and the bank shows no such payment. ${booked.lt(0) ? 'Pay' : 'Ask for'} it.`;
    return { part: 'unsettled', label, message: isOverdue(date) && message };
  }
  return {
    part: 'unexplained',
    label,
    message: `${due}, but the bank's line of ${formatDate(lines.at(-1).date)} makes it ${money(sumOf(lines, 'amount'))}. Reconcile that day's trades, or file the line (${lines.at(-1).id}) under the venue so that the house takes the ${money(gap)}.`,
    detail: { line_id: lines.at(-1).id, purpose: venue },
  };
}

function explainStray(line, { money }) {
  const isDeposit = line.reference && dec(line.amount).gt(0);
  const named = `The bank's ${dec(line.amount).lt(0) ? 'debit' : 'credit'} of ${money(line.amount)} on ${formatDate(line.date)}, "${line.reference ?? line.narrative}",`;
  return {
    id: line.id,
    amount: line.amount,
    part: 'unexplained',
    label: 'Lines that match nothing',
    message: isDeposit
      ? `${named} is a deposit that was not credited. Import the statement under Cash.`
      : `${named} matches no deposit, payment batch or settlement. Ask the bank, or file it (${line.id}) under what it was for.`,
    detail: { line_id: line.id, is_deposit: Boolean(isDeposit) },
  };
}

/** A house account with no line for each entry: the house's own, or one that is paid over in lumps. */
function explainAccount(name, days, filed, { date, since, money }) {
  const { label, atBank: part } = HOUSE_ACCOUNTS[name];
  const between = (from, to) => days.filter(day => day.date >= from && day.date <= to).map(day => day.amount);
  if (part === 'house') return [{ part, label, amount: sum(between('', date)).neg() }];

  const received = sumOf(
    filed.filter(line => line.purpose === name),
    'amount',
  );
  const amount = received.minus(sum(between(since, date)));
  const onItsWayAt = day => sum(between(addDays(day, -CLEARING_DAYS), day).map(each => dec(each).abs()));
  const eve = addDays(since, -1);
  const late = amount.neg().minus(onItsWayAt(date));
  const spare = received
    .minus(sum(between(since, '9999')))
    .minus(onItsWayAt(date))
    .minus(onItsWayAt(eve));
  const [excess, message] = late.gt(0)
    ? [
        late,
        `${label}: ${money(late)} was credited over ${CLEARING_DAYS} days ago and has not reached the bank. Ask the payer, or file its line under ${label}.`,
      ]
    : [
        spare,
        `${label}: the bank has received ${money(spare)} more than customers were credited. Enter the missing payment.`,
      ];
  return [
    { ...BROUGHT_FORWARD, amount: sum(between('', eve)).neg() },
    { id: name, part, label, amount, figure: excess, message: excess.gt(0) && message },
  ];
}

function addUp(items) {
  const totals = new Map();
  for (const { part, label, amount } of items) {
    totals.set(part + label, { part, label, amount: dec(amount).plus(totals.get(part + label)?.amount ?? 0) });
  }
  return Object.keys(BANK_PARTS)
    .flatMap(part => [...totals.values()].filter(total => total.part === part && !total.amount.eq(0)))
    .map(total => ({ ...total, amount: total.amount.toFixed(2) }));
}

/**
 * Explains the bank's `balance` at the end of `date` as customers' cash plus `parts`, and lists the `differences`.
 *
 * The bank gives its `lines` from `since`, and its `opening` balance then. The books give every cash entry once: among the
 * `deposits`, `batches` and `settlements`, as `booked` by that day's end or `later`, or in `accounts` as `{ date, amount }`.
 */
export function explainBank({ currency, date, since, opening, balance, lines }, books, isOverdue) {
  const facts = { date, since, isOverdue, money: amount => formatMoney(dec(amount).abs(), currency) };
  const isDue = ({ date: due }) => due <= addDays(date, 1);
  const { filed, strays } = matchBankLines(lines, {
    deposits: books.deposits.filter(deposit => deposit.date <= date),
    batches: books.batches,
    settlements: books.settlements.filter(isDue),
  });

  const explainEach = (groups, explain) =>
    groups.flatMap(group => {
      const amount = gapOf(group);
      if (amount.eq(0)) return [];
      const isBeforeStatements = group.date < since && (group.lines.length === 0 || group.isReturned);
      return { id: group.id, amount, ...(isBeforeStatements ? BROUGHT_FORWARD : explain(group, amount, facts)) };
    });
  const isOwn = ({ purpose }) => !['uncleared', 'income'].includes(HOUSE_ACCOUNTS[purpose]?.atBank);
  const unlisted = dec(balance).minus(opening).minus(sumOf(lines, 'amount'));
  const items = [
    { ...BROUGHT_FORWARD, amount: opening },
    { part: 'house', label: 'Paid in and taken out', amount: sumOf(filed.filter(isOwn), 'amount') },
    ...explainEach(books.deposits, explainDeposit),
    ...explainEach(books.batches, explainBatch),
    ...explainEach(books.settlements, explainSettlement),
    ...Object.entries(books.accounts).flatMap(([name, days]) => explainAccount(name, days, filed, facts)),
    ...strays.map(line => explainStray(line, facts)),
    {
      id: 'unlisted',
      part: 'unexplained',
      label: 'Lines that no statement has shown',
      amount: unlisted,
      message:
        !unlisted.eq(0) &&
        `The bank's ${currency} balance is ${facts.money(unlisted)} ${unlisted.lt(0) ? 'less' : 'more'} than its lines since ${formatDate(since)} add up to. Reconcile a statement that covers the missing days.`,
    },
  ];

  const own = sumOf(
    items.filter(({ part }) => part === 'house'),
    'amount',
  );
  const shortfall = own.lt(0) && {
    id: 'shortfall',
    amount: own,
    message: `The house owes the ${currency} client account ${facts.money(own)}. Pay it in with the reference BROLGA HOUSE.`,
  };
  const differences = [...items, shortfall]
    .filter(item => item.message)
    .map(({ id, amount, figure = amount, message, account_id, detail }) => ({
      identity: `${id} ${dec(figure).toFixed(2)}`,
      message,
      account_id,
      detail,
    }));
  const customersLines = [...books.deposits, ...books.batches]
    .filter(group => group.isBooked || group.isPaid)
    .flatMap(group => group.lines);
  return { parts: addUp(items), differences, customersLines };
}
