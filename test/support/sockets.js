import { once } from 'node:events';
import http from 'node:http';
import { io } from 'socket.io-client';

/** A connected Socket.IO client. `heard(name)` gives the payloads of that event so far. */
export async function connectSocket(url, token, options = { transports: ['websocket'] }) {
  const socket = io(url, { auth: { token }, reconnection: false, forceNew: true, ...options });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  socket.heard = wanted => events.filter(({ name }) => name === wanted).map(({ payload }) => payload);
  socket.ended = new Promise(resolve => socket.once('disconnect', resolve));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return socket;
}

// A client must mask its frames, and a mask of zeros leaves the text as it is.
function maskedFrame(text) {
  const payload = Buffer.from(text);
  const size = payload.length < 126 ? [0x80 | payload.length] : [0xfe, payload.length >> 8, payload.length & 0xff];
  return Buffer.concat([Buffer.from([0x81, ...size, 0, 0, 0, 0]), payload]);
}

function readFrames(onText) {
  let unread = Buffer.alloc(0);
  return chunk => {
    unread = unread.length > 0 ? Buffer.concat([unread, chunk]) : chunk;
    while (unread.length >= 2) {
      const start = unread[1] === 126 ? 4 : 2;
      const end = start + (start === 4 ? unread[2] * 256 + unread[3] : unread[1]);
      if (!(unread.length >= end)) return;
      onText(unread.toString('utf8', start, end));
      unread = unread.subarray(end);
    }
  };
}

/** A subscriber so light that thousands fit in one process. It gives its TCP connection, which can be paused. */
export async function connectLightClient({ url, token, symbols, onQuoteText = () => {} }) {
  const headers = {
    Connection: 'Upgrade',
    Upgrade: 'websocket',
    'Sec-WebSocket-Version': 13,
    'Sec-WebSocket-Key': Buffer.alloc(16).toString('base64'),
  };
  const [, wire, head] = await once(
    http.get(`${url}/socket.io/?EIO=4&transport=websocket`, { headers, agent: false }),
    'upgrade',
  );
  const send = text => wire.write(maskedFrame(text));

  return new Promise((resolve, reject) => {
    const read = readFrames(text => {
      if (text.startsWith('42["quote"')) onQuoteText(text.slice(2));
      else if (text === '2') send('3');
      else if (text.startsWith('0')) send(`40${JSON.stringify({ token })}`);
      else if (text.startsWith('40')) send(`421${JSON.stringify(['subscribe', symbols])}`);
      else if (text.startsWith('431')) resolve(wire);
      else if (text.startsWith('44')) reject(new Error(text));
    });
    wire.on('data', read).on('error', reject);
    read(head);
  });
}
