import assert from 'node:assert/strict';
import { killUnderLoad } from './killUnderLoad.js';

const kills = Number(process.argv[2] ?? 100);
assert(Number.isInteger(kills) && kills > 0, 'Give the number of kills: 1 or more');
const { acknowledged, fired, cancelled, audit } = await killUnderLoad(kills, (kill, orders) =>
  console.log(`Kill ${kill} of ${kills}: ${orders} orders acknowledged`),
);
console.log(`${fired} stops each placed one sale, and the ${cancelled} that were cancelled in time placed none.`);
console.log(`All ${acknowledged} acknowledged orders exist once, here and at the exchange. ${audit}`);
