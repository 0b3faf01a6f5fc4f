import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { dec, roundDown } from '#core/money';
import { isOfCoins } from '#core/moves/requests';
import { Refusal } from '#core/refusal';
import { SECURITIES } from '../issuers.js';

const counterparty = { name: 'Other Broker', reference: 'X0000000001' };
const WALLETS = {
  'BTC-USD': { network: 'bitcoin', address: 'bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4' },
  'ETH-USD': { network: 'ethereum', address: '0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed' },
};

const percentOf = (qty, percent) => dec(qty).times(percent).div(100).round(8).toFixed();

function someParcels({ random }, qty) {
  const cost = () => (random.chance(0.3) ? null : String(random.between(0, 900)));
  const first = { acquired_on: '2020-05-04', qty: percentOf(qty, 50), cost_aud: cost() };
  return [first, { acquired_on: '2026-11-02', qty: dec(qty).minus(first.qty).toFixed(), cost_aud: cost() }];
}

/** Sometimes the request is sent twice at once. */
async function askToMove(world, investor, terms) {
  const { api, path, random, approval } = investor;
  const body = { counterparty, ...terms, id: randomUUID(), approval };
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

/** The addresses are declared each time, so the first coins out find them still waiting. */
async function moveCoins(world, investor) {
  const { api, path, random, approval } = investor;
  const wallets = {};
  for (const [symbol, address] of Object.entries(WALLETS)) {
    const declared = await api.post(`${path}/wallets`, { ...address, label: 'Own', is_own: true, approval });
    if (declared.status >= 300) return declared;
    wallets[symbol] = { symbol, wallet_id: declared.body.id, counterparty: undefined };
  }
  const held = random.pick(investor.holdings.filter(({ symbol, qty }) => wallets[symbol] && dec(qty).gt('0.00001')));
  if (held && random.chance(0.8))
    return askToMove(world, investor, { ...wallets[held.symbol], direction: 'out', qty: percentOf(held.qty, 50) });
  const qty = percentOf('0.1', random.between(1, 20));
  const parcels = someParcels(investor, qty);
  return askToMove(world, investor, { ...random.pick(Object.values(wallets)), direction: 'in', qty, parcels });
}

/** More or fewer coins can arrive than were asked for, and the network takes some of those that leave. */
const networkReport = ({ random }, { id, direction, qty }) =>
  direction === 'in'
    ? { tx: id, qty: percentOf(qty, random.between(98, 102)) }
    : { tx: id, fee: percentOf(qty, random.between(0, 3)) };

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
  const reported = isOfCoins(move) ? networkReport(investor, move) : {};
  try {
    await world.operate('complete-holding-transfer', { id, ...reported });
  } catch (error) {
    if (error instanceof Refusal) return `move held back: ${error.code}`;
    throw error;
  }
  const expected = unitsByRegister(world, move);
  assert(direction === 'in' ? expected.eq(qty) : expected.gte(qty), `${id} moved ${qty}, not ${expected}`);
  move.hasEnded = true;
  const at = world.clock.now();
  world.registry.transfers.push({
    investor,
    symbol,
    at,
    qty: direction === 'in' ? (reported.qty ?? qty) : dec(qty).neg(),
  });
  return `moved ${reported.tx ? 'coins ' : ''}${direction}`;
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
  'move coins': [4, moveCoins],
  'correct costs': [1.5, correctCosts],
};
