import { reconcileBank } from './reconcileBank.js';
import { reconcileHoldings, reconcileTrades } from './reconcileVenue.js';
import { afresh, OPTIONS, struckAt } from './schemas.js';

/** Each way to reconcile a file: a command, and an upload to `path`. */
export const KINDS = [
  {
    name: 'reconcile-holdings',
    path: '/console/reconciliations/holdings',
    summary: "Compare a venue's holdings statement with customers' holdings",
    options: OPTIONS.holdings,
    reconcile: reconcileHoldings,
  },
  {
    name: 'reconcile-crypto',
    path: '/console/crypto-reconciliations',
    summary: "Compare the crypto provider's holdings statement with customers' holdings",
    options: { as_at: struckAt },
    reconcile: (ctx, file, { as_at: date }) =>
      reconcileHoldings(ctx, file, { venue: 'crypto_provider', date, basis: 'trade' }),
  },
  {
    name: 'reconcile-trades',
    path: '/console/reconciliations/trades',
    summary: "Compare a venue's trades of one day with the fills that were booked",
    options: OPTIONS.trades,
    reconcile: reconcileTrades,
  },
  {
    name: 'reconcile-bank',
    path: '/console/reconciliations/bank',
    summary: "Compare the bank's balance with customers' cash, and explain the difference",
    options: OPTIONS.bank,
    commandOptions: { afresh },
    reconcile: reconcileBank,
  },
];
