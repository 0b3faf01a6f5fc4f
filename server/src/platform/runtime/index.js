export { halt } from './halt.js';
export { inBatches } from './inBatches.js';
export { createLog } from './log.js';
export { isLoopback } from './loopback.js';
export { deriveKey, isSigned, seal, sign, unseal } from './secrets.js';
export { BASE_SETTINGS } from './settings.js';
export { createHooks, declaredTopic, HOOKS, TOPICS } from './switchboard.js';
export { createProcessPool, createWorkerPool } from './workers/pool.js';
