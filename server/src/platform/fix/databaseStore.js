import { randomUUID } from 'node:crypto';
import { Type } from './tags.js';

const TAKEN_AT_ONCE = 500;
const DAYS_KEPT = 100;

// Every write below starts from this row, so one by a process that has been replaced finds nothing to change.
const HELD = 'name = $1 AND holder = $2';
const THIS_RUN = 'session = $1 AND run = (SELECT run FROM fix_sessions WHERE name = $1)';

const TAKE_STAGED = `
  WITH staged AS (
    SELECT id, row_number() OVER (ORDER BY id) AS place
    FROM (SELECT id FROM fix_messages WHERE session = $1 AND state = 'staged' ORDER BY id LIMIT $4) oldest
  ), taken AS (
    UPDATE fix_sessions SET next_out = next_out + total FROM (SELECT count(*) AS total FROM staged) counted
    WHERE ${HELD} AND total > 0 RETURNING run, next_out - total AS first_seq
  )
  UPDATE fix_messages SET state = 'sent', run = taken.run, seq = first_seq + place - 1, sending_time = $3
  FROM staged, taken WHERE fix_messages.id = staged.id AND fix_messages.id = ANY(ARRAY(SELECT id FROM staged))
  RETURNING seq, type, body`;

const SAVE_NEXT_IN = `
  WITH answered AS (
    UPDATE fix_messages SET state = 'answered', venue_order_id = ($5::text[])[array_position($4::text[], order_id)]
    WHERE order_id = ANY($4::text[]) AND session = $1 AND type = '${Type.NewOrderSingle}'
      AND state IN ('sent', 'answered') AND venue_order_id IS NULL
  )
  UPDATE fix_sessions SET next_in = $3, heard_at = now() WHERE ${HELD} RETURNING name`;

const NOTE_GAP = `
  UPDATE fix_sessions SET gap_causes = array_append(array_remove(gap_causes, $2::text), $2::text),
    gap_since = CASE WHEN gap_causes = '{}' THEN heard_at ELSE gap_since END
  WHERE name = $1`;

/** Thrown at a process whose link has been claimed by another. */
export class Replaced extends Error {
  message = 'Another server process has taken over this link';
}

/** A new outbound number starts a new run, and messages of earlier runs are never sent again. */
export const setNumbers = (db, name, { nextIn = null, nextOut = null }) =>
  db.one(
    `UPDATE fix_sessions SET next_in = coalesce($2, next_in), next_out = coalesce($3, next_out),
       run = run + ($3::int IS NOT NULL)::int, reset_at = $4
     WHERE name = $1 RETURNING next_in, next_out`,
    [name, nextIn, nextOut, new Date()],
  );

/** Remembers, until the link has looked into it, that reports may have been missed. */
export const noteGap = (db, name, cause) => db.query(NOTE_GAP, [name, cause]);

export async function forgetOldMessages(db) {
  const gone = await db.query(
    `DELETE FROM fix_messages WHERE id = ANY(ARRAY(SELECT id FROM fix_messages ORDER BY id LIMIT 5000))
       AND state NOT IN ('unaddressed', 'staged') AND staged_at < now() - interval '${DAYS_KEPT} days' RETURNING id`,
  );
  return gone.length;
}

/**
 * A session's sequence numbers and outbound messages, in the database. A message is `staged` with the change that
 * caused it, and `sent` once it has a number, which is committed before it is written. So one that is still staged
 * has certainly never left. An order that the venue has `answered`, or that was `withdrawn`, is never sent again.
 * One that is `unaddressed` lacks an account number, and is never sent at all.
 */
