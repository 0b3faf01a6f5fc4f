import { optionInstrument, parseOptionSymbol } from '../instruments/optionSymbol.js';
import { dec, max, PRICE_PLACES, roundDown, roundTo, toCents } from '../money.js';

const rootOf = contract => parseOptionSymbol(contract.symbol).underlying;

/** 0 for a standard contract. One that delivers other than 100 shares has a digit after its root, as in AAPL1. */
export const timesAdjusted = contract => Number(rootOf(contract).slice(contract.underlying.length));

/**
 * What a contract becomes after a split (`ratio`) or a symbol change (`new_symbol`): `{ contract, factor }`, where
 * `factor` multiplies the number held. A whole-number split multiplies contracts and divides the strike. Any other
 * keeps the number and the cost of exercising, and changes the shares delivered; such a contract cannot be traded here.
 * Nor can one that delivers demerged shares as well.
 */
export function adjustContract(contract, { kind, ratio = { from: 1, to: 1 }, new_symbol: newSymbol }) {
  const underlying = newSymbol ?? contract.underlying;
  const factor = dec(ratio.to).div(ratio.from);
  if (factor.mod(1).eq(0) && timesAdjusted(contract) === 0 && kind !== 'demerger') {
    const strike = factor.eq(1) ? contract.strike : toCents(dec(contract.strike).div(factor));
    return { factor, contract: { ...optionInstrument({ ...contract, underlying, strike }), state: 'active' } };
  }

  const shares = max(roundDown(dec(contract.multiplier).times(ratio.to).div(ratio.from), 0), 1);
  const strike = roundTo(dec(contract.strike).times(contract.multiplier).div(shares), PRICE_PLACES);
  const standard = optionInstrument({ ...contract, underlying, strike: toCents(strike) });
  return {
    factor: dec(1),
    contract: {
      ...standard,
      symbol: `${underlying}${timesAdjusted(contract) + 1}${contract.symbol.slice(rootOf(contract).length)}`,
      name: `${standard.name}, adjusted to ${shares} shares`,
      strike: strike.toFixed(),
      multiplier: shares.toNumber(),
      state: 'delisted',
    },
  };
}
