import fs from 'node:fs';
import path from 'node:path';

/** Ways to run `brolga import` in a test sandbox. `files` gives each file's content by its name. */
export function importingInto(brolga) {
  const run = (paths, options) => brolga.ctx.operations.run('import', { paths, ...options }, { actor: 'test' });
  function folderOf(files) {
    const folder = fs.mkdtempSync(path.join(brolga.env.BROLGA_DATA_DIR, 'files-'));
    for (const [name, content] of Object.entries(files)) fs.writeFileSync(path.join(folder, name), content);
    return folder;
  }
  const load = (files, options) => run([folderOf(files)], options);
  const list = (...symbols) =>
    load({ 'list.csv': `symbol,name,class\n${symbols.map(symbol => `${symbol},Plain ${symbol},etf\n`).join('')}` });
  return { run, folderOf, load, list };
}
