import { randomUUID } from 'node:crypto';
import { encodeFields } from '../../server/src/platform/fix/encode.js';
import { createInitiator } from '../../server/src/platform/fix/initiator.js';
import { createMemoryStore } from '../../server/src/platform/fix/memoryStore.js';
import { fixTime } from '../../server/src/platform/fix/values.js';
import { LINK_SETTINGS } from '../../server/src/platform/links/index.js';
import { SIDES } from '../../server/src/platform/links/venue/writeInstruction.js';
import { createLog } from '../../server/src/platform/runtime/log.js';
import { eventually } from '../support/processes.js';

/** Someone else at the venue, on the FIX 4.2 session `name`, who takes the other side of Brolga's orders. */
export function startOtherTrader(port, name, symbol) {
  const address = `fix://127.0.0.1:${port}?sender=BROLGA&target=${name}&version=4.2`;
  const config = LINK_SETTINGS.BROLGA_US_FEED_URL.parse(address);
  const store = createMemoryStore();
  const reports = [];
  const app = {
    takes: ['8'],
    onLogon: session => session.probe(),
    receive: (heard, save) => save(reports.push(...heard)),
  };
  const connection = createInitiator({ config, store, app, log: createLog('warn') });
  connection.start();

  const place = side => async (OrderQty, Price) => {
    const ClOrdID = randomUUID();
    const terms = {
      Symbol: symbol,
      Side: SIDES[side],
      TransactTime: fixTime(new Date()),
      OrderQty,
      OrdType: '2',
      Price,
    };
    await eventually(connection.isUp);
    store.stage([{ type: 'D', body: encodeFields({ ClOrdID, HandlInst: '1', ...terms }) }]);
    connection.session().flush();
    await eventually(() => reports.some(report => report.get('ClOrdID') === ClOrdID));
  };
  return { buy: place('buy'), sell: place('sell'), stop: () => connection.stop() };
}
