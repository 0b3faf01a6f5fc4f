import { Refusal } from '#core/refusal';
import { models } from './models.js';

// Mail that was queued in the backup may have gone out since. New mail, such as a sign-in code, is not held.
export const MAIL_HELD_UNTIL = new Date('9999-01-01T00:00:00Z');
const WHILE_CHECKING = 'while we check our records after a fault';

/**
 * A restored database has forgotten what was paid, run and sent since its backup, and would do it all again.
 * Until an operator releases the hold, every job and duty that `waitsAfterRestore` stands still.
 */
function setup(ctx) {
  const { db, bus } = ctx;
  const { RestoreHold } = db.models;
  let hold = null;
  let loading = Promise.resolve();

  async function read() {
    hold = await RestoreHold.findOne({ where: { released_at: null }, raw: true });
    await ctx.hooks.onRestoreHoldRead();
  }
  const load = () => (loading = loading.then(read, read));
  for (const topic of ['restore_hold_changed', 'resync']) bus.subscribe(topic, load);

  const isFromBackup = (row, last) => hold !== null && Number(row.seq) <= Number(hold[last]);

  ctx.hooks.on({ load });

  return {
    hold: () => hold,
    isHeld: () => hold !== null,
    changed() {
      bus.publish('restore_hold_changed');
      return loading;
    },

    checkReleased() {
      if (hold) throw new Refusal('on_hold', 'Payments wait until the hold that follows a restore is released');
    },

    /** Why a withdrawal cannot be cancelled, if it may have been paid since the backup. */
    doubtAbout: transfer =>
      transfer.kind === 'withdraw' && isFromBackup(transfer, 'last_transfer_seq')
        ? new Refusal('on_hold', `This may already have been paid, so it cannot be cancelled ${WHILE_CHECKING}`)
        : null,

    /** A change waits only for an original that is known to be live, so both could end up at the venue. */
    checkChangeable(order) {
      if (order.venue !== 'paper' && isFromBackup(order, 'last_order_seq')) {
        throw new Refusal('on_hold', `This order may already have traded, so it cannot be changed ${WHILE_CHECKING}`);
      }
    },

    /** What to tell an open order's owner in place of its usual progress. */
    noteOn(order) {
      if (!hold || order.venue === 'paper' || order.status === 'draft' || order.ended_at) return null;
      if (order.cancel_requested_at) return `Its cancel waits ${WHILE_CHECKING}. It can still trade until then.`;
      return isFromBackup(order, 'last_order_seq')
        ? `On hold ${WHILE_CHECKING}. More of it may have traded than is shown here.`
        : `Not sent yet. Orders wait ${WHILE_CHECKING}.`;
    },
  };
}

export const restoreHoldArea = { name: 'restoreHold', needs: ['db', 'bus'], models, setup };
