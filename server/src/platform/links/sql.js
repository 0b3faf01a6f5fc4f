import { Type } from '#platform/fix';

const DAYS_KEPT = 100;

// A write that starts from this row finds nothing to change once its process has been replaced.
const HELD = 'name = $1 AND holder = $2';

const TAKE_STAGED = `
  WITH staged AS MATERIALIZED (
    SELECT ARRAY(SELECT id FROM fix_messages WHERE session = $1 AND state = 'staged' ORDER BY id LIMIT $4) AS ids
  ), taken AS (
    UPDATE fix_sessions SET next_out = next_out + cardinality(ids) FROM staged
    WHERE ${HELD} AND cardinality(ids) > 0 RETURNING run, ids, next_out - cardinality(ids) AS first_seq
  )
  UPDATE fix_messages SET state = 'sent', run = taken.run, seq = first_seq + array_position(ids, id) - 1, sending_time = $3
  FROM taken WHERE id = ANY(ids)
  RETURNING seq, type, body`;

const SAVE_NEXT_IN = `
  WITH answered AS (
    UPDATE fix_messages SET state = 'answered', venue_order_id = ($5::text[])[array_position($4::text[], order_id)]
    WHERE order_id = ANY($4::text[]) AND session = $1 AND type = '${Type.NewOrderSingle}'
      AND state IN ('sent', 'answered') AND venue_order_id IS NULL
  )
  UPDATE fix_sessions SET next_in = $3, heard_at = now() WHERE ${HELD} RETURNING name`;

const SENT_IN_THIS_RUN = `
  SELECT seq, type, body, order_id, sending_time FROM fix_messages
  WHERE session = $1 AND run = (SELECT run FROM fix_sessions WHERE name = $1) AND seq BETWEEN $2 AND $3 AND state = 'sent'
  ORDER BY seq`;

const NOTE_GAP = `
  UPDATE fix_sessions SET gap_causes = array_append(array_remove(gap_causes, $2::text), $2::text),
    gap_since = CASE WHEN gap_causes = '{}' THEN heard_at ELSE gap_since END
  WHERE name = $1`;

const OPEN_AT_VENUE = `
  SELECT id FROM orders WHERE venue = $1 AND ended_at IS NULL AND EXISTS (
    SELECT FROM fix_messages WHERE order_id = orders.id::text AND type = '${Type.NewOrderSingle}' AND seq IS NOT NULL)
  ORDER BY seq`;

export const takeNumber = (db, { name, holder }) =>
  db.one(`UPDATE fix_sessions SET next_out = next_out + 1 WHERE ${HELD} RETURNING next_out - 1 AS seq`, [name, holder]);

export const takeStaged = (db, { name, holder }, time, most) => db.prepared(TAKE_STAGED, [name, holder, time, most]);

export const saveNextIn = async (db, { name, holder }, seq, answered) =>
  (await db.prepared(SAVE_NEXT_IN, [name, holder, seq, [...answered.keys()], [...answered.values()]]))[0];

export const sentBetween = (db, name, from, to) => db.query(SENT_IN_THIS_RUN, [name, from, to]);
export const ordersOpenAt = (db, name) => db.query(OPEN_AT_VENUE, [name]);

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
