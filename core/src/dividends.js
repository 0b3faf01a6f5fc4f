import { domicileOf } from './instruments/domicile.js';
import { dec, percentOf, roundDown, toCents, ZERO } from './money.js';
import { inAud } from './valuation.js';

const COMPANY_TAX_PCT = 30;
const US_TREATY_PCT = 15;
const NO_TAX_NUMBER_PCT = 47;

/** What `qty` units earn before tax, in the instrument's currency. A published credit for each unit outranks the formula. */
export function dividendFor({ amount, franked_pct, franking_credit, company_tax_pct = COMPANY_TAX_PCT }, qty) {
  const gross = toCents(dec(qty).times(amount));
  const franked = toCents(percentOf(gross, franked_pct ?? 0));
  const credit = franking_credit
    ? dec(qty).times(franking_credit)
    : franked.times(company_tax_pct).div(dec(100).minus(company_tax_pct));
  return { gross, franked, franking_credit: toCents(credit) };
}

function withholdingOn(unfranked, { withholding_pct }, domicile, hasTaxNumber) {
  if (withholding_pct !== undefined) return toCents(percentOf(unfranked, withholding_pct));
  if (domicile === 'US') return toCents(percentOf(unfranked, US_TREATY_PCT));
  // The tax office takes whole dollars only.
  return hasTaxNumber || domicile !== 'AU' ? ZERO : roundDown(percentOf(unfranked, NO_TAX_NUMBER_PCT), 0);
}

/** One holder's income from a dividend or distribution on these `terms`. Its franked part is never withheld from. */
export function incomeFrom(terms, instrument, { qty, hasTaxNumber, fxRate }) {
  const { currency } = instrument;
  const { gross, franked, franking_credit } = dividendFor(terms, qty);
  const withheld = withholdingOn(gross.minus(franked), terms, domicileOf(instrument), hasTaxNumber);
  return {
    ...{ qty, per_unit: terms.amount, currency, gross, withheld, fx_rate: fxRate },
    gross_aud: inAud(gross, currency, fxRate),
    withheld_aud: inAud(withheld, currency, fxRate),
    franked_aud: franked,
    franking_credit_aud: franking_credit,
  };
}
