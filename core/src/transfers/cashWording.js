import { formatPrice } from '../format.js';

// A coin's cash entry leaves out the spread, which has its own. Entries written by 1.0.0 name the price with the
// spread all the same. The ledger never changes, so those are reworded as they are read.
const WITH_SPREAD = ' at ([0-9,.]+), spread apart$';

export const atPriceBeforeSpread = price => ` at ${formatPrice(price)}, before spread`;

/** SQL for the columns of a ledger entry that `describeCash` needs. */
export const CASH_WORDING = `description, CASE WHEN description LIKE '%, spread apart' THEN (
  SELECT venue_price FROM fills
  WHERE order_id = ref_id AND price = replace(substring(description FROM '${WITH_SPREAD}'), ',', '')::numeric LIMIT 1
) END AS venue_price`;

export const describeCash = ({ description, venue_price: price }) =>
  price ? description.replace(new RegExp(WITH_SPREAD), atPriceBeforeSpread(price)) : description;
