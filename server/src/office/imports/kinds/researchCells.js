import { z } from 'zod';
import { countryCode, countryName } from '#core/catalogue/countries';
import { countryWeights, sectorWeights, totalWeight } from '#core/catalogue/holdings';
import { sectorOf } from '#core/catalogue/sectors';
import { numberReadings } from '#platform/tables';

const MOST_TOTAL = 102;
const MOST_PARTS = 150;
const LONGEST_LINK = 2000;

const webAddress = z.httpUrl().max(LONGEST_LINK);

function partsIn(row, column, example) {
  const written = row.text(column)?.split('|').filter(Boolean);
  if (!written?.length) return null;
  const parts = written.map(part => {
    const [, label, weight = ''] = part.match(/^([^:]{1,60}):(.+)$/) ?? [];
    const { point, comma } = numberReadings(weight.trim());
    const weight_pct = weight.includes(',') ? comma : point;
    if (!weight_pct || written.length > MOST_PARTS) throw row.problem(column, `should read like ${example}`);
    return { label: label.trim(), weight_pct };
  });
  if (totalWeight(parts).gt(MOST_TOTAL)) throw row.problem(column, 'adds up to more than 100%');
  if (parts.length > 1 && !row.text(column).includes('%') && totalWeight(parts).times(100).lte(MOST_TOTAL)) {
    throw row.problem(column, 'looks like fractions. Write them as percentages');
  }
  return parts;
}

export function sectorsIn(row, column) {
  const parts = partsIn(row, column, 'Financials:18.2|Energy:4.5');
  return parts && sectorWeights(parts.map(part => ({ ...part, sector: sectorOf(part.label) ?? part.label })));
}

export function countriesIn(row, column) {
  const parts = partsIn(row, column, 'United States:72.5|Japan:5.6');
  return parts && countryWeights(parts.map(part => ({ ...part, country: countryName(part.label) ?? part.label })));
}

export function domicileIn(row, column) {
  const written = row.text(column);
  if (written && !countryCode(written)) throw row.problem(column, 'is not a country. Write two letters, such as AU');
  return countryCode(written);
}

/** Customers open these, so only a web address will do, and none that hides its host behind a user name. */
export function linkIn(row, column) {
  const written = row.text(column);
  if (written === null) return null;
  const url = webAddress.safeParse(written).success && new URL(written);
  if (!url || url.username || url.password) {
    throw row.problem(column, 'is not a web address such as https://example.com/pds.pdf');
  }
  return url.href;
}
