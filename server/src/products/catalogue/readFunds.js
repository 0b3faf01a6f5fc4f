import { describeFund } from '#core/catalogue/describeFund';

/** The funds among some symbols, in the same order, each as `{ fund, lists }` with its lists of holdings. */
export async function readFunds({ instruments }, symbols) {
  const listed = symbols.filter(symbol => instruments.get(symbol)?.class === 'etf');
  const facts = await instruments.stores.facts.read(listed);
  const holdings = await instruments.stores.holdings.read(listed);
  return listed.map(symbol => {
    const stored = holdings.get(symbol) ?? {};
    const lists = stored.complete && stored.largest?.provisional ? { complete: stored.complete } : stored;
    return { fund: describeFund(instruments.get(symbol), facts.get(symbol), lists), lists };
  });
}
