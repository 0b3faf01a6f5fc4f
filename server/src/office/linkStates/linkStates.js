import os from 'node:os';
import { LINKS } from '#platform/links';

const REPEAT_EVERY_MS = 5000;
const HOLDER_GONE_AFTER = `interval '15 seconds'`;

function describe(connection) {
  const { name, host, port, tls, beginString, sender, target } = connection.config;
  const { nextIn = null, nextOut = null } = connection.session()?.numbers() ?? {};
  return {
    name,
    ...connection.condition(),
    address: `${host}:${port}`,
    is_encrypted: Boolean(tls),
    version: beginString,
    sender,
    target,
    holder: `${os.hostname()}, process ${process.pid}`,
    next_in: nextIn,
    next_out: nextOut,
  };
}

/** Each link's holder writes its state to the database, so that any process can show them all. */
export function createLinkStates(ctx) {
  const { db } = ctx;
  let published = { conditions: '[]', at: 0 };
  const heldHere = () => (ctx.links.connections ?? []).filter(connection => connection.condition().state !== 'stopped');

  async function publish() {
    const held = heldHere();
    const conditions = JSON.stringify(held.map(connection => connection.condition()));
    if (held.length === 0 || (conditions === published.conditions && Date.now() - published.at < REPEAT_EVERY_MS))
      return;
    await db.query(
      `INSERT INTO link_states SELECT state->>'name', state, now() FROM jsonb_array_elements($1::jsonb) state
       ON CONFLICT (name) DO UPDATE SET state = excluded.state, reported_at = excluded.reported_at`,
      [JSON.stringify(held.map(describe))],
    );
    published = { conditions, at: Date.now() };
  }

  async function list() {
    const rows = await db.query(`SELECT *, reported_at < now() - ${HOLDER_GONE_AFTER} AS is_stale FROM link_states`);
    const waiting = await db.query(
      'SELECT venue, count(*)::int FROM orders WHERE venue = ANY($1::text[]) AND send_at <= $2 GROUP BY venue',
      [LINKS.map(link => link.name), ctx.clock.now()],
    );
    const unheld = ({ reported_at }) => ({
      state: 'down',
      reason: 'No server process holds this link',
      since: reported_at,
      holder: null,
    });
    const states = [
      ...heldHere().map(describe),
      ...rows.map(row => ({ ...row.state, ...(row.is_stale && unheld(row)) })),
    ];
    return LINKS.flatMap(({ name, kind, fallsBackTo }) => {
      const state = states.find(each => each.name === name);
      const isRemoved = fallsBackTo && ctx.links.connections?.every(({ config }) => config.name !== name);
      const waiting_orders = kind === 'orders' ? (waiting.find(({ venue }) => venue === name)?.count ?? 0) : null;
      return state && !isRemoved ? [{ ...state, kind, waiting_orders }] : [];
    });
  }

  return { publish, list };
}
