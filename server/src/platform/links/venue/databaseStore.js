import { randomUUID } from 'node:crypto';
import { Op } from 'sequelize';
import { TEXT } from '#platform/db';
import { Replaced, Type } from '#platform/fix';
import { saveNextIn, sentBetween, setNumbers, takeNumber, takeStaged } from '../sql.js';

const TAKEN_AT_ONCE = 500;

/**
 * A session's sequence numbers and outbound messages, in the database. A message is `staged` with the change that
 * caused it, and `sent` once it has a number, which is committed before it is written. So one that is still staged
 * has certainly never left. An order that the venue has `answered`, or that was `withdrawn`, is never sent again.
 * One that is `unaddressed` lacks an account number, and is never sent at all.
 */
export function createDatabaseStore(db, name) {
  const { FixMessage, FixSession } = db.models;
  const held = { name, holder: randomUUID() };

  function orReplaced(row) {
    if (!row) throw new Replaced();
    return row;
  }

  const readSession = options => FixSession.findOne({ where: held, raw: true, ...options }).then(orReplaced);
  const lock = () => readSession({ lock: true });
  const find = (where, options) => FixMessage.findAll({ where: { session: name, ...where }, raw: true, ...options });

  return {
    /** Makes this process the only one that can use the session. */
    async claim() {
      held.holder = randomUUID();
      await FixSession.upsert({ ...held, reset_at: new Date() }, { fields: ['holder'] });
    },
    load: () => readSession().then(row => ({ nextIn: row.next_in, nextOut: row.next_out, resetAt: row.reset_at })),
    reset: () => db.transaction(() => lock().then(() => setNumbers(db, name, { nextIn: 1, nextOut: 1 }))),

    /** Takes `{ type, body, order_id, client_number, state }`, in the caller's transaction and from any process. */
    stage: messages =>
      db.insertRows(
        'fix_messages',
        messages.map(message => ({ ...message, session: name })),
      ),
    staged: () => find({ state: 'staged' }, { attributes: ['type', 'order_id'] }),
    unaddressed: () => find({ state: 'unaddressed' }),

    /**
     * Ids count on from this one. The lock makes them rise in the order of sending, and taking the time in microseconds
     * keeps them rising after a restore.
     */
    async lastClientNumber() {
      await db.lock(`client numbers ${name}`);
      const last = BigInt((await FixMessage.max('client_number', { where: { session: name }, dataType: TEXT })) ?? 0);
      const now = BigInt(Date.now()) * 1000n;
      return last > now ? last : now;
    },

    takeNumber: async () => orReplaced(await takeNumber(db, held)).seq,
    async takeStaged(sendingTime, room) {
      const most = Math.min(room, TAKEN_AT_ONCE);
      const messages = await takeStaged(db, held, sendingTime, most);
      return { messages: messages.sort((a, b) => a.seq - b.seq), hasMore: messages.length === most };
    },
    sentBetween: (from, to) => sentBetween(db, name, from, to),
    hasSent: async () => (await find({ seq: { [Op.ne]: null } }, { limit: 1 })).length > 0,
    byClientNumber: async number => (await find({ client_number: number }))[0],
    /** The message that began each of these orders or exercises, by its id. */
    async originals(orderIds) {
      const type = [Type.NewOrderSingle, Type.PositionMaintenanceRequest];
      const rows = orderIds.length > 0 ? await find({ order_id: orderIds, type }) : [];
      return new Map(rows.map(row => [row.order_id, row]));
    },

    /** `answered` maps each order that the venue has answered to the venue's own id for it. */
    saveNextIn: (seq, answered = new Map()) => saveNextIn(db, held, seq, answered).then(orReplaced),

    /** Gives the gaps that have been noted, and forgets them. It must run in a transaction. */
    async takeGaps() {
      const { gap_causes: causes, gap_since: since } = await lock();
      if (causes.length > 0) await FixSession.update({ gap_causes: [] }, { where: { name } });
      return { causes, since };
    },

    /** Keeps these orders, and every message about them, from being sent. It must run in a transaction. */
    async withdraw(orderIds) {
      await lock();
      await FixMessage.update({ state: 'withdrawn' }, { where: { order_id: orderIds, session: name } });
    },
  };
}
