import { formatMoney, formatQty } from '#core/format';

const WORDING = {
  capital_return: symbol => [
    `${symbol} returned capital`,
    'It is not income: it lowers what your units cost, and anything beyond their cost is a capital gain.',
  ],
  takeover: (symbol, { into, amount, is_rollover }) => [
    `${symbol} was taken over by ${into}`,
    is_rollover
      ? `Your cost and purchase dates carry over, except that a parcel at a loss counts as sold.${amount ? ' The cash is taxed as a part sale.' : ''}`
      : 'For tax, your old units were sold for that, and the new ones cost what they were then worth.',
  ],
  demerger: (symbol, { into, cost_pct }) => [
    `${symbol} demerged ${into}`,
    `${cost_pct}% of your cost moves to the new units, which keep your purchase dates.`,
  ],
  worthless: symbol => [`${symbol} was declared worthless`, 'What your units cost is a capital loss.'],
  chain_split: (symbol, { into, is_abandoned }) => [
    `${into} split from ${symbol}`,
    is_abandoned
      ? 'Neither chain continues the original, so its cost is a capital loss. Both coins now cost nothing, and date from the split.'
      : 'It is not income. The new coins cost nothing, and date from the split.',
  ],
  airdrop: (symbol, { into, price }) => [
    `${into} was airdropped to holders of ${symbol}`,
    `It is not income. The new coins cost ${price ? 'what they were worth on arrival' : 'nothing'}.`,
  ],
};

export function describeAction({ kind, symbol, terms }) {
  const [title, taxNote] = WORDING[kind](symbol, terms);
  return { title, taxNote };
}

/** New `units` and `cash`, in words. */
export const describeReceipt = ({ units, cash }, { instrument, into }) =>
  [units.gt(0) && `${formatQty(units)} ${into.symbol}`, cash.gt(0) && formatMoney(cash, instrument.currency)]
    .filter(Boolean)
    .join(' and ') || 'nothing';
