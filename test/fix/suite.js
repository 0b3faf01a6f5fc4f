import assert from 'node:assert/strict';
import os from 'node:os';
import { matchOrders } from './matchOrders.js';
import { tradeThroughKills } from './tradeThroughKills.js';
import { validateMessages } from './validateMessages.js';

const KILLS_EACH_WAY = 15;

assert.deepEqual(Object.keys(os.networkInterfaces()), ['lo'], 'Start this with npm run test:fix');

await matchOrders(outcome => console.log(`Against an order book: ${outcome}.`));

for (const [broker, provider] of [
  ['4.2', '4.4'],
  ['4.4', '4.2'],
]) {
  console.log(`FIX ${broker}: QuickFIX found all ${await validateMessages(broker)} sample messages valid.`);
  const { orders, ordersResent, reportsResent } = await tradeThroughKills(
    { US_BROKER: broker, CRYPTO_PROVIDER: provider },
    KILLS_EACH_WAY,
  );
  console.log(
    `Broker on ${broker}, crypto provider on ${provider}: ${orders} orders through ${KILLS_EACH_WAY} kills, each filled and booked once`,
    `(${ordersResent} orders and ${reportsResent} reports were sent again).`,
  );
}
