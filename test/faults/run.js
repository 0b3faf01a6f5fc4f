import { killUnderLoad } from './killUnderLoad.js';

const kills = Number(process.argv[2] ?? 100);
const { acknowledged, audit } = await killUnderLoad(kills, (kill, orders) =>
  console.log(`Kill ${kill} of ${kills}: ${orders} orders acknowledged`),
);
console.log(`All ${acknowledged} acknowledged orders exist once, here and at the exchange. ${audit}`);
