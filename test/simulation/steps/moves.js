import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { dec, roundDown } from '#core/money';
import { Refusal } from '#core/refusal';
import { SECURITIES } from '../issuers.js';

const counterparty = { name: 'Other Broker', reference: 'X0000000001' };

function someParcels({ random }, qty) {
  const cost = () => (random.chance(0.3) ? null : String(random.between(0, 900)));
  const first = { acquired_on: '2020-05-04', qty: '0.5', cost_aud: cost() };
  return [first, { acquired_on: '2026-11-02', qty: dec(qty).minus(first.qty).toFixed(), cost_aud: cost() }];
}

/** Sometimes the request is sent twice at once. */
async function askToMove(world, investor, terms) {
  const { api, path, random, approval } = investor;
  const body = { ...terms, id: randomUUID(), counterparty, approval };
  const send = () => api.post(`${path}/holding-transfers`, body);
  const replies = await Promise.all(Array.from({ length: random.pick([1, 2]) }, send));
  const made = replies.find(reply => reply.status < 300);
  if (made) investor.moves.push({ ...body, askedAt: world.clock.now() });
  return made ?? replies[0];
}

function moveIn(world, investor) {
  const { random } = investor;
  const qty = String(random.between(1, 20));
  const parcels = someParcels(investor, qty);
  return askToMove(world, investor, { direction: 'in', symbol: random.pick(SECURITIES), qty, parcels });
}

function moveOut(world, investor) {
  const held = investor.random.pick(investor.holdings.filter(({ symbol }) => SECURITIES.includes(symbol)));
  if (!held) return undefined;
  const qty = String(investor.random.between(1, Math.ceil(held.qty)));
  return askToMove(world, investor, { direction: 'out', symbol: held.symbol, qty });
}

const unitsByRegister = ({ registry }, { symbol, qty, askedAt }) =>
  registry.splits
    .filter(split => split.symbol === symbol && split.at > askedAt)
    .reduce((units, { to, from }) => roundDown(units.times(to).div(from), 0), dec(qty));

/** The other firm moves the units on the form, unless it knows of an action that operations have yet to enter. */
async function settleMove(world, investor) {
  const move = investor.moves.find(each => !each.hasEnded && !world.backlog.has(each.symbol));
  if (!move) return 'move held back: action not entered';
  const { id, status, symbol, qty, direction } = (await investor.api.get(`/holding-transfers/${move.id}`)).body;
  if (status !== 'pending' || investor.random.chance(0.15)) {
    move.hasEnded = true;
    assert.equal((await investor.api.post(`/moves/${id}/cancel`)).body.stage, 'failed');
    return 'move ended';
  }
  try {
    await world.operate('complete-holding-transfer', { id });
  } catch (error) {
    if (error instanceof Refusal) return `move held back: ${error.code}`;
    throw error;
  }
  const expected = unitsByRegister(world, move);
  assert(direction === 'in' ? expected.eq(qty) : expected.gte(qty), `${id} moved ${qty}, not ${expected}`);
  move.hasEnded = true;
  const at = world.clock.now();
  world.registry.transfers.push({ investor, symbol, at, qty: direction === 'in' ? qty : dec(qty).neg() });
  return `moved ${direction}`;
}

/** In each round, operations hear back about some of the moves that are under way. */
export async function settleMoves(world) {
  const waiting = world.investors.filter(
    ({ moves, random }) => moves.some(move => !move.hasEnded) && random.chance(0.25),
  );
  for (const outcome of await Promise.all(waiting.map(investor => settleMove(world, investor)))) world.count(outcome);
}

async function correctCosts(world, investor) {
  const { api, random, approval } = investor;
  const move = random.pick(investor.moves.filter(({ direction }) => direction === 'in'));
  if (!move) return undefined;
  const path = `/holding-transfers/${move.id}`;
  return api.put(`${path}/parcels`, { parcels: someParcels(investor, (await api.get(path)).body.qty), approval });
}

export const MOVE_STEPS = {
  'move in': [1.5, moveIn],
  'move out': [2.5, moveOut],
  'correct costs': [1.5, correctCosts],
};
