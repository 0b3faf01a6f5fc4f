import { exec } from 'node:child_process';

const LINES_REPEATED = 80;

const clockTime = ms => new Date(ms).toISOString().slice(11, 19).replace(/^00:/, '');

/** Prints a script's output in one piece when it ends. */
function runScript(script) {
  console.log(`Started ${script}`);
  const startedAt = performance.now();
  return new Promise(resolve => {
    exec(`npm run --silent ${script} 2>&1`, { maxBuffer: Infinity }, (error, output) => {
      const summary = `${clockTime(performance.now() - startedAt)}  ${script} ${error ? 'FAILED' : 'passed'}`;
      console.log(`\n${summary}\n${output}`);
      resolve({ summary, output, hasFailed: Boolean(error) });
    });
  });
}

/**
 * Runs npm scripts, stage after stage. A stage is a list of lanes that run side by side, and a lane is a list of
 * scripts that run in turn, and of promises to wait for. Every script runs, and the process fails if any did.
 */
export async function runLanes(...stages) {
  const results = [];
  const runLane = async steps => {
    for (const step of steps) {
      if (step instanceof Promise) await step;
      else results.push(await runScript(step));
    }
  };
  for (const lanes of stages) await Promise.all(lanes.map(runLane));
  const failures = results.filter(result => result.hasFailed);
  // A long log is often kept only by its end.
  for (const { summary, output } of failures)
    console.log([summary, ...output.split('\n').slice(-LINES_REPEATED)].join('\n'));
  console.log([...results.map(result => result.summary), `${clockTime(performance.now())}  in all`].join('\n'));
  process.exitCode = Number(failures.length > 0);
}
