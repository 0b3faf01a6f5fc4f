import { EXAMPLES } from '../../support/belongings.js';
import { accepted } from '../../support/sandbox.js';

const HALVES = ['VOO', 'IVV'].map(symbol => ({ symbol, pct: '50', weight: '50' }));

/** Each is of a new plan or basket: `investor`'s, or else a new investor's. */
export function rebalanceRecipes({ brolga }, investor) {
  const offTarget = kind => async () => {
    const as = investor ?? (await brolga.investor({ cash: { USD: '100' } }));
    const terms = { ...EXAMPLES, currency: 'USD', approval: as.approval };
    const { id } = accepted(await as.post(`/accounts/${as.account_id}/${kind}`, terms));
    accepted(await as.post(`/${kind}/${id}/runs`, terms));
    await brolga.settle();
    accepted(await as.patch(`/${kind}/${id}`, { legs: HALVES, approval: as.approval }));
    const [{ symbol, qty }] = accepted(await as.post(`/${kind}/${id}/rebalances/preview`, {})).sales;
    return { as, params: { id }, body: { sales: [{ symbol, qty }], approval: as.approval } };
  };
  return { 'POST /plans/{id}/rebalances': offTarget('plans'), 'POST /baskets/{id}/rebalances': offTarget('baskets') };
}
