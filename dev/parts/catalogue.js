import { hash } from 'node:crypto';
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

/** What has not changed since it was loaded is left alone, so that a restart stays quick. */
function loadRecord({ dataDir, isNew }, name, fingerprint) {
  const file = sandboxFile(dataDir, name);
  return {
    isCurrent: !isNew && fs.existsSync(file) && fs.readFileSync(file, 'utf8') === fingerprint,
    update: () => replaceFile(file, fingerprint),
  };
}

async function saveStarterResearch(sandbox) {
  const record = loadRecord(sandbox, 'starter-research', hash('sha256', JSON.stringify(STARTER_RESEARCH)));
  if (record.isCurrent) return;
  await sandbox.ctx.imports.save(STARTER_RESEARCH);
  record.update();
}

async function importReferenceFolder(sandbox, folder) {
  const { ctx, hasStory } = sandbox;
  if (!fs.statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Refusal('invalid_settings', `BROLGA_REFERENCE_DIR is not a folder: ${folder}`);
  }
  const files = (await tableFilesIn(folder)).map(name => ({ name, ...fs.statSync(path.join(folder, name)) }));
  const fingerprint = JSON.stringify(files, ['name', 'size', 'mtimeMs']);
  const record = loadRecord(sandbox, 'reference-folder', fingerprint);
  if (record.isCurrent) return;

  if (hasStory) console.log(`Importing ${files.length} reference files from ${folder}`);
  const failures = (await ctx.imports.run(await findSources([folder]))).filter(report => report.error);
  for (const { file, error } of failures) console.error(`${file} was not imported. ${error}`);
  if (failures.length === 0) record.update();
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
  await saveStarterResearch(sandbox);
  if (env.BROLGA_REFERENCE_DIR) await importReferenceFolder(sandbox, path.resolve(env.BROLGA_REFERENCE_DIR));

  if (env.BROLGA_REFERENCE_DIR || shortfall(ctx) <= 0) await retireSamples(ctx);
  else if (isNew && hasStory) await addSampleFunds(ctx, shortfall(ctx));
  ctx.bus.subscribe('reference_changed', () => shortfall(ctx) <= 0 && retireSamples(ctx));
}
