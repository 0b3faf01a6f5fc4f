import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 60_000;
const QUICK_TURNS = 20;

async function until(isDone, what) {
  const deadline = performance.now() + PATIENCE_MS;
  for (let turn = 0; !isDone(); turn += 1) {
    if (performance.now() > deadline) throw new Error(`The sandbox gave up waiting for ${what}`);
    await (turn < QUICK_TURNS ? nextTurn() : sleep(1));
  }
}

/** Both ends of each FIX connection are in this process, so their sequence numbers show exactly what is still on its way. */
export function watchWire(ctx, exchange) {
  const wires = exchange.gateways.map(gateway => ({
    gateway,
    name: gateway.config.name,
    connection: ctx.links.connections.find(({ config }) => config.name === gateway.config.name),
  }));

  async function deliver(from, to, name) {
    await from.idle();
    const { nextOut } = from.numbers();
    await until(() => to.numbers().nextIn >= nextOut || !from.isOpen() || !to.isOpen(), `${name}'s messages`);
    await to.idle();
  }

  async function settle({ gateway, connection, name }) {
    if (connection.config.kind === 'orders' && ctx.restoreHold.isHeld()) return;
    if (!gateway.isDown() && connection.condition().state === 'down' && !gateway.session) connection.reconnect();
    const isJoined = () => connection.isUp() && Boolean(gateway.session?.isOpen());
    await until(() => (gateway.isDown() ? !connection.isUp() : isJoined()), `${name} to connect`);
    if (!isJoined()) return;
    const [ours, theirs] = [connection.session(), gateway.session];
    await deliver(ours, theirs, name);
    await deliver(theirs, ours, name);
  }

  return {
    /** Resolves once each link is up (or down, under a fault or a hold), and all that was sent has been answered and booked. */
    settled: () => Promise.all(wires.map(settle)),

    /** Changes whenever a message passes. Prices tick for ever, so they do not count. */
    traffic: () =>
      wires.reduce((total, { connection }) => {
        const { nextIn = 0, nextOut = 0 } = connection.session()?.numbers() ?? {};
        return total + nextOut + (connection.config.kind === 'orders' ? nextIn : 0);
      }, 0),
  };
}
