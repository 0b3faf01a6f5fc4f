import { register } from 'node:module';
import { isMainThread } from 'node:worker_threads';

const DEV = new URL('../../../dev/', import.meta.url).href;

if (isMainThread) register(import.meta.url);

export function load(url, context, next) {
  if (url.startsWith(DEV)) throw new Error(`Production loaded ${url}`);
  return next(url, context);
}
