import { hash } from 'node:crypto';
import { Op } from 'sequelize';
import { endOfSydneyDay, formatDate, sydneyDate } from '#core/calendar/dates';
import { HOUSE_ACCOUNTS } from '#core/houseAccounts';
import { balancesOf } from '#core/reconciling/bankBalances';
import { found, Refusal } from '#core/refusal';
import { referencesIn } from '#core/transfers/reference';
import { inBatches } from '#platform/runtime';
import { recordCheck } from './recordCheck.js';

const refuse = (field, message) => new Refusal('invalid_request', message, { field });

/** A statement takes the place of whatever was known of its days. A line that it repeats keeps its id and its purpose. */
async function storeLines({ db }, currency, lines, afresh) {
  const { BankLine } = db.models;
  const seen = new Map();
  const rows = lines.map(({ date, amount, narrative }) => {
    const [reference] = referencesIn(narrative);
    const key = [currency, date, amount, reference ?? narrative].join(' ');
    seen.set(key, (seen.get(key) ?? 0) + 1);
    const words = reference ? null : narrative.replace(/\p{C}/gu, ' ').slice(0, 200).toWellFormed();
    return { currency, date, amount, reference, narrative: words, likeness: hash('sha256', `${key} ${seen.get(key)}`) };
  });
  const dates = rows.map(row => row.date).sort();
  const covered = afresh ? {} : { date: { [Op.between]: [dates[0], dates.at(-1)] } };
  await BankLine.destroy({ where: { currency, ...covered, likeness: { [Op.notIn]: rows.map(row => row.likeness) } } });
  for await (const some of inBatches(rows, 200)) await db.insertRows('bank_lines', some, 'ON CONFLICT DO NOTHING');
}

const lastCheck = ({ db }, currency, order) =>
  db.models.Reconciliation.findOne({
    where: { kind: 'bank', subject: currency },
    order: order.map(column => [column, 'DESC']),
    raw: true,
  });

async function compareAndRecord(ctx, { currency, date, since, opening, balance }, source) {
  const closures = await ctx.db.models.MarketClosure.findAll({ raw: true });
  const asked = { currency, date, since, opening, balance, closures };
  const { differences, compared, namedLineIds, ...bank } = await ctx.reconciliations.compare('compareBank', [asked]);
  await ctx.db.models.BankLine.update({ narrative: null }, { where: { id: namedLineIds } });
  const asAt = new Date(Math.min(ctx.clock.now(), endOfSydneyDay(date)));
  const check = { kind: 'bank', subject: currency, date, as_at: asAt, compared, differences };
  return recordCheck(ctx, { ...check, ...source, bank: { ...bank, since, opening, balance } }, 'bank_difference');
}

/** Compares the bank's balance at the end of a Sydney day with customers' cash, over every statement so far. */
export async function reconcileBank(ctx, { bytes, ...source }, { currency, date: given, balance, afresh }) {
  const { lines, notes } = await ctx.transfers.readStatement(currency, bytes);
  if (lines.length === 0) throw refuse('file', 'The statement has no settled transactions.');
  const date =
    given ??
    lines
      .map(line => line.date)
      .sort()
      .at(-1);
  if (date > sydneyDate(ctx.clock.now())) throw refuse('date', `${formatDate(date)} has not come yet.`);
  const stated = balancesOf(lines, date, balance);
  if (!stated) throw refuse('balance', "The statement shows no balance. Give the balance at that day's end.");

  const earlier = !afresh && (await lastCheck(ctx, currency, ['seq']))?.bank;
  const { since, opening } = earlier && earlier.since < stated.since ? earlier : stated;
  if (date < since) throw refuse('date', `The statement begins after that day, on ${formatDate(since)}.`);
  await storeLines(ctx, currency, lines, afresh);
  return compareAndRecord(ctx, { currency, date, since, opening, balance: stated.balance }, { ...source, notes });
}

/** Files a line under a `purpose`, or takes it out with null, and makes the latest day's comparison again. */
export async function fileBankLine(ctx, id, { purpose, isUsual }, actor) {
  const line = found(await ctx.db.models.BankLine.findByPk(id), 'Bank line');
  if (isUsual && (!purpose || !line.narrative || HOUSE_ACCOUNTS[purpose]?.atBank === 'settlement')) {
    throw refuse('always', "Settlements and customers' lines are filed one at a time.");
  }
  const { currency } = await line.update({ purpose, is_usual: isUsual });
  const { date, filename, bank } = found(await lastCheck(ctx, currency, ['date', 'seq']), 'Reconciliation');
  const { since, opening } = (await lastCheck(ctx, currency, ['seq'])).bank;
  return compareAndRecord(ctx, { currency, date, since, opening, balance: bank.balance }, { filename, actor });
}
