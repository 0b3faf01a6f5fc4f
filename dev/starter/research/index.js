import { CARDS } from './cards.js';
import { FROM_ASX_REPORT, FROM_ETF_DATABASE } from './headlines.js';
import { asxReport, etfDatabase } from './sources.js';
import { TOP_HOLDINGS } from './topHoldings.js';

const entriesOf = (bySymbol, toFacts = facts => facts) =>
  Object.entries(bySymbol).map(([symbol, given]) => ({ symbol, facts: toFacts(given) }));

const headlines =
  publisher =>
  ([expense_ratio_pct, return_1y_pct, net_assets]) =>
    publisher({ expense_ratio_pct, return_1y_pct, net_assets });

/** Published facts about the starter funds, for `ctx.imports.save`. */
export const STARTER_RESEARCH = [
  {
    kind: 'research',
    entries: [
      ...entriesOf(CARDS),
      ...entriesOf(FROM_ETF_DATABASE, headlines(etfDatabase)),
      ...entriesOf(FROM_ASX_REPORT, headlines(asxReport)),
    ],
  },
  { kind: 'holdings', entries: entriesOf(TOP_HOLDINGS) },
];
