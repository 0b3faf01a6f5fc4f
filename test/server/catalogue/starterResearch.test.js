import fs from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { sandboxFile } from '../../../dev/store/files.js';
import { startTestSandbox } from '../../support/sandbox.js';
import { importingInto } from '../imports/importing.js';

test('a sandbox made with other starter research gains the rest, and keeps what was imported', async () => {
  const brolga = await startTestSandbox();
  onTestFinished(brolga.close);
  await importingInto(brolga).load({ 'fees.csv': 'symbol,expense_ratio_pct,as_of\nVGS.AX,0.5,2020-01-31' });
  for (const store of Object.values(brolga.ctx.instruments.stores)) await store.remove('VAS.AX');
  fs.rmSync(sandboxFile(brolga.env.BROLGA_DATA_DIR, 'starter-research'));

  await brolga.restart();
  expect(await brolga.ctx.catalogue.get('VAS.AX')).toMatchObject({ expense_ratio_pct: '0.07' });
  expect(await brolga.ctx.catalogue.get('VGS.AX')).toMatchObject({ expense_ratio_pct: '0.5' });
});
