import { workerData as parentId } from 'node:worker_threads';

// This has a thread to itself, since a task that never yields would not notice that the server was killed.
setInterval(() => {
  if (process.ppid !== parentId) process.kill(process.pid, 'SIGKILL');
}, 500);
