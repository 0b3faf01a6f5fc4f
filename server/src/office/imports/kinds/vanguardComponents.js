import { z } from 'zod';
import { dec, PRICE_PLACES, roundTo, sum } from '#core/money';
import { eachComponent } from '#core/tax/components';
import { unreadableFile } from '#platform/tables';
import { subjectOf } from './cells.js';
import { taxComponents } from './taxComponents.js';

const ROUNDING = '0.0001';

const detail = z.object({
  distributionAmount: z.number().nullable(),
  distributionLevelCode: z.string(),
  distributionType: z.object({ distCode: z.string() }),
});
const distribution = z.object({ exDividendDate: z.iso.date(), taxDetails: z.array(detail).nullish() });
const layout = z.object({ data: z.object({ items: z.array(distribution) }) });

// Each amount's codes, first as paid in cash and then as attributed. Vanguard gives income without its credits.
const CODES = {
  australian: [/^AI(?:IN|NR|D[CU]|O[I-L])$/, /^ZI(?:IN|NR|D[CU]|O[I-L])$/],
  franked: [/^AIDF$/, /^ZIDF$/],
  credit: [/^TCAI$/, /^ZCAI$/],
  foreign: [/^FIIN$/, /^ZFIN$/],
  foreignTax: [/^TCFT$/, /^ZCFT$/],
  discounted: [/^CGD.$/, /^ZGD.$/],
  concession: [/^CGC.$/, /^ZGC.$/],
  other: [/^CG[OI].$/, /^ZG[OI].$/],
  deferred: [/^OTDA$/, /^ZTDA$/],
  free: [/^OTFA$/, /^ZTFA$/],
  gross: [/^GRSS$/, /^ZRSS$/],
  cash: [/^CASH$/, /^CASH$/],
};

/** A distribution's `components`, or the `reason` that it has none. */
function readDistribution(details) {
  if (details.length === 0 || details.some(each => each.distributionLevelCode !== 'ACTL'))
    return { reason: 'its components are not final' };
  const amountOf = codes =>
    sum(details.filter(each => codes.test(each.distributionType.distCode)).map(each => each.distributionAmount ?? 0));
  const isAttributed = amountOf(CODES.gross[1]).gt(0);
  const { gross, cash, ...parts } = Object.fromEntries(
    Object.entries(CODES).map(([name, codes]) => [name, amountOf(codes[Number(isAttributed)])]),
  );
  if (sum(Object.values(parts)).minus(gross).abs().gt(ROUNDING))
    return { reason: 'its components do not add up to its gross distribution' };

  const { australian, franked, credit, foreign, foreignTax, discounted, other, deferred, free } = parts;
  const attributed = sum([australian, franked, foreign, discounted.times(2), other, free]);
  const components = {
    australian_income: australian,
    franked_income: franked.plus(credit),
    franking_credit: credit,
    foreign_income: foreign.plus(foreignTax),
    foreign_tax: foreignTax,
    discounted_gain: discounted,
    other_gain: other,
    // Before funds attributed their income, only a tax-deferred payment changed cost.
    cost_base_change: isAttributed ? attributed.minus(cash) : dec(0).minus(deferred),
  };
  return { components: eachComponent(name => roundTo(components[name], PRICE_PLACES).toFixed()) };
}

const textOf = bytes => new TextDecoder().decode(bytes);
export const isJson = bytes => /^\s*[{[]\s*["{]/.test(textOf(bytes.slice(0, 200)));

function distributionsIn(bytes) {
  try {
    return layout.parse(JSON.parse(textOf(bytes))).data.items;
  } catch {
    throw unreadableFile("This JSON is cut off, or is not Vanguard's distributions with their tax details.");
  }
}

/** Vanguard's JSON of one fund's distributions, as a part of tax components. A line is a distribution's place in it. */
export function readVanguardComponents(bytes, file) {
  const distributions = distributionsIn(bytes);
  const symbol = subjectOf({ titles: [] }, { ...file, market: 'ASX' });
  const part = { kind: taxComponents.name, subject: symbol, entries: [], skipped: [] };
  distributions.forEach(({ exDividendDate: exDate, taxDetails }, at) => {
    const { components, reason } = readDistribution(taxDetails ?? []);
    const fact = { value: components, source: file.source ?? 'Vanguard', saved_at: file.saved_at };
    if (reason) part.skipped.push({ line: at + 1, reason: `${exDate}: ${reason}` });
    else part.entries.push({ symbol, lines: [at + 1], facts: { [exDate]: fact } });
  });
  return part;
}
