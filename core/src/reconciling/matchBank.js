import { DAY_MS } from '../calendar/dates.js';
import { HOUSE_ACCOUNTS } from '../houseAccounts.js';
import { dec, percentOf, sumOf } from '../money.js';
import { createLinePool } from './bankLines.js';

// A bank may move a weekend's line to the next business day.
const REDATED_DAYS = 3;
export const SETTLING = { before: 1, after: 7, reference: null };
// A payment that the bank made outside any batch is booked afterwards, as a batch of its own.
const BOOKED_LATE_DAYS = 30;
const NEAR_MISS_PCT = 5;

/** What the bank shows of something, beyond what the books had by the end of the day. */
export const gapOf = ({ lines, booked }) => sumOf(lines, 'amount').minus(booked);

function matchDeposits(pool, deposits) {
  const take = (deposit, amount, days) =>
    deposit.references.some(reference => pool.take(deposit, amount, { ...days, reference }));
  for (const days of [0, REDATED_DAYS]) {
    for (const deposit of deposits) {
      if (deposit.lines.length === 0) take(deposit, deposit.amount, { before: days, after: days });
    }
  }
  for (const deposit of deposits) if (deposit.isReturned) take(deposit, dec(deposit.amount).neg());
}

/** A bank debits a batch as one line or as one for each payment, and credits each payment that comes back. */
function matchBatches(pool, batches) {
  const debit = (batch, amount) =>
    pool.take(batch, dec(amount).neg()) ||
    (!batch.isDownloaded && pool.take(batch, dec(amount).neg(), { before: BOOKED_LATE_DAYS }));
  const totalsOf = ({ total, payments }) => [
    total,
    ...[
      () => true,
      ({ isWithheld }) => !isWithheld,
      ({ status }) => status !== 'failed',
      ({ status }) => status === 'done',
    ].map(isSent => sumOf(payments.filter(isSent), 'amount')),
  ];
  const sent = batches.filter(batch => batch.isDownloaded || batch.isPaid);
  for (const batch of sent.filter(each => !totalsOf(each).some(total => debit(each, total)))) {
    for (const { amount } of batch.payments) debit(batch, amount);
  }
  for (const batch of sent) {
    for (const { amount, status } of batch.payments) {
      if (status === 'failed' && gapOf(batch).lt(batch.later)) pool.take(batch, amount, { reference: null });
    }
  }
}

function matchSettlements(pool, settlements) {
  for (const settlement of settlements) {
    if (pool.take(settlement, settlement.booked, SETTLING)) continue;
    for (const gross of [settlement.sold, settlement.booked.minus(settlement.sold)]) {
      pool.take(settlement, gross, SETTLING);
    }
  }
  for (const late of settlements) if (late.lines.length === 0) pool.take(late, late.booked, { reference: null });
}

/** A venue rounds each trade for itself, and many roundings mostly cancel out. */
export const roundingIn = ({ count }) => dec(Math.min(count, Math.ceil(3 * Math.sqrt(count)))).div(100);

/** The open settlement that a line comes nearest to paying. Unless a reviewer filed the line, it must come near. */
function nearestTo(line, settlements) {
  const missOf = settlement => gapOf(settlement).plus(line.amount).abs();
  function mayBe(settlement) {
    const daysAfter = (Date.parse(line.date) - Date.parse(settlement.date)) / DAY_MS;
    if (daysAfter < -SETTLING.before) return false;
    if (line.purpose) return line.purpose === settlement.venue && missOf(settlement).lt(gapOf(settlement).abs());
    const near = () => percentOf(gapOf(settlement).abs(), NEAR_MISS_PCT).plus(roundingIn(settlement));
    return daysAfter <= SETTLING.after && missOf(settlement).lte(near());
  }
  return settlements.filter(mayBe).sort((a, b) => missOf(a).cmp(missOf(b)))[0];
}

/**
 * Puts each bank line among the `lines` of the deposit, batch or settlement that it is. Gives those that are `filed`
 * under a purpose instead, and the `strays`.
 */
export function matchBankLines(lines, { deposits, batches, settlements }) {
  const pool = createLinePool(lines);
  const filed = { lines: [] };
  const isVenues = line => HOUSE_ACCOUNTS[line.purpose]?.atBank === 'settlement';
  for (const line of lines) if (line.purpose && !isVenues(line)) pool.give(line, filed);

  matchDeposits(
    pool,
    deposits.filter(deposit => deposit.isBooked),
  );
  matchSettlements(pool, settlements);
  matchBatches(pool, batches);

  let open = settlements.filter(settlement => !gapOf(settlement).eq(0));
  for (const line of pool.free().filter(each => each.purpose || !(each.reference || each.usualPurpose))) {
    const settlement = nearestTo(line, open);
    if (settlement) {
      pool.give(line, Object.assign(settlement, { isAccepted: Boolean(line.purpose) }));
      open = open.filter(other => other !== settlement);
    } else if (line.purpose) pool.give(line, filed);
  }
  for (const line of pool.free()) {
    if (line.usualPurpose) pool.give(Object.assign(line, { purpose: line.usualPurpose }), filed);
  }
  matchDeposits(
    pool,
    deposits.filter(deposit => !deposit.isBooked),
  );
  return { filed: filed.lines, strays: pool.free() };
}
