import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { runTask } from './task.js';

new Worker(new URL('./watchParent.js', import.meta.url), { workerData: Number(process.argv[2]) }).unref();

// A terminal or a service manager signals the whole group, but the server first finishes its requests.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});

const nextMessage = async () => (await once(process, 'message'))[0];

async function runNextTask() {
  const { task, asks } = await nextMessage();
  let lastReply;
  function exchange(question) {
    process.send({ question });
    return (lastReply = nextMessage());
  }
  const outcome = await runTask(task, asks && exchange).catch(error => ({ error }));
  // A task that reads ahead can fail with a question open, and the server listens only once it has replied.
  await lastReply;
  process.send(outcome);
}

for (;;) await runNextTask();
