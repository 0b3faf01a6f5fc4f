import { acquisitionRows, historyRows, holdingRows } from '../books/holdings.js';
import { id } from '../http/schemas.js';
import { ORDER_HEAD, orderCommand } from '../orders/bookedOrder.js';
import { applyReport, isOrderReport } from './applyReport.js';
import { lotOf } from './bookFills.js';

const LONGEST_TEXT = 300;

/** A venue's text is bounded and made storable, since a report that cannot be stored would block its link. */
const storable = report =>
  Object.fromEntries(
    Object.entries(report).map(([field, value]) => [
      field,
      typeof value === 'string' ? value.slice(0, LONGEST_TEXT).replaceAll('\0', '').toWellFormed() : value,
    ]),
  );

function rowsToBook(head, report, hasHistory) {
  const { id: orderId, account_id: accountId, user_id, symbol, side } = head;
  const fills = { from: 'fills', by: { order_id: orderId } };
  const openSales = { from: 'orders', by: { symbol, user_id, side: 'sell' }, where: 'ended_at IS NULL' };
  if (hasHistory) return [fills, openSales, ...historyRows(accountId, symbol)];
  if (report.kind !== 'fill') return [fills];
  if (side === 'sell') return [fills, openSales, ...holdingRows(accountId, symbol)];
  return [fills, ...acquisitionRows(accountId, symbol, lotOf(orderId, report.at))];
}

function describeStray(venue, report, head) {
  const stray = {
    key: `stray ${venue} ${report.kind} ${report.order_id} ${head ? '' : report.exec_id}`,
    detail: report,
  };
  return head
    ? {
        ...stray,
        kind: 'unknown_at_venue',
        account_id: head.account_id,
        order_id: head.id,
        message: `${venue} says that it does not know this order. Check its statement, then settle the order.`,
      }
    : {
        ...stray,
        kind: 'unmatched_report',
        message: `${venue} sent a report (${report.kind}) that fits no order sent to it.`,
      };
}

/** Books a venue's reports, all or none, with `alongside` in the same transaction. */
export async function receiveReports(ctx, venue, received, alongside) {
  const reports = received.map(report => ({ ...storable(report), at: report.at ?? ctx.clock.now() }));
  const ids = reports.map(report => report.order_id).filter(orderId => id.safeParse(orderId).success);
  const rows = await ctx.db.query(
    `SELECT ${ORDER_HEAD}, ended_at, parked_reports FROM orders WHERE id = ANY($1::uuid[]) AND venue = $2 AND sent_at IS NOT NULL`,
    [ids, venue],
  );
  const heads = new Map(rows.map(head => [head.id, head]));
  const amended = new Set(
    reports.filter(({ kind }) => kind === 'bust' || kind === 'correction').map(report => report.order_id),
  );

  const commands = [];
  const strays = [];
  for (const report of reports) {
    const head = heads.get(report.order_id);
    if (head && isOrderReport(report)) {
      const hasHistory = amended.has(head.id) || head.parked_reports !== null;
      const splits = head.ended_at ? await ctx.corporateActions.splitsSince(head.symbol, head.ended_at) : [];
      const load = rowsToBook(head, report, hasHistory);
      commands.push(
        orderCommand(ctx, head, order => applyReport(order, report, { splits, hasHistory }), {
          load,
          mayOverdraw: true,
        }),
      );
      continue;
    }
    const isForOtherArea = !isOrderReport(report) && report.kind !== 'unknown_order';
    const command = isForOtherArea && (await ctx.ask('commandForReport', venue, report)).find(Boolean);
    if (command) commands.push(command);
    else if (!head?.ended_at) strays.push(describeStray(venue, report, head));
  }

  await ctx.books.runTogether(commands, async () => {
    for (const stray of strays) await ctx.exceptions.raise(stray);
    await alongside?.();
  });
}
