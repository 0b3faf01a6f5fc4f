import fs from 'node:fs';
import path from 'node:path';
import { Refusal } from '#core/refusal';
import { findSources, tableFilesIn } from '../../server/src/office/imports/sources.js';
import { STARTER_RESEARCH } from '../starter/research/index.js';
import { addSampleFunds } from '../starter/sampleFunds.js';
import { replaceFile, sandboxFile } from '../store/files.js';

const FULL_CATALOGUE = 3400;

const activeFunds = ctx =>
  ctx.instruments.all().filter(({ class: kind, state }) => kind === 'etf' && state === 'active');
const shortfall = ctx => FULL_CATALOGUE - activeFunds(ctx).filter(fund => !fund.sample).length;

/** A folder that has not changed since it was imported is left alone, so that a restart stays quick. */
async function importReferenceFolder({ ctx, dataDir, isNew, hasStory }, folder) {
  if (!fs.statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Refusal('invalid_settings', `BROLGA_REFERENCE_DIR is not a folder: ${folder}`);
  }
  const files = (await tableFilesIn(folder)).map(name => ({ name, ...fs.statSync(path.join(folder, name)) }));
  const fingerprint = JSON.stringify(files, ['name', 'size', 'mtimeMs']);
  const record = sandboxFile(dataDir, 'reference-folder');
  if (!isNew && fs.existsSync(record) && fs.readFileSync(record, 'utf8') === fingerprint) return;

  if (hasStory) console.log(`Importing ${files.length} reference files from ${folder}`);
  const failures = (await ctx.imports.run(await findSources([folder]))).filter(report => report.error);
  for (const { file, error } of failures) console.error(`${file} was not imported. ${error}`);
  if (failures.length === 0) replaceFile(record, fingerprint);
}

/** Once real funds fill the catalogue, the only samples left are those that someone holds or has an order for. */
async function retireSamples(ctx) {
  const samples = activeFunds(ctx).filter(fund => fund.sample);
  if (samples.length === 0) return;
  const inUse = new Set((await ctx.hooks.neededSymbols()).flatMap(symbols => [...symbols]));
  await ctx.instruments.upsert(
    samples.filter(({ symbol }) => !inUse.has(symbol)).map(({ symbol }) => ({ symbol, state: 'delisted' })),
  );
}

export async function setup(sandbox) {
  const { ctx, env, isNew, hasStory } = sandbox;
  if (isNew) await ctx.imports.save(STARTER_RESEARCH);
  if (env.BROLGA_REFERENCE_DIR) await importReferenceFolder(sandbox, path.resolve(env.BROLGA_REFERENCE_DIR));

  if (env.BROLGA_REFERENCE_DIR || shortfall(ctx) <= 0) await retireSamples(ctx);
  else if (isNew && hasStory) await addSampleFunds(ctx, shortfall(ctx));
  ctx.bus.subscribe('reference_changed', () => shortfall(ctx) <= 0 && retireSamples(ctx));
}
