import { dec, stepDown } from '../money.js';
import { qtyPlaces } from './prices.js';

export const takesFractions = instrument => qtyPlaces(instrument) > 0 && instrument.fractional !== false;

export const takesAmount = (instrument, { side, type }) =>
  instrument.market === 'CRYPTO' || (takesFractions(instrument) && type === 'market' && side === 'buy');

/** What an order's quantity is a multiple of. */
export const qtyStep = (instrument, tif) =>
  dec(takesFractions(instrument) ? (instrument.qty_step ?? `1e-${qtyPlaces(instrument, tif)}`) : 1);

export const sizeDown = (instrument, qty, tif) => stepDown(qty, qtyStep(instrument, tif));

/** The part of an order's `qty` that goes to the venue. A broker closes a fraction of a share, but a provider takes no dust. */
export const venueQty = (instrument, qty) => (instrument.market === 'CRYPTO' ? sizeDown(instrument, qty) : dec(qty));
