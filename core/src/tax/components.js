import { dec, toCents } from '../money.js';

/**
 * What an Australian fund attributes with a distribution. Franked income includes its credit, foreign income includes
 * its tax, and the discounted gain is after the fund's discount. Only the change to cost can be negative.
 */
export const COMPONENTS = [
  'australian_income',
  'franked_income',
  'franking_credit',
  'foreign_income',
  'foreign_tax',
  'discounted_gain',
  'other_gain',
  'cost_base_change',
];

export const eachComponent = valueOf => Object.fromEntries(COMPONENTS.map(name => [name, valueOf(name)]));

/** The components of `qty` units, from those of one. */
export const componentsFor = (perUnit, qty) => eachComponent(name => toCents(dec(perUnit[name]).times(qty)));
