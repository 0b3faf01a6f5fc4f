import { setTimeout as sleep } from 'node:timers/promises';

// Longer than the venue's second, since the network can bring two bursts closer together.
const WINDOW_MS = 1200;

export const UNPACED = { perSecond: Infinity, room: () => Infinity, spend() {}, untilRoom() {} };

/** Keeps a link, over all of its connections, to `perSecond` messages in any one second. */
export function createPacer(perSecond) {
  const sentAt = [];

  function room() {
    while (sentAt[0] <= performance.now() - WINDOW_MS) sentAt.shift();
    return perSecond - sentAt.length;
  }

  return {
    perSecond,
    /** How many messages may be written now. */
    room,
    spend: count => sentAt.push(...Array(count).fill(performance.now())),
    async untilRoom() {
      while (room() <= 0) await sleep(Math.max(1, sentAt[0] + WINDOW_MS - performance.now()));
    },
  };
}
