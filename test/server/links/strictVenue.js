import { once } from 'node:events';
import tls from 'node:tls';
import { lineOn, msOf, timeText } from './peer.js';

const HEADER_AND_TRAILER = [8, 9, 35, 34, 49, 50, 56, 52, 43, 122, 10].map(String);
const SESSION_TYPES = '012345';

/**
 * A venue on loopback, over TLS, that holds Brolga to `rules` and lists every breach. For each message type the rules
 * give the fields that it `needs` and `allows`, each as a value, a pattern or `check(value, message, venue)`.
 * Any other type or field is a breach, and a message with one is refused.
 */
export async function startStrictVenue(rules, certificate) {
  const venue = { breaches: [], heard: [], orders: [], nextIn: 1, nextOut: 1, report, send };
  const arrivals = [];
  let line;

  function send(type, fields) {
    const header = `8=${rules.begin}|35=${type}|34=${(venue.nextOut += 1) - 1}|49=${rules.name}|56=${venue.client}|`;
    const body = Object.entries(fields).map(([tag, value]) => (value === undefined ? '' : `${tag}=${value}|`));
    line.write(`${header}52=${timeText()}|${body.join('')}`);
  }

  function report(order, fields) {
    const echoed = Object.fromEntries(
      [1, 11, 37, 38, 48, 54, 55, 167, 200, 201, 202, 205].map(tag => [tag, order[tag]]),
    );
    order.filled = fields[14] ?? order.filled ?? 0;
    send('8', { ...echoed, 14: order.filled, 17: `E${venue.nextOut}`, ...rules.inEveryReport?.(), ...fields });
  }

  function breachesIn(message) {
    const { needs, allows } = rules[message[35]] ?? {};
    if (!needs) return SESSION_TYPES.includes(message[35]) ? [] : ['its type'];
    const fits = (rule, value) =>
      typeof rule === 'function' ? rule(value, message, venue) : (rule?.test?.(value) ?? rule === value);
    const tags = message.text.match(/(?<=^|\|)\d+(?==)/g);
    const checks = { ...allows, ...needs };
    return [
      ...Object.keys(needs).filter(tag => !message[tag]),
      ...tags.filter((tag, place) => tags.indexOf(tag) !== place),
      ...tags.filter(tag => (checks[tag] ? !fits(checks[tag], message[tag]) : !HEADER_AND_TRAILER.includes(tag))),
    ];
  }

  function headerBreaches(message) {
    arrivals.push(performance.now());
    const faults = {
      8: message[8] !== rules.begin,
      34: Number(message[34]) !== (venue.nextIn += 1) - 1,
      52: Math.abs(msOf(message[52]) - Date.now()) > rules.freshMs,
      56: message[56] !== rules.name,
      rate: arrivals.filter(at => at > performance.now() - 1000).length > rules.rate,
    };
    return Object.keys(faults).filter(name => faults[name]);
  }

  venue.orderOf = message => venue.orders.find(order => order[11] === (message[41] ?? message[11]));
  const answers = {
    A: logon => send('A', { 98: 0, 108: logon[108], 1137: logon[1137] }),
    1: request => send('0', { 112: request[112] }),
    5: () => send('5', {}),
    D(message) {
      venue.orders.push({ ...message, 37: `V-${venue.orders.length + 1}` });
      for (const status of 'A0') report(venue.orders.at(-1), { 39: status, 150: status });
    },
    F: cancel => report(venue.orderOf(cancel), { 11: cancel[11], 41: cancel[41], 39: 4, 150: 4, ...rules.cancelled }),
    H: request => report(venue.orderOf(request), { 39: venue.orderOf(request).filled ? 1 : 0, 150: 'I' }),
  };

  const server = tls.createServer(certificate, async socket => {
    const own = (line = lineOn(socket));
    for (let message; (message = await own.next());) {
      venue.client = message[49];
      const breaches = [...headerBreaches(message), ...breachesIn(message)];
      if (breaches.length === 0) answers[message[35]]?.(message);
      else {
        venue.breaches.push(`35=${message[35]}: ${breaches.join(' ')}`);
        send(message[35] === 'A' ? '5' : '3', { 45: message[34], 58: `Refused ${message.text.replaceAll('|', ' ')}` });
      }
      venue.heard.push(message);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(venue, {
    port: server.address().port,
    close() {
      server.close();
      line?.socket.destroy();
    },
  });
}
