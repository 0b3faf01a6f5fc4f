import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { parseOptionSymbol } from '#core/instruments/optionSymbol';
import { damages } from './damage.js';
import { again, bringUp, fillOf, until, useLinks } from './linkHarness.js';
import { bytesOf, msOf, startScriptedVenue } from './peer.js';

const links = useLinks();
const { start: startLink, connected } = links;
let db;
beforeAll(() => void (db = links.ctx.db));

describe('sending', () => {
  test('a message and its number are committed before it is written, and a rolled-back one never is', async () => {
    const { venue, link } = await connected();
    await expect(db.transaction(() => link.stage().then(() => Promise.reject(new Error('undone'))))).rejects.toThrow(
      'undone',
    );
    const id = await link.send();
    expect(await venue.next()).toMatchObject({ 35: 'D', 34: '3', 11: id });
    expect(await db.query('SELECT order_id, seq, state FROM fix_messages WHERE session = $1', [link.name])).toEqual([
      { order_id: id, seq: 3, state: 'sent' },
    ]);
    expect(await venue.sync()).toEqual([]);
  });

  test('after a restart, only what the venue never got is sent again, under its first number and id', async () => {
    const { venue, link } = await connected();
    const [arrived, lost] = [await link.send(), await link.send()];
    await venue.next();
    const original = await venue.next();
    venue.send('8', `37=1|11=${arrived}|17=A|150=0|39=0`);
    await venue.sync();
    venue.line.socket.destroy();
    await link.stop();

    const successor = startLink(venue, { name: link.name });
    await venue.logOn();
    venue.send('2', '7=3|16=0');
    const repeated = (await venue.sync()).filter(message => message[35] === 'D');
    expect(repeated).toMatchObject([{ 34: original[34], 11: lost, 43: 'Y', 122: original[52] }]);
    await venue.sync();
    await until(successor.isUp);
  });

  test('an order that was cancelled or ran out of time before it reached the venue is not sent late', async () => {
    const { venue, link } = await connected();
    const lost = await link.send();
    await link.send('cancel', lost);
    await venue.sync();
    venue.line.socket.destroy();
    await until(() => !link.isUp());
    const [neverLeft, stillWanted] = [await link.stage(), await link.stage()];
    link.host.unwantedIds = [lost, neverLeft];

    await venue.logOn();
    venue.send('2', '7=3|16=0');
    expect(await venue.next()).toMatchObject({ 35: '4', 34: '3', 123: 'Y' });
    expect(await venue.next()).toMatchObject({ 35: 'D', 11: stillWanted });
    expect(await venue.sync()).toEqual([]);
    expect(await link.booked()).toMatchObject([lost, neverLeft].map(order_id => ({ kind: 'cancelled', order_id })));
  });

  test('one that was written on this connection may be queued at the venue, so it is never called cancelled', async () => {
    const { venue, link } = await connected();
    link.host.unwantedIds = [await link.send()];
    await venue.next();
    venue.send('2', '7=3|16=0');
    expect(await venue.sync()).toMatchObject([{ 35: 'D', 43: 'Y' }]);
    expect(await link.booked()).toEqual([]);
  });

  test('an exercise for an account without a number comes back refused, and never leaves', async () => {
    const { venue, link } = await connected({ options: '&account={number}&exercises=yes' });
    const order_id = await link.send('exercise', randomUUID(), parseOptionSymbol('AAPL270319C00200000'));
    expect(await venue.sync()).toEqual([]);
    expect(await link.booked()).toMatchObject([{ kind: 'exercise_refused', order_id }]);
  });

  test('a process that has been replaced can neither send nor book', async () => {
    for (const act of [({ link }) => link.send(), ({ venue }) => venue.send('8', fillOf('x', 'E'))]) {
      const old = await connected();
      const elsewhere = await startScriptedVenue();
      startLink(elsewhere, { name: old.link.name });
      expect(await elsewhere.hearLogon()).toMatchObject({ 34: '3' });
      await act(old);
      old.venue.send('1', '112=anyone');
      expect(await old.venue.next()).toBeNull();
      expect(await old.link.booked()).toEqual([]);
      await until(() => old.link.connection.condition().reason?.includes('taken over'));
    }
  });
});

