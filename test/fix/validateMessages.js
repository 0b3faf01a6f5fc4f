import assert from 'node:assert/strict';
import { parseOptionSymbol } from '#core/instruments/optionSymbol';
import { createInstrumentLists } from '../../server/src/platform/links/feed/instrumentLists.js';
import { createSubscriptions } from '../../server/src/platform/links/feed/subscriptions.js';
import { createInitiator } from '../../server/src/platform/fix/initiator.js';
import { createMemoryStore } from '../../server/src/platform/fix/memoryStore.js';
import { LINK_SETTINGS } from '../../server/src/platform/links/index.js';
import { createSymbology } from '../../server/src/platform/links/symbology.js';
import { createLog } from '../../server/src/platform/runtime/log.js';
import { sampleInstructions, writeSample } from '../server/links/sampleInstructions.js';
import { eventually } from '../support/processes.js';
import { startExample } from './quickfix.js';

const QUOTED = [{ symbol: 'BRK.B', class: 'share' }, { symbol: 'AUDUSD' }, parseOptionSymbol('AAPL270319C00200000')];

function feedRequests(config) {
  const symbology = createSymbology(config);
  const subscriptions = createSubscriptions(config, symbology);
  const requests = QUOTED.flatMap(each => [...subscriptions.add(each), ...subscriptions.remove(each.symbol)]);
  if (config.hasLists) {
    const lists = createInstrumentLists({ symbology, send: messages => void requests.push(...messages) });
    lists.options('AAPL');
    lists.coins();
  }
  return requests;
}

/** Has QuickFIX validate one of every message that Brolga sends. It rejects an invalid one before its application sees it. */
export async function validateMessages(version) {
  const executor = await startExample('executor', { VENUE: version });
  const login = version === '4.4' ? 'brolga:secret' : ':secret';
  const config = LINK_SETTINGS.BROLGA_US_FEED_URL.parse(
    `fix://${login}@127.0.0.1:${executor.port}?sender=BROLGA&target=VENUE&version=${version}`,
  );
  const store = createMemoryStore();
  const answers = [];
  const app = {
    takes: ['8', 'j', '3'],
    onLogon: session => session.probe(),
    receive: (heard, save) => save(answers.push(...heard)),
  };
  const connection = createInitiator({ config, store, app, log: createLog('warn') });
  try {
    connection.start();
    await eventually(connection.isUp);
    const messages = [
      ...sampleInstructions(version).map(([, options, changes]) => writeSample(options, changes)),
      ...feedRequests(config),
    ];
    // The last is wrong on purpose, to prove that validation is on.
    store.stage([...messages, { ...messages[0], body: `${messages[0].body}262=1\x01` }]);
    connection.session().flush();
    await eventually(() => answers.length > messages.length);
    const rejected = answers.filter(answer => answer.type === '3');
    assert.deepEqual(
      rejected.map(reject => reject.get('RefTagID')),
      ['262'],
      rejected.join('\n'),
    );
    return messages.length;
  } finally {
    await connection.stop();
    await executor.stop();
  }
}
