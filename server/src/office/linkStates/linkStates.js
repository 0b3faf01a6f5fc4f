import os from 'node:os';
import { fn, Op } from 'sequelize';
import { LINKS } from '#platform/links';

const REPEAT_EVERY_MS = 5000;
const HOLDER_GONE_AFTER_MS = 15_000;
// The clocks of two servers may differ.
const DATABASE_TIME = fn('now');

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

const lastKnown = ({ state, reported_at, read_at }) =>
  read_at - reported_at > HOLDER_GONE_AFTER_MS
    ? { ...state, state: 'down', reason: 'No server process holds this link', since: reported_at, holder: null }
    : state;

/** Each link's holder writes its state to the database, so that any process can show them all. */
export function createLinkStates(ctx) {
  const { LinkState, Order } = ctx.db.models;
  let published = { conditions: '[]', at: 0 };
  const heldHere = () => (ctx.links.connections ?? []).filter(connection => connection.condition().state !== 'stopped');

  async function publish() {
    const held = heldHere();
    const conditions = JSON.stringify(held.map(connection => connection.condition()));
    if (held.length === 0 || (conditions === published.conditions && Date.now() - published.at < REPEAT_EVERY_MS))
      return;
    const rows = held.map(describe).map(state => ({ name: state.name, state, reported_at: DATABASE_TIME }));
    await LinkState.bulkCreate(rows, { updateOnDuplicate: ['state', 'reported_at'] });
    published = { conditions, at: Date.now() };
  }

  async function list() {
    const rows = await LinkState.findAll({ attributes: { include: [[DATABASE_TIME, 'read_at']] }, raw: true });
    const where = { venue: LINKS.map(link => link.name), send_at: { [Op.lte]: ctx.clock.now() } };
    const waiting = await Order.count({ where, group: ['venue'] });
    const states = [...heldHere().map(describe), ...rows.map(lastKnown)];
    return LINKS.flatMap(({ name, kind, fallsBackTo }) => {
      const state = states.find(each => each.name === name);
      const isRemoved = fallsBackTo && ctx.links.connections?.every(({ config }) => config.name !== name);
      const waiting_orders = kind === 'orders' ? (waiting.find(({ venue }) => venue === name)?.count ?? 0) : null;
      return state && !isRemoved ? [{ ...state, kind, waiting_orders }] : [];
    });
  }

  return { publish, list };
}
