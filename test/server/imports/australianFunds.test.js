import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { sectorWeights, totalWeight } from '#core/catalogue/holdings';
import { readReferenceFile } from '../../../server/src/office/imports/readReferenceFile.js';
import { hasPublicData, publicData } from '../../support/publicData.js';

const read = file =>
  readReferenceFile({ name: path.basename(file), bytes: fs.readFileSync(publicData('australia', file)) }, {});
const factsBySymbol = ({ entries }) =>
  Object.fromEntries(entries.map(({ symbol, facts: { issuer, ...facts } }) => [symbol, facts]));

describe.skipIf(!hasPublicData)('public files of Australian funds', () => {
  test('the ASX’s workbook gives the figures and funds that were taken from it', async () => {
    const [funds, figures] = await read('asx-investment-products-sep-2026.xlsx');
    expect(figures.entries).toHaveLength(471);
    expect(factsBySymbol(figures)).toEqual(factsBySymbol((await read('funds/asx-returns.csv'))[0]));
    expect(factsBySymbol(funds)).toMatchObject(factsBySymbol((await read('funds/asx-funds-new.csv'))[0]));
  });

  test.each([
    ['ASIA.AX.csv', 55, '2026-11-10'],
    ['GLIN.AX.csv', 341, '2026-12-29'],
    ['GLPR.AX.csv', 434, '2026-12-29'],
    ['HACK.AX.csv', 36, null],
    ['IAF.AX.csv', 652, null],
    ['IOZ.AX.csv', 207, '2026-09-04'],
    ['IVV.AX.csv', 513, '2026-12-29'],
    ['IWLD.AX.csv', 595, '2026-12-29'],
    ['IXJ.AX.csv', 126, '2026-12-28'],
    ['QLTY.AX.csv', 164, null],
    ['QUAL.AX.csv', 301, null],
    ['STW.AX.xlsx', 202, '2026-11-11'],
    ['VAE.AX.csv', 1532, null],
    ['VAP.AX.csv', 28, '2026-09-30'],
    ['VAS.AX.csv', 308, '2026-09-30'],
  ])('%s is one whole list of %i', async (name, length, as_of) => {
    const [{ entries, left_out }] = await read(`holdings/${name}`);
    expect(entries).toMatchObject([{ facts: { complete: { as_of, value: { length } } } }]);
    expect(Number(totalWeight(entries[0].facts.complete.value).minus(100).abs())).toBeLessThan(1);
    expect(left_out).toEqual([]);
  });

  test('sub-industries add up to sectors', async () => {
    const [{ entries }] = await read('holdings/VAE.AX.csv');
    expect(Number(totalWeight(sectorWeights(entries[0].facts.complete.value)))).toBeGreaterThan(98);
  });
});