describe('a message limit', () => {
  const options = '&rate=10';
  const stageMany = (link, count) => Promise.all(Array.from({ length: count }, () => link.stage()));
  /** By the messages' own times, which do not depend on how promptly the test hears them. */
  function mostInASecond(messages) {
    const times = messages.map(message => msOf(message[52]));
    return Math.max(...times.map(start => times.filter(time => time >= start && time < start + 1000).length));
  }

  test('holds orders back unnumbered, while reports are still booked', async () => {
    const { venue, link } = await connected({ options });
    await stageMany(link, 40);
    link.flush();
    await venue.next();
    venue.send('8', fillOf('x', 'E'));
    await until(async () => (await link.booked()).length === 1);
    const held = await db.query(`SELECT id FROM fix_messages WHERE session = $1 AND seq IS NULL`, [link.name]);
    expect(held.length).toBeGreaterThan(0);
  });

  test('covers repeats and session messages too, and a crash in mid-queue loses and doubles nothing', async () => {
    const { venue, link } = await connected({ options });
    const ids = await stageMany(link, 25);
    link.flush();
    for (let count = 0; count < 12; count += 1) await venue.next();
    venue.line.socket.destroy();
    await link.stop();

    startLink(venue, { name: link.name, options });
    const heard = [await venue.logOn()];
    const orders = () => heard.filter(message => message[35] === 'D');
    venue.send('2', '7=3|16=0');
    while (orders().length < ids.length) heard.push(await venue.next());
    heard.push(...(await venue.sync()));
    expect(
      orders()
        .map(order => order[11])
        .sort(),
    ).toEqual(ids.sort());
    expect(orders().filter(order => order[43] === 'Y').length).toBeGreaterThanOrEqual(12);
    expect(mostInASecond(heard)).toBeLessThanOrEqual(10);
  });
});

describe("a venue's own way with ids", () => {
  test('a cancel that needs its id for the order waits for the first answer, or to be asked for again', async () => {
    const { venue, link } = await connected({ options: '&venue_ids=yes' });
    const [answered, ignored] = [await link.send(), await link.send()];
    for (const id of [answered, ignored]) for (const kind of ['status', 'cancel']) await link.send(kind, id);
    expect(await venue.sync()).toMatchObject([{ 35: 'D' }, { 35: 'D' }]);
    venue.send('8', `37=V-1|11=${answered}|17=A|150=A|39=A`);
    expect(await venue.next()).toMatchObject({ 35: 'F', 37: 'V-1', 41: answered });
    await link.send('cancel', ignored);
    expect(await venue.sync()).toMatchObject([{ 35: 'F', 41: ignored }]);
  });

  test('rising ids lead back to their orders, and a rejection under the id of a cancel refuses only that', async () => {
    const { venue, link } = await connected({ options: '&order_ids=rising' });
    const [kept, refused] = [await link.send(), await link.send()];
    await link.send('cancel', kept);
    const [first, second, cancel] = await venue.sync();
    expect(cancel[41]).toBe(first[11]);
    venue.send('j', `45=0|372=D|379=${second[11]}|380=0`);
    venue.send('8', `11=${cancel[11]}|150=8|39=8`);
    await venue.sync();
    expect(await link.booked()).toMatchObject([
      { kind: 'rejected', order_id: refused },
      { kind: 'cancel_refused', order_id: kept },
    ]);
  });
});

