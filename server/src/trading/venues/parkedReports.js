import { Refusal } from '#core/refusal';
import { EXECUTIONS, isAlreadyBooked, isSameReport } from './executions.js';
import { doubtAbout } from './misfits.js';

// Reports can overtake one another and the feed, so one that does not fit is kept on its order and tried again.

const parkedOn = order => order.row.parked_reports ?? [];

export const misfitRows = orderId => [
  { from: 'exceptions', by: { order_id: orderId, kind: 'report_misfit' }, where: 'resolved_at IS NULL' },
];

/** Lets go of the parked reports that `isSettled` picks, and closes their exceptions. */
export function unpark(order, isSettled, resolution) {
  if (!parkedOn(order).some(isSettled)) return;
  const { book } = order;
  const kept = parkedOn(order).filter(report => !isSettled(report));
  order.amend({ parked_reports: kept.length > 0 ? kept : null });
  for (const exception of book.find('exceptions', { order_id: order.id, kind: 'report_misfit', resolved_at: null })) {
    if (isSettled(exception.detail))
      book.update('exceptions', exception, { resolved_at: book.now, resolved_by: 'Brolga', resolution });
  }
}

/** A fill whose corrections came first is booked as corrected, since its first terms may no longer fit. */
function asCorrected(report, corrections) {
  const correction = corrections.find(other => other.ref_exec_id === report.exec_id);
  if (!correction) return report;
  const { qty, price } = asCorrected(
    correction,
    corrections.filter(other => other !== correction),
  );
  return { ...report, qty, price };
}

/** Books a report, or changes nothing and says why it does not fit. */
function attempt(ctx, order, report, { factsOf }) {
  const corrections = parkedOn(order).filter(other => other.kind === 'correction' && !doubtAbout(ctx, order, other));
  const corrected = asCorrected(report, corrections);
  return doubtAbout(ctx, order, corrected) || EXECUTIONS[report.kind](ctx, order, corrected, factsOf(report));
}

function park(order, report, misfit) {
  if (report.is_from_statement) throw new Refusal('report_misfit', `That line was not booked, because ${misfit}`);
  if (parkedOn(order).some(other => isSameReport(other, report))) return;
  order.amend({ parked_reports: [...parkedOn(order), report] });
  const terms = report.kind === 'bust' ? '' : ` of ${report.qty} at ${report.price}`;
  order.raise(
    'report_misfit',
    `A ${report.kind}${terms} (${report.exec_id}) was not booked, because ${misfit}.`,
    report,
  );
}

export function retryParked(ctx, order, loaded) {
  for (;;) {
    // One that another command has parked since the facts were looked up waits for its next turn.
    const booked = parkedOn(order).find(report => loaded.factsOf(report) && !attempt(ctx, order, report, loaded));
    if (!booked) return;
    unpark(order, report => isSameReport(report, booked), 'Booked, once later reports or prices bore it out.');
  }
}

export function bookOrPark(ctx, order, received, loaded) {
  if (isAlreadyBooked(order, received)) return;
  const report = Object.assign({}, received, { received_at: order.book.now });
  const misfit = attempt(ctx, order, report, loaded);
  // A statement's line also stands for a parked report of the same execution whose date was wrong.
  const isReplaced = other =>
    report.is_from_statement ? other.exec_id === report.exec_id : isSameReport(other, report);
  if (misfit) park(order, report, misfit);
  else unpark(order, isReplaced, 'Booked from a later report of the same execution.');
  if (loaded.hasHistory) retryParked(ctx, order, loaded);
}
