import { Op } from 'sequelize';
import { DAY_MS, MINUTE_MS } from '#core/calendar/dates';
import { dec } from '#core/money';
import { isInTheMoney } from '#core/options/contracts';
import { id } from '#platform/http';
import { bookOutcome, claimCommand, rateOfOutcome } from './bookOutcome.js';
import { releaseCover, trimClaim } from './claims.js';
import { countContracts } from './holders.js';
import { decidingPrice } from './underlyingPrice.js';

const VENUE = 'us_broker';
// Brokers take instructions for 90 minutes after the close, which leaves a person time to give them.
const LINK_PATIENCE_MS = 15 * MINUTE_MS;
// A Friday's exercises may not be reported until Monday.
const REPORT_PATIENCE_MS = 3 * DAY_MS;

function raiseTask(ctx, book, row, reason) {
  const contracts = `${countContracts(row.qty)} of ${ctx.instruments.get(row.symbol).name}`;
  const wanted =
    row.kind === 'exercise' ? `exercise ${contracts} if 0.01 or more in the money` : `let ${contracts} lapse`;
  const task = ctx.exceptions.write(book, {
    kind: 'option_task',
    message: `Tell the broker to ${wanted}: ${reason}. Then book its answer with settle-option ${row.id}.`,
    detail: { exercise_id: row.id, instruction: row.kind, symbol: row.symbol, qty: dec(row.qty).toFixed() },
  });
  book.update('option_exercises', row, { task_id: task.id });
}

function whyByHand({ head, contract, price, link, now }) {
  if (head.sent_at) return 'it has not answered our instruction';
  if (!price) return 'the closing price is unknown';
  if (contract.state !== 'active') return 'the contract was adjusted or delisted';
  if (!link?.takesExercises) return 'it takes no exercise instructions over its link';
  return !link.isUp() && now - head.due_at >= LINK_PATIENCE_MS ? 'its link is down' : null;
}

async function nextStep(ctx, head, link, now) {
  const contract = ctx.instruments.get(head.symbol);
  const isPaper = head.venue === 'paper';
  const price =
    (await decidingPrice(ctx, contract, now)) ?? (isPaper ? ctx.prices.latest(head.underlying)?.last : null);
  const reason = !isPaper && whyByHand({ head, contract, price, link, now });
  if (!isPaper && !reason && !link.isUp()) return [];
  const isWorthless = price ? !isInTheMoney(contract, price) : isPaper;
  const fxRate = isPaper ? await rateOfOutcome(ctx, head) : null;

  return claimCommand(ctx, head, (book, claimed) => {
    // Another process got here first.
    if (claimed.task_id || Boolean(claimed.sent_at) !== Boolean(head.sent_at)) return;
    const standing = claimed.sent_at ? claimed : trimClaim(ctx, book, claimed);
    if (!standing) return;
    const row = isWorthless ? releaseCover(ctx, book, standing, { kind: 'lapse' }) : standing;
    if (isPaper)
      return void bookOutcome(ctx, book, row, { exercisedQty: row.kind === 'exercise' ? row.qty : 0, fxRate });
    if (reason) return raiseTask(ctx, book, row, reason);
    book.update('option_exercises', row, { sent_at: book.now });
    return {
      kind: row.kind,
      order_id: row.id,
      account_id: row.account_id,
      instrument: contract,
      qty: dec(row.qty).toFixed(),
    };
  });
}

/** After the last close, tells the broker what to exercise and what must lapse. Paper claims are booked here instead. */
export async function instructBroker(ctx, now) {
  const link = ctx.venues.link(VENUE);
  const unsentOrUnanswered = { [Op.or]: [null, { [Op.lte]: new Date(now - REPORT_PATIENCE_MS) }] };
  const where = { is_final: true, task_id: null, due_at: { [Op.lte]: now }, sent_at: unsentOrUnanswered };
  const due = await ctx.db.models.OptionExercise.scope('open').findAll({ where, raw: true });
  const commands = (await Promise.all(due.map(head => nextStep(ctx, head, link, now)))).flat();
  async function commitThenSend(command) {
    const [instruction] = await ctx.books.runTogether([command], ([made]) => made && link.stage([made]));
    if (instruction) await link.flush();
  }
  await Promise.all(commands.map(commitThenSend));
  return commands.length;
}

/** The command that books the broker's answer. A report that does not fit its claim gets none, and becomes an exception. */
export async function commandForReport(ctx, venue, report) {
  if (!['exercise', 'lapse', 'exercise_refused'].includes(report.kind) || !id.safeParse(report.order_id).success)
    return null;
  const head = await ctx.db.models.OptionExercise.findOne({ where: { id: report.order_id, venue }, raw: true });
  if (!head?.sent_at) return null;
  if (report.kind === 'exercise_refused') {
    const reason = `it refused our instruction (${report.reason ?? 'no reason given'})`;
    return claimCommand(ctx, head, (book, row) => row.task_id ?? raiseTask(ctx, book, row, reason));
  }

  const exercisedQty = report.kind === 'exercise' ? head.qty : 0;
  const contradictsBooks = head.settled_at && !dec(head.exercised_qty).eq(exercisedQty);
  if (contradictsBooks || Number(report.qty) !== Number(head.qty)) return null;
  const fxRate = await rateOfOutcome(ctx, head);
  return claimCommand(ctx, head, (book, row) =>
    bookOutcome(ctx, book, row, { exercisedQty, fxRate, reportedBy: venue }),
  );
}