export function createDatabaseStore(db, name) {
  let holder = randomUUID();

  async function asHolder(sql, ...values) {
    const row = await db.one(sql, [name, holder, ...values]);
    if (!row) throw new Replaced();
    return row;
  }

  const lock = () => asHolder(`SELECT gap_causes, gap_since FROM fix_sessions WHERE ${HELD} FOR UPDATE`);
  const inState = state =>
    db.query(`SELECT type, order_id FROM fix_messages WHERE session = $1 AND state = '${state}'`, [name]);

  return {
    /** Makes this process the only one that can use the session. */
    async claim() {
      holder = randomUUID();
      await db.query(
        'INSERT INTO fix_sessions (name, holder, reset_at) VALUES ($1, $2, $3) ON CONFLICT (name) DO UPDATE SET holder = $2',
        [name, holder, new Date()],
      );
    },
    load: () =>
      asHolder(
        `SELECT next_in AS "nextIn", next_out AS "nextOut", reset_at AS "resetAt" FROM fix_sessions WHERE ${HELD}`,
      ),
    reset: () => db.transaction(() => lock().then(() => setNumbers(db, name, { nextIn: 1, nextOut: 1 }))),

    /** Takes `{ type, body, order_id, client_number, state }`, in the caller's transaction and from any process. */
    stage: messages =>
      db.query(
        `INSERT INTO fix_messages (session, type, body, order_id, client_number, state)
         SELECT $1, type, body, order_id, client_number, coalesce(state, 'staged')
         FROM json_populate_recordset(NULL::fix_messages, $2)`,
        [name, JSON.stringify(messages)],
      ),
    staged: () => inState('staged'),
    unaddressed: () => inState('unaddressed'),

    /**
     * Ids count on from this one. The lock makes them rise in the order of sending, and taking the time in microseconds
     * keeps them rising after a restore.
     */
    async lastClientNumber() {
      await db.lock(`client numbers ${name}`);
      const sql = `SELECT greatest(max(client_number), $2::bigint)::text AS last FROM fix_messages
                   WHERE session = $1 AND client_number IS NOT NULL`;
      return BigInt((await db.one(sql, [name, `${Date.now()}000`])).last);
    },

    async takeNumber() {
      const sql = `UPDATE fix_sessions SET next_out = next_out + 1 WHERE ${HELD} RETURNING next_out - 1 AS seq`;
      return (await asHolder(sql)).seq;
    },
    async takeStaged(sendingTime, room) {
      const most = Math.min(room, TAKEN_AT_ONCE);
      const messages = await db.query(TAKE_STAGED, [name, holder, sendingTime, most]);
      return { messages: messages.sort((a, b) => a.seq - b.seq), hasMore: messages.length === most };
    },
    sentBetween: (from, to) =>
      db.query(
        `SELECT seq, type, body, order_id, sending_time FROM fix_messages
         WHERE ${THIS_RUN} AND seq BETWEEN $2 AND $3 AND state = 'sent' ORDER BY seq`,
        [name, from, to],
      ),
    hasSent: () => db.one('SELECT id FROM fix_messages WHERE session = $1 AND seq IS NOT NULL LIMIT 1', [name]),
    byClientNumber: number =>
      db.one('SELECT type, order_id FROM fix_messages WHERE session = $1 AND client_number = $2', [name, number]),
    /** The message that began each of these orders or exercises, by its id. */
    async originals(orderIds) {
      const sql = `SELECT order_id, body, state, client_number::text, venue_order_id FROM fix_messages
                   WHERE order_id = ANY($2::text[]) AND session = $1 AND type = ANY($3::text[])`;
      const types = [Type.NewOrderSingle, Type.PositionMaintenanceRequest];
      const rows = orderIds.length > 0 ? await db.query(sql, [name, orderIds, types]) : [];
      return new Map(rows.map(row => [row.order_id, row]));
    },

    /** `answered` maps each order that the venue has answered to the venue's own id for it. */
    saveNextIn: (seq, answered = new Map()) =>
      asHolder(SAVE_NEXT_IN, seq, [...answered.keys()], [...answered.values()]),

    /** Gives the gaps that have been noted, and forgets them. It must run in a transaction. */
    async takeGaps() {
      const { gap_causes: causes, gap_since: since } = await lock();
      if (causes.length > 0) await db.query(`UPDATE fix_sessions SET gap_causes = '{}' WHERE name = $1`, [name]);
      return { causes, since };
    },

    /** Keeps these orders, and every message about them, from being sent. It must run in a transaction. */
    async withdraw(orderIds) {
      await lock();
      await db.query(`UPDATE fix_messages SET state = 'withdrawn' WHERE order_id = ANY($2::text[]) AND session = $1`, [
        name,
        orderIds,
      ]);
    },
  };
}
