import { inBatches } from '#platform/runtime';
import { readReferenceFile } from './readReferenceFile.js';

/** A file's parts, with their entries as `batches` of JSON. Receiving them all as objects would stall the server for seconds. */
export async function readInBatches(file, options) {
  const parts = [];
  for (const { entries, ...part } of await readReferenceFile(file, options)) {
    const batches = [];
    for await (const batch of inBatches(entries)) batches.push(JSON.stringify(batch));
    parts.push({ ...part, batches });
  }
  return parts;
}
