import { MessageChannel } from 'node:worker_threads';

async function startThread(log, { atOnce, heapMb }) {
  const { Piscina } = await import('piscina');
  const thread = new Piscina({
    filename: new URL('./threadMain.js', import.meta.url).href,
    // With a minimum of none, a thread that dies is not replaced, and the tasks behind it wait for ever.
    minThreads: 1,
    maxThreads: 1,
    concurrentTasksPerWorker: atOnce,
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: heapMb, maxYoungGenerationSizeMb: 32 },
  });
  return thread.on('error', error => log.error({ err: error }, 'worker failed'));
}

export function createThreadWorker(log, limits) {
  const started = startThread(log, limits);
  return {
    async run(task, replyTo) {
      const thread = await started;
      if (!replyTo) return thread.run({ task });
      const { port1, port2: port } = new MessageChannel();
      port1.on('message', async question => port1.postMessage(await replyTo(question)));
      return thread.run({ task, port }, { transferList: [port] }).finally(() => port1.close());
    },
    end: async () => (await started).destroy(),
  };
}
