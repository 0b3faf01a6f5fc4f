import fs from 'node:fs';

const FOLDER = new URL('./parts/', import.meta.url);
// The others may need instruments to exist.
const FIRST = 'instruments.js';

/** Each area's share of the sandbox: a module with any of `settings`, `setup`, `onInvestor`, `stopsBefore`, `story` and `afterStoryStep`. */
export function findParts() {
  const others = fs.readdirSync(FOLDER).filter(file => /(?<!\.test|\.browser)\.js$/.test(file) && file !== FIRST);
  return Promise.all([FIRST, ...others.sort()].map(file => import(new URL(file, FOLDER).href)));
}
