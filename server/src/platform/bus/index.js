import { declaredTopic } from '#platform/runtime';
import { relayThroughPostgres } from './relay.js';

/** Carries events, quotes and cache invalidation to every server process. Payloads are plain JSON. */
async function setup({ db, settings, log }) {
  const handlers = new Map();
  const unfinished = new Set();

  function deliver(topic, payload) {
    const fail = error => log.error({ err: error, topic }, 'event handler failed');
    for (const handler of handlers.get(topic) ?? []) {
      try {
        const result = handler(payload);
        if (!result?.then) continue;
        const work = result.catch(fail).then(() => unfinished.delete(work));
        unfinished.add(work);
      } catch (error) {
        fail(error);
      }
    }
  }

  const relay = db.embedded ? undefined : await relayThroughPostgres({ settings, log }, deliver);

  async function idle() {
    while (unfinished.size > 0) await Promise.all(unfinished);
  }

  return {
    /** Inside a transaction, the message waits for the commit. Other processes may be given a shorter one, `relayed`. */
    publish(topic, payload, relayed = payload) {
      declaredTopic(topic);
      db.afterCommit(() => {
        relay?.send(topic, relayed);
        deliver(topic, payload);
      });
    },
    subscribe(topic, handler) {
      if (!handlers.has(topic)) handlers.set(declaredTopic(topic), new Set());
      handlers.get(topic).add(handler);
      return () => handlers.get(topic).delete(handler);
    },
    idle,
    async close() {
      await relay?.close();
      await idle();
      handlers.clear();
    },
  };
}

export const busArea = { name: 'bus', needs: ['db'], setup };
