import { createApi } from './api.js';
import { createEdge } from './edge.js';
import { createFrontDoor } from './frontDoor.js';

export { compressFiles, jsonReply } from './compression.js';
export { download, streamOf } from './download.js';
export { htmlPage } from './htmlPage.js';
export { listOf, pageQuery, readCursor, slicePage, timeAndId, toPage, wholeListQuery, writeCursor } from './paging.js';
export * from './schemas.js';
export { readQueuePage, readSeqPage } from './seqPage.js';

async function setup(ctx) {
  const edge = createEdge(ctx.settings);
  const api = createApi(ctx, edge);
  return { ...api, edge, frontDoor: await createFrontDoor(ctx, api, edge) };
}

export const httpArea = { name: 'http', needs: ['version', 'db', 'rateLimits'], setup };
