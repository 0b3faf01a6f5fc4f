import { openDatabase } from './database.js';

export { batched, batchedById } from './batched.js';
export * from './columns.js';
export { loadEmbedded, openDatabase } from './database.js';
export { lockFolder } from './folderLock.js';
export { isOutage } from './health.js';
export { accountPages, jsonPages, orderPages } from './jsonPages.js';
export { countPeers, HUNG_AFTER_MS } from './peers.js';
export { keepConnected } from './standingConnection.js';

export const dbArea = {
  name: 'db',
  needs: ['allModels', 'embeddedOptions'],
  setup: ctx => openDatabase(ctx.settings, ctx.log, ctx.allModels, ctx.embeddedOptions),
};
