import { EventEmitter, once } from 'node:events';
import net from 'node:net';

// The tests write and read FIX for themselves, with | for SOH, so that they share no mistake with the engine.

export const timeText = (ms = Date.now()) => new Date(ms).toISOString().replace(/-|Z/g, '').replace('T', '-');
export const msOf = time => Date.parse(time.replace(/^(....)(..)(..)-(.*)/, '$1-$2-$3T$4Z'));
const checksumOf = text =>
  String([...Buffer.from(text.replaceAll('|', '\x01'), 'latin1')].reduce((sum, byte) => sum + byte, 0) % 256).padStart(
    3,
    '0',
  );

/** The bytes of a message, with its length and checksum added unless it has them. */
export function bytesOf(text) {
  const [, before, body, trailer = ''] = /^(.*?8=FIX[^|]*\|)(.*?)((?<=\|)10=\d+\|)?$/s.exec(text);
  const counted = before + (body.startsWith('9=') ? '' : `9=${body.length}|`) + body;
  return Buffer.from((counted + (trailer || `10=${checksumOf(counted)}|`)).replaceAll('|', '\x01'), 'latin1');
}

export const fieldsOf = text =>
  Object.fromEntries([...text.matchAll(/(-?\d+)=([^|]*)\|/g)].map(([, tag, value]) => [tag, value]));

/** One end of a connection. `next()` gives the next message's fields by tag, or null once the line has closed. */
export function lineOn(socket) {
  const arrivals = [];
  const changes = new EventEmitter();
  let unread = '';
  socket.setNoDelay();
  socket.on('error', () => {});
  socket.on('close', () => changes.emit('change'));
  socket.on('data', bytes => {
    unread += bytes.toString('latin1').replaceAll('\x01', '|');
    for (
      let match;
      (match = /^(8=[^|]+\|9=(\d+)\|(.*?\|))10=(\d{3})\|/s.exec(unread));
      unread = unread.slice(match[0].length)
    ) {
      const [text, counted, length, body, checksum] = match;
      const isSound = Number(length) === body.length && checksum === checksumOf(counted);
      arrivals.push(isSound ? Object.defineProperty(fieldsOf(text), 'text', { value: text }) : { garbled: text });
    }
    changes.emit('change');
  });
  const hasNews = () => arrivals.length > 0 || socket.closed;
  return {
    socket,
    hasNews,
    write: text => socket.write(bytesOf(text)),
    async next() {
      while (!hasNews()) await once(changes, 'change', { signal: AbortSignal.timeout(30_000) });
      return arrivals.shift() ?? null;
    },
  };
}

/** A listener on loopback. `accept()` gives the line of its next connection. */
export async function listenForLines(server = net.createServer(), event = 'connection') {
  const lines = [];
  let taken = 0;
  server.on(event, socket => lines.push(lineOn(socket)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: server.address().port,
    async accept() {
      if (taken === lines.length) await once(server, event);
      return lines[(taken += 1) - 1];
    },
    close() {
      server.close();
      for (const { socket } of lines) socket.destroy();
    },
  };
}

/** A venue that a test plays by hand. It numbers what it sends, and answers test requests while it waits. */
export async function startScriptedVenue(version = '4.4', listener) {
  const { port, accept, close } = listener ?? (await listenForLines());
  const venue = {
    close,
    nextOut: 1,
    address: `127.0.0.1:${port}?sender=BROLGA&target=VENUE&version=${version}&heartbeat=30`,
    textOf: (type, body = '', seq = (venue.nextOut += 1) - 1) =>
      `8=FIX.${version}|35=${type}|34=${seq}|49=VENUE|56=BROLGA|52=${timeText()}|${body}${body && '|'}`,
    send: (...message) => venue.line.write(venue.textOf(...message)),
    /** Takes the next connection, and gives its logon without answering it. */
    async hearLogon() {
      venue.line = await accept();
      return venue.line.next();
    },
    async logOn() {
      const logon = await venue.hearLogon();
      if (logon[141]) venue.nextOut = 1;
      venue.send('A', `98=0|108=30${logon[141] ? '|141=Y' : ''}`);
      return logon;
    },
    async answerTestRequest() {
      const request = await venue.line.next();
      if (request?.[35] !== '1') throw new Error(`Expected a test request, not ${request?.text}`);
      venue.send('0', `112=${request[112]}`);
    },
    async next() {
      const message = await venue.line.next();
      if (message?.[35] !== '1') return message;
      venue.send('0', `112=${message[112]}`);
      return venue.next();
    },
    /** Resolves once Brolga has dealt with everything sent so far, and gives what it sent meanwhile. */
    async sync() {
      venue.send('1', '112=sync');
      const heard = [];
      for (let message; (message = await venue.next())[112] !== 'sync';) heard.push(message);
      return heard;
    },
  };
  return venue;
}
