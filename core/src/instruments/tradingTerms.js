import { dec, PRICE_PLACES, QTY_PLACES, roundDown } from '../money.js';

// What a venue says about one instrument's orders. Where it says nothing, the term is null and the market's rule holds.

/** A coin's terms, each with the most decimals that the books can follow. */
export const COIN_TERMS = {
  price_step: PRICE_PLACES,
  qty_step: QTY_PLACES,
  min_qty: QTY_PLACES,
  min_amount: PRICE_PLACES,
};

export const US_FLAGS = ['fractional', 'overnight'];

export const isUsableTerm = (name, value) => dec(value).gt(0) && roundDown(value, COIN_TERMS[name]).eq(value);
