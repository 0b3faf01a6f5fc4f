import { ordersOpenAt } from '../sql.js';

const MOST_LISTED = 500;
const CAUSES = {
  logon_reset: 'sequence numbers started again when Brolga logged on',
  scheduled_reset: 'Brolga was not connected when sequence numbers started again',
  venue_reset: 'the venue started sequence numbers again',
  venue_skip: 'the venue skipped sequence numbers',
  operator: 'the inbound sequence number was set by hand',
  gap_fill: 'the venue did not repeat some messages, and takes no status requests',
};

/**
 * Tells operations of the session's gaps, unless no report can have been in them, and says whether there were any.
 * A gap fill nearly always stands for a heartbeat, so it is raised only for open orders that cannot be asked about.
 */
export const reviewGaps = ({ db, exceptions }, { name, takesStatusRequests }, store) =>
  db.transaction(async () => {
    const { causes, since } = await store.takeGaps();
    if (causes.length === 0) return false;
    const open = await ordersOpenAt(db, name);
    const isInDoubt = cause => cause !== 'gap_fill' || (!takesStatusRequests && open.length > 0);
    const doubts = causes.filter(isInDoubt);
    if (doubts.length === 0 || !(await store.hasSent())) return true;
    const from = since ? ` from ${since.toISOString().slice(0, 16).replace('T', ' ')} UTC` : '';
    await exceptions.raise({
      kind: 'missed_reports',
      message: `Reports from ${name} may have been missed: ${doubts.map(cause => CAUSES[cause]).join('; ')}. Orders open there: ${open.length}. Check its statement${from}, and book anything missing with settle-order.`,
      detail: { link: name, causes: doubts, since, open_orders: open.slice(0, MOST_LISTED).map(order => order.id) },
    });
    return true;
  });
