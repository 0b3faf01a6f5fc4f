import { domicileOf } from './instruments/domicile.js';
import { dec, percentOf, toCents, ZERO } from './money.js';
import { isForeignOn } from './tax/taxpayer.js';
import { australianTaxOn, usTaxOn } from './tax/withholding.js';
import { inAud } from './valuation.js';

const COMPANY_TAX_PCT = 30;

/** What `qty` units earn before tax, in the instrument's currency. A published credit for each unit outranks the formula. */
export function dividendFor({ amount, franked_pct, franking_credit, company_tax_pct = COMPANY_TAX_PCT }, qty) {
  const gross = toCents(dec(qty).times(amount));
  if (!franked_pct && !franking_credit) return { gross, franked: ZERO, franking_credit: ZERO };
  const franked = toCents(percentOf(gross, franked_pct ?? 0));
  const credit = franking_credit
    ? dec(qty).times(franking_credit)
    : franked.times(company_tax_pct).div(dec(100).minus(company_tax_pct));
  return { gross, franked, franking_credit: toCents(credit) };
}

function withholdingOn(unfranked, { withholding_pct }, domicile, holder) {
  if (withholding_pct !== undefined) return toCents(percentOf(unfranked, withholding_pct));
  if (domicile === 'US') return usTaxOn(unfranked, holder);
  const isForeign = isForeignOn(holder, holder.paidOn);
  return domicile === 'AU' ? australianTaxOn(unfranked, { ...holder, isForeign }, 'unfranked') : ZERO;
}

/**
 * One holder's income from a dividend or distribution on these `terms`. The holder also has `hasTaxNumber`, `residency`,
 * `usFormExpiresOn` and the day that they are `paidOn`. The franked part is never withheld from.
 */
export function incomeFrom(terms, instrument, { qty, fxRate, ...holder }) {
  const { currency } = instrument;
  const { gross, franked, franking_credit } = dividendFor(terms, qty);
  const withheld = withholdingOn(gross.minus(franked), terms, domicileOf(instrument), holder);
  return {
    ...{ qty, per_unit: terms.amount, currency, gross, withheld, fx_rate: fxRate },
    gross_aud: inAud(gross, currency, fxRate),
    withheld_aud: inAud(withheld, currency, fxRate),
    franked_aud: franked,
    franking_credit_aud: franking_credit,
  };
}
