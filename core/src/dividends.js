import { dec, percentOf, roundDown, toCents, ZERO } from './money.js';

const COMPANY_TAX_PCT = 30;
const US_TREATY_PCT = 15;
const NO_TAX_NUMBER_PCT = 47;

function withholdingOn(unfranked, { market, hasTaxNumber, withholdingPct }) {
  if (withholdingPct !== undefined) return toCents(percentOf(unfranked, withholdingPct));
  if (market === 'US') return toCents(percentOf(unfranked, US_TREATY_PCT));
  // The tax office takes whole dollars only.
  return hasTaxNumber ? ZERO : roundDown(percentOf(unfranked, NO_TAX_NUMBER_PCT), 0);
}

/** One holder's dividend or distribution, in the instrument's currency. Its franked part is never withheld from. */
export function dividendFor({ qty, perUnit, frankedPct = 0, companyTaxPct = COMPANY_TAX_PCT, ...holder }) {
  const gross = toCents(dec(qty).times(perUnit));
  const franked = toCents(percentOf(gross, frankedPct));
  return {
    gross,
    franked,
    franking_credit: toCents(franked.times(companyTaxPct).div(dec(100).minus(companyTaxPct))),
    withheld: withholdingOn(gross.minus(franked), holder),
  };
}
