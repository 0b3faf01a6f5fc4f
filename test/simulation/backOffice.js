import { CURRENCIES } from '#core/money';
import { downloadBatch } from '../../server/src/money/transfers/payments/bankFiles.js';
import { importStatement } from '../../server/src/money/transfers/statements/importStatement.js';
import { readStatement } from '../../server/src/money/transfers/statements/readStatement.js';

const unless =
  (...codes) =>
  error => {
    if (!codes.includes(error.code)) throw error;
  };

/** A reviewer asks the bank how many such lines there really were. */
async function decide(world, { id, account_id, currency, date, amount, is_debit }) {
  if (!account_id) return world.operate('dismiss-deposit', { id, reason: 'not_a_deposit' });
  const investor = world.investorOf({ account_id });
  const real = world.banks[currency]
    .linesOf(investor)
    .filter(
      line =>
        line.narrative.includes(investor.reference) &&
        line.date === date &&
        line.amount.eq(is_debit ? -amount : amount),
    );
  const where = { account_id, currency, date, amount, is_debit, status: ['credited', 'reversed'] };
  if ((await world.ctx().db.models.BankCredit.count({ where })) >= real.length)
    return world.operate('dismiss-deposit', { id, reason: 'duplicate' });
  return is_debit
    ? world.operate('book-reversal', { id })
    : world.operate('assign-deposit', { id, account: account_id });
}

export async function importStatements(world) {
  for (const currency of CURRENCIES) {
    const file = world.banks[currency].statement();
    if (!file) continue;
    await importStatement(world.ctx(), currency, (await readStatement(file, { currency })).lines);
    world.count('statement');
  }
  const queue = { where: { status: 'unmatched' }, order: ['is_debit', 'date', 'seq'], raw: true };
  for (const line of await world.ctx().db.models.BankCredit.findAll(queue)) {
    await decide(world, line);
    world.count(`statement line: ${line.reason}`);
  }
}

/** Gives the bank a file for each currency, and books what it did. Some payments come back, if they `mayBounce`. */
export async function payWithdrawals(world, { mayBounce = true } = {}) {
  for (const currency of CURRENCIES) {
    const batch = await world.operate('batch-payments', { currency }).catch(unless('nothing_waiting'));
    if (!batch) continue;
    const file = await downloadBatch(world.ctx(), batch.subject);
    const payments = world.banks[currency].pay(await file.text(), world.investors);
    await world.operate('complete-batch', { id: batch.subject });
    world.count('payment', payments.length);
    for (const payment of payments.filter(({ amount }) => mayBounce && amount.endsWith('7'))) {
      payment.bounce();
      await world.operate('fail-payment', { id: payment.id, reason: 'account_closed' });
    }
  }
}
