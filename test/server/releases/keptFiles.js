import fs from 'node:fs';

export const keptFile = (version, ending) => new URL(`./${version}.${ending}`, import.meta.url);

/** The releases that have kept a file with this ending. */
export const versionsWith = ending =>
  fs.readdirSync(new URL('.', import.meta.url)).flatMap(name => name.split(`.${ending}`).slice(0, -1));
