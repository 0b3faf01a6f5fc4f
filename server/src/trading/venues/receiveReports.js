import { id } from '#platform/http';
import { acquisitionRows, historyRows, holdingRows } from '#money/books';
import { applyReport, isExecution, isOrderReport } from './applyReport.js';
import { lotOf } from './bookFills.js';
import { misfitRows } from './parkedReports.js';
import { lookUpFacts } from './reportFacts.js';
import { shortfallRows } from './shortfall.js';
import { sentOrders } from './sql.js';

const LONGEST_TEXT = 300;

/** A venue's text is bounded and made storable, since a report that cannot be stored would block its link. */
function storable(received, now) {
  const report = { ...received, at: received.at ?? now };
  for (const [field, value] of Object.entries(report))
    if (typeof value === 'string') report[field] = value.slice(0, LONGEST_TEXT).replaceAll('\0', '').toWellFormed();
  return report;
}

/** What staff are shown of a report. */
const gistOf = ({ kind, at, exec_id, ref_exec_id, qty, price, cum_qty, reason, is_from_statement }) => ({
  kind,
  at,
  is_from_statement,
  fields: { exec_id, ref_exec_id, qty, price, cum_qty, reason },
});

const fillRows = head => ({ from: 'fills', by: { order_id: head.id } });

/** Rows that serve for any report, a bust or a parked one included. */
export const rowsToRestate = (ctx, head) => [
  fillRows(head),
  ...shortfallRows(ctx, head),
  ...historyRows(head.account_id, head.symbol),
  ...misfitRows(head.id),
];

function rowsToBook(ctx, head, reports) {
  const { account_id: accountId, symbol } = head;
  const fills = reports.filter(report => report.kind === 'fill');
  if (fills.length === 0) return [fillRows(head)];
  if (head.side === 'sell') return [fillRows(head), ...shortfallRows(ctx, head), ...holdingRows(accountId, symbol)];
  const lots = new Set(fills.map(fill => lotOf(head.id, fill.at)));
  return [fillRows(head), ...[...lots].flatMap(lot => acquisitionRows(accountId, symbol, lot))];
}

function commandToBook(ctx, head, reports, loaded) {
  const load = loaded.hasHistory ? rowsToRestate(ctx, head) : rowsToBook(ctx, head, reports);
  function applyEach(order) {
    for (const report of reports) {
      order.book.insert('venue_reports', { order_id: order.id, report: gistOf(report) });
      applyReport(ctx, order, report, loaded);
    }
  }
  return ctx.orders.command(head, applyEach, { load, mayOverdraw: true });
}

/** The reports in their order, with each order's acceptance joined to a report that directly follows it. */
function inRuns(reports, heads) {
  const runs = [];
  reports.forEach((report, place) => {
    const last = reports[place - 1];
    const followsAcceptance = last?.kind === 'accepted' && last.order_id === report.order_id && isOrderReport(report);
    if (followsAcceptance && heads.has(report.order_id)) runs.at(-1).push(report);
    else runs.push([report]);
  });
  return runs;
}

function describeStray(venue, report, head) {
  const key = `stray ${venue} ${report.kind} ${report.order_id} ${head ? '' : report.exec_id}`;
  const [kind, message] = head
    ? [
        'unknown_at_venue',
        `${venue} says that it does not know this order. Check its statement, then settle the order.`,
      ]
    : ['unmatched_report', `${venue} sent a report (${report.kind}) that fits no order sent to it.`];
  return { key, kind, message, detail: report, ...(head && { account_id: head.account_id, order_id: head.id }) };
}

/** Books a venue's reports, all or none, with `alongside` in the same transaction. */
export async function receiveReports(ctx, venue, received, alongside) {
  const reports = received.map(report => storable(report, ctx.clock.now()));
  const ids = [...new Set(reports.map(report => report.order_id))].filter(orderId => id.safeParse(orderId).success);
  const rows = await sentOrders(ctx.db, venue, ids);
  ctx.jobs.noteQueue(rows.length);
  const heads = new Map(rows.map(head => [head.id, head]));
  const executionsOf = new Map(rows.map(head => [head.id, []]));
  for (const report of reports.filter(isExecution)) executionsOf.get(report.order_id)?.push(report);
  const loadedFor = new Map();
  for (const head of rows) {
    const executions = executionsOf.get(head.id);
    const factsOf = await lookUpFacts(ctx, head, [...(head.parked_reports ?? []), ...executions]);
    const restates = report =>
      report.kind !== 'fill' || factsOf(report).splits.length > 0 || factsOf(report).isBeforeEnd;
    // Of two reports of one execution, the first may be parked and the second release it.
    const mayHaveParked =
      head.parked_reports !== null || new Set(executions.map(report => report.exec_id)).size < executions.length;
    loadedFor.set(head.id, { factsOf, hasHistory: mayHaveParked || executions.some(restates) });
  }

  const commands = [];
  const strays = [];
  for (const run of inRuns(reports, heads)) {
    const [report] = run;
    const head = heads.get(report.order_id);
    if (head && isOrderReport(report)) {
      commands.push(commandToBook(ctx, head, run, loadedFor.get(head.id)));
      continue;
    }
    const isForOtherArea = !isOrderReport(report) && report.kind !== 'unknown_order';
    const command = isForOtherArea && (await ctx.hooks.commandForReport(venue, report)).find(Boolean);
    if (command) commands.push(command);
    else if (!head?.ended_at) strays.push(describeStray(venue, report, head));
  }

  await ctx.books.runTogether(commands, async () => {
    for (const stray of strays) await ctx.exceptions.raise(stray);
    await alongside?.();
  });
}
