import { keepConnected } from '#platform/db';
import { endWhenSilent, tryLock } from './sql.js';

const BID_EVERY_MS = 1000;

/** Gives each named duty, such as holding a venue link, to one server process at a time. */
function setup(ctx) {
  const { db, log } = ctx;
  const duties = [];
  let connection;
  let timer;
  let turn = Promise.resolve();

  // Starts and stops take turns, so a duty never starts while it is still stopping.
  const inTurn = work => (turn = turn.then(() => work()).catch(error => log.error({ err: error }, 'duty failed')));

  const wins = duty => db.embedded || tryLock(connection, duty.name);
  const mustWait = duty => duty.waitsAfterRestore && ctx.restoreHold.isHeld();

  async function bid() {
    await resign(duties.filter(mustWait));
    for (const duty of duties) {
      if (mustWait(duty) || !(await wins(duty)) || duty.isHeld) continue;
      duty.isHeld = true;
      try {
        await duty.start();
      } catch (error) {
        log.error({ err: error, duty: duty.name }, 'duty failed to start');
        duty.isHeld = false;
        await duty.stop();
      }
    }
  }

  async function resign(from = duties) {
    const held = from.filter(duty => duty.isHeld);
    for (const duty of held) duty.isHeld = false;
    await Promise.all(held.map(duty => duty.stop()));
  }

  ctx.hooks.on({ onRestoreHoldRead: () => timer && inTurn(bid) });

  return {
    /** `start` runs when this process gains the duty, and `stop` when it loses it or shuts down. */
    add(name, { start, stop, waitsAfterRestore }) {
      const duty = { name, start, stop, waitsAfterRestore, isHeld: false };
      duties.push(duty);
      return { isHeld: () => duty.isHeld };
    },
    async start() {
      if (!db.embedded)
        connection = await keepConnected(ctx, { onConnect: endWhenSilent, onDrop: () => inTurn(resign) });
      timer = setInterval(() => inTurn(bid), BID_EVERY_MS);
      await inTurn(bid);
    },
    async stop() {
      timer = clearInterval(timer);
      await inTurn(resign);
      await connection?.close();
    },
  };
}

export const leadershipArea = { name: 'leadership', needs: ['db', 'restoreHold'], setup };
