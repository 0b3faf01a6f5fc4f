import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startAcceptor } from '../../../dev/exchange/fix/acceptor.js';
import { createJournalStore } from '../../../dev/exchange/fix/journalStore.js';
import { openJournal } from '../../../dev/store/journal.js';
import { MODELS } from '../../../server/src/areas.js';
import { openDatabase } from '../../../server/src/platform/db/database.js';
import { loadDictionary } from '../../../server/src/platform/fix/dictionary.js';
import { createInitiator } from '../../../server/src/platform/fix/initiator.js';
import { createDatabaseStore } from '../../../server/src/platform/links/venue/databaseStore.js';
import { createLog } from '../../../server/src/platform/runtime/log.js';
import { freshDatabase } from '../../support/freshDatabase.js';
import { hasPublicData, publicData } from '../../support/publicData.js';
import { fieldsOf, lineOn, listenForLines, timeText } from './peer.js';

const FOLDER = publicData('fix', 'fix44-cases');
const CASES = hasPublicData ? fs.readdirSync(FOLDER) : [];
// Each has the peer open a second connection, which only an acceptor can be offered.
const ACCEPTOR_ONLY = ['1b_DuplicateIdentity.def', 'AlreadyLoggedOn.def'];
// These expect a hang-up and no logon. An initiator speaks first, so it has sent its logon already.
const BAD_LOGON = /^1[cde]_/;
const HEADER_AND_TRAILER = [8, 9, 35, 34, 49, 56, 52, 43, 122, 10];
const TIMES = ['52', '60', '122'];

/** What the cases expect of the application: it sends orders and definitions back, unless marked as seen before. */
function echoApp(store, sessionOf) {
  const seen = new Set();
  return {
    takes: ['D', 'd'],
    onLogon: () => true,
    async receive(messages, save) {
      for (const message of messages) {
        if (message.problem || (message.is('PossResend') && seen.has(message.get('ClOrdID')))) continue;
        seen.add(message.get('ClOrdID'));
        const fields = message.tags.map((tag, place) =>
          HEADER_AND_TRAILER.includes(tag) ? '' : `${tag}=${message.values[place]}\x01`,
        );
        await store.stage([{ type: message.type, body: fields.join('') }]);
      }
      await save();
      sessionOf().flush();
    },
  };
}

function comparable({ 9: length, 10: checksum, ...fields }) {
  for (const tag of TIMES) if (/^\d{8}-\d\d:\d\d:\d\d(\.\d{3})?$/.test(fields[tag])) fields[tag] = 'a time';
  return fields;
}

/** Plays a case's script. `connect(heartbeatSeconds)` gives a line to an engine whose sequence numbers start at 1. */
async function replay(file, connect) {
  const script = fs.readFileSync(path.join(FOLDER, file), 'latin1').replaceAll('\x01', '|');
  const lines = new Map();
  // The engine's own timers are the only ones faked. They move only while it has nothing else to do.
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval', 'performance'] });
  onTestFinished(() => vi.useRealTimers());

  async function hear(line) {
    for (let waits = 0; !line.hasNews() && waits < 200; waits += 1) {
      await sleep(2);
      await line.idle();
      await sleep(1);
      if (waits > 1 && !line.hasNews()) vi.advanceTimersByTime(250);
    }
    return line.next();
  }

  for (const [, verb, number = '1', template] of script.matchAll(/^([iIeE])(?:(\d),)?(.*?)\r?$/gm)) {
    const line = lines.get(number);
    const text = template.replace(/<TIME([+-]\d+)?>/g, (_, seconds = 0) =>
      timeText(Date.now() + seconds * 1000).slice(0, -4),
    );
    if (text === 'CONNECT') lines.set(number, await connect(Number(/\|108=(\d+)/.exec(script)?.[1] ?? 30), number));
    else if (verb === 'i') line.socket.destroy();
    else if (verb === 'e') expect(await hear(line)).toBeNull();
    else if (verb === 'E') expect(comparable((await hear(line)) ?? {})).toEqual(comparable(fieldsOf(text)));
    else line.write(text);
  }
}

describe.skipIf(!hasPublicData)("QuickFIX's acceptance cases for FIX 4.4", () => {
  let database, db, journal, config;
  let count = 0;

  beforeAll(async () => {
    database = await freshDatabase(undefined, { hasSchema: true });
    db = await openDatabase(database.env, undefined, MODELS);
    journal = openJournal(path.join(database.env.BROLGA_DATA_DIR, 'journal'));
    config = {
      beginString: 'FIX.4.4',
      sender: 'ISLD',
      target: 'TW44',
      validate: loadDictionary(publicData('fix', 'FIX44.xml')),
    };
  });

  afterAll(async () => {
    journal.close();
    await db.close();
    await database.remove();
  });

  test('there are 59', () => expect(CASES).toHaveLength(59));

  test.each(CASES.filter(file => !ACCEPTOR_ONLY.includes(file)))('initiating: %s', file =>
    replay(file, async heartbeatSeconds => {
      const listener = await listenForLines();
      const store = createDatabaseStore(db, `case ${(count += 1)}`);
      const initiator = createInitiator({
        config: { ...config, heartbeatSeconds, host: '127.0.0.1', port: listener.port },
        store,
        app: echoApp(store, () => initiator.session()),
        log: createLog('silent'),
      });
      onTestFinished(() => Promise.all([listener.close(), initiator.stop()]));
      initiator.start();
      const line = await listener.accept();
      if (BAD_LOGON.test(file)) expect(await line.next()).toMatchObject({ 35: 'A', 34: '1' });
      return { ...line, idle: () => initiator.session()?.idle() };
    }),
  );

  test.each(CASES)('accepting: %s', async file => {
    const gateway = { config, isDown: () => false };
    const acceptor = await startAcceptor([gateway]);
    onTestFinished(acceptor.close);
    await replay(file, async (heartbeatSeconds, number) => {
      if (number === '1') {
        gateway.store = createJournalStore(journal, `case ${(count += 1)}`);
        gateway.app = echoApp(gateway.store, () => gateway.session);
      }
      const socket = net.connect(acceptor.port, '127.0.0.1');
      await once(socket, 'connect');
      return { ...lineOn(socket), idle: () => gateway.session?.idle() };
    });
  });
});