describe('receiving', () => {
  test('a report whose booking fails keeps its number, and is booked once when it comes again', async () => {
    const { venue, link } = await connected();
    link.host.failsOn = () => true;
    venue.send('8', fillOf('x', 'E'));
    expect(await venue.next()).toBeNull();
    link.host.failsOn = undefined;

    await venue.logOn();
    expect(await venue.next()).toMatchObject({ 35: '2', 7: '3', 16: '0' });
    for (let copy = 0; copy < 2; copy += 1) venue.send('8', `${again()}|${fillOf('x', 'E')}`, 3);
    await venue.sync();
    expect(await link.booked()).toMatchObject([{ kind: 'fill', exec_id: 'E' }]);
  });

  /** Sends two fills, and again after each time that the link drops. */
  async function sendUntilTaken({ venue, link }, ids) {
    const sendBoth = () => ids.forEach((id, place) => venue.send('8', `${again()}|${fillOf('x', id)}`, 3 + place));
    venue.nextOut = 5;
    for (sendBoth(); !(await venue.sync().catch(() => false));) {
      await until(() => link.connection.condition().state === 'down');
      link.connection.reconnect();
      await venue.logOn();
      sendBoth();
      venue.send('4', `${again()}|123=Y|36=${venue.nextOut}`, 5);
    }
  }

  test('a report waits for as long as the database is out of room, and is then booked', async () => {
    const { venue, link } = await connected();
    let failuresLeft = 6;
    link.host.failsOn = () => (failuresLeft -= 1) >= 0;
    link.host.failure = await links.ctx.db.query("DO 'BEGIN RAISE disk_full; END'").catch(error => error);
    await sendUntilTaken({ venue, link }, ['first', 'second']);
    expect(await link.booked()).toMatchObject([{ exec_id: 'first' }, { exec_id: 'second' }]);
  });

  test('a report that can never be booked goes to operations, and the ones behind it get through', async () => {
    const { venue, link } = await connected();
    link.host.failsOn = report => report.exec_id === 'poison';
    await sendUntilTaken({ venue, link }, ['poison', 'good']);
    expect(await link.booked()).toMatchObject([{ exec_id: 'good' }]);
    const { items } = await links.ctx.exceptions.list({ state: 'open', limit: 10 });
    expect(items).toMatchObject([
      { kind: 'unreadable_report', detail: { message: expect.stringContaining('17=poison') } },
    ]);
  });

  test('damaged reports are never booked, and each is booked once after it is asked for again', async () => {
    const { venue, link } = await connected();
    const harms = fc.sample(damages, { seed: 42, numRuns: 150 });
    const ids = harms.map((_, place) => `E${place}`);
    for (const [place, harm] of harms.entries())
      venue.line.socket.write(harm(bytesOf(venue.textOf('8', fillOf('x', ids[place])))));
    // A damaged length can swallow what follows it.
    venue.line.socket.write(Buffer.alloc(100_000, ' '));
    for (const [place, id] of ids.entries()) venue.send('8', `${again()}|${fillOf('x', id)}`, 3 + place);
    expect((await venue.sync())[0]).toMatchObject({ 35: '2' });
    expect(await link.booked()).toMatchObject(
      ids.map(exec_id => ({ kind: 'fill', order_id: 'x', exec_id, qty: '1', price: '199.5' })),
    );
  });

  test('a fill that arrived ahead of a gap is booked even if the venue then skips over it', async () => {
    const { venue, link } = await connected();
    venue.nextOut = 5;
    venue.send('8', fillOf('x', 'early'));
    venue.send('4', `${again()}|123=Y|36=6`, 3);
    await venue.sync();
    expect(await link.booked()).toMatchObject([{ exec_id: 'early' }]);
  });

  test('session and business rejects refuse the order or cancel that they name', async () => {
    const { venue, link } = await connected();
    const ids = [await link.send(), await link.send('cancel'), await link.send('cancel'), await link.send('status')];
    await venue.sync();
    for (const [type, body] of [
      ['3', '45=3|58=Bad tag'],
      ['j', '45=4|372=F|380=3'],
      ['3', '45=5'],
      ['j', '45=6|372=H|380=3'],
    ])
      venue.send(type, body);
    await venue.sync();
    expect(await link.booked()).toMatchObject([
      { kind: 'rejected', order_id: ids[0], reason: 'Bad tag' },
      { kind: 'cancel_refused', order_id: ids[1] },
      { kind: 'cancel_refused', order_id: ids[2] },
    ]);
  });
});

describe('logging on', () => {
  test('the password goes in the logon, and into neither the store nor the state', async () => {
    const venue = await startScriptedVenue();
    const link = startLink(venue, {
      login: 'brolga:s3cr%40t-word@',
      options: '&logon_fields=8013=N&header_fields=57=DESK',
    });
    expect(await venue.hearLogon()).toMatchObject({ 553: 'brolga', 554: 's3cr@t-word', 8013: 'N', 57: 'DESK' });
    venue.send('5', '58=Wrong password s3cr@t-word');
    await until(() => link.connection.condition().state === 'down');
    expect(link.connection.condition().reason).toBe('The other side refused the logon: Wrong password ***');
    expect(await db.query('SELECT 1 FROM fix_messages WHERE session = $1', [link.name])).toEqual([]);
  });

  test("past the venue's reset time both numbers start again, and earlier orders are never repeated", async () => {
    const { venue, link } = await connected({ options: '&reset=17:00@America/New_York' });
    await link.send();
    await venue.sync();
    await db.query(`UPDATE fix_sessions SET reset_at = now() - interval '26 hours' WHERE name = $1`, [link.name]);
    venue.line.socket.destroy();
    venue.nextOut = 1;
    const logon = await bringUp(venue, link);
    expect([logon[34], logon[141]]).toEqual(['1', undefined]);
    await venue.sync();
    venue.send('2', '7=1|16=0');
    expect(await venue.sync()).toMatchObject([{ 35: '4', 34: '1', 36: '4' }]);
  });
});
