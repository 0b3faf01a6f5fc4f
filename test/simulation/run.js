import os from 'node:os';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import { prepareTemplate } from '../support/freshDatabase.js';
import { startPostgres } from '../support/postgres.js';
import { runEpisode } from './episode.js';

const EPISODE = { investors: 200, rounds: 50 };
const STEPS_PER_SEED = EPISODE.investors * EPISODE.rounds;

async function main() {
  const option = fallback => ({ type: 'string', default: String(fallback) });
  const { values } = parseArgs({
    options: {
      steps: option(1_000_000),
      seed: option(1),
      workers: option(os.availableParallelism()),
      postgres: { type: 'boolean' },
    },
  });
  const seeds = Array.from(
    { length: Math.ceil(values.steps / STEPS_PER_SEED) },
    (_, index) => Number(values.seed) + index,
  );
  const totals = { steps: seeds.length * STEPS_PER_SEED };
  if (values.postgres) {
    const postgres = await startPostgres();
    process.on('exit', postgres.remove);
    process.env.BROLGA_TEST_POSTGRES_URL = postgres.url;
  } else {
    await prepareTemplate();
  }

  async function work() {
    for (let seed = seeds.shift(); seed !== undefined; seed = seeds.shift()) {
      const [tally] = await once(new Worker(new URL(import.meta.url), { workerData: seed }), 'message').catch(error => {
        console.error(error, `\nReplay it with: npm run simulate -- --seed ${seed} --steps ${STEPS_PER_SEED}`);
        process.exit(1);
      });
      for (const [what, times] of Object.entries(tally)) totals[what] = (totals[what] ?? 0) + times;
      console.log(`Seed ${seed}: ${STEPS_PER_SEED} steps, ${tally.placed} orders, ${tally['event fill']} fills`);
    }
  }

  await Promise.all(Array.from({ length: Number(values.workers) }, work));
  console.table(Object.fromEntries(Object.entries(totals).sort()));
}

if (isMainThread) await main();
else parentPort.postMessage(await runEpisode({ ...EPISODE, seed: workerData }));
