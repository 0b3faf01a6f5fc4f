import { dec, sum } from '#core/money';
import { spread, unitDaysElsewhere } from '#core/parcels/costChanges';
import { lastDayOf } from '#core/tax/years';
import { changeCost, historyRows, removeMovement, restate } from '#money/books';
import { readDividends } from '../read/dividends.js';
import { workerQueries } from '../sql.js';
import { COST_CAUSE as CAUSE, readFundRecords } from './records.js';

const fromDistribution = ({ symbol_now: symbol, entitled_before: at, year, components }) => ({
  symbol,
  at: new Date(at),
  cost_change: { on: lastDayOf(year), amount: components.cost_base_change.toFixed(), by: 'units' },
});

/** An entered statement's change goes to each transfer by the days that its units were held elsewhere in that year. */
function fromStatement({ symbol, year, components }, transfers) {
  const on = lastDayOf(year);
  const own = transfers.filter(transfer => transfer.symbol === symbol);
  const unitDaysOf = ({ parcels, at }) =>
    sum(
      parcels.map(({ qty, acquired_at }) =>
        unitDaysElsewhere({ qty, acquired_at: acquired_at ?? at, held_since: at }, on),
      ),
    );
  return spread(components.cost_base_change, own.map(unitDaysOf)).map((share, index) => ({
    symbol,
    at: own[index].at,
    cost_change: { on, amount: share.toFixed(), by: 'days_elsewhere' },
  }));
}

function wantedChanges(paid, { statements, transfers }) {
  return [
    ...paid.filter(payment => payment.components).map(fromDistribution),
    ...statements.flatMap(statement => fromStatement(statement, transfers)),
  ].filter(({ cost_change }) => !dec(cost_change.amount).eq(0));
}

const describe = changes =>
  String(changes.map(({ at, cost_change: { on, amount, by } }) => `${+new Date(at)} ${on} ${amount} ${by}`).sort());

function rebook(ctx, book, symbol, changes) {
  for (const movement of book.find('movements', { account_id: book.accountId, symbol, cause: CAUSE }))
    removeMovement(book, movement);
  for (const change of changes) changeCost(book, { ...change, cause: CAUSE });
  restate(book, symbol);
  const handedOn = book
    .find('movements', { account_id: book.accountId, symbol })
    .filter(({ kind }) => ['exchange', 'carve_out'].includes(kind));
  for (const { at } of handedOn) ctx.hooks.onPastTradeChanged(book, symbol, new Date(new Date(at) - 1));
  ctx.accounts.announce(book);
}

/**
 * Brings an account's parcels and past sales into line with its funds' components and entered statements. Those follow
 * from imports, payments, reversals and transfers in any order, so whatever reads a cost base calls this first.
 * Gives the fund records that it went by.
 */
export async function bookFundCosts(ctx, account) {
  const [paid, records] = await Promise.all([
    readDividends({ query: workerQueries(ctx.db), subject: { account } }),
    readFundRecords(ctx, account),
  ]);
  const [wanted, booked] = [wantedChanges(paid, records), records.booked];
  for (const symbol of new Set([...wanted, ...booked].map(change => change.symbol))) {
    const [changes, standing] = [wanted, booked].map(all => all.filter(change => change.symbol === symbol));
    if (describe(changes) === describe(standing)) continue;
    const load = historyRows(account.id, symbol);
    await ctx.books.run({ account, load, decide: book => rebook(ctx, book, symbol, changes) });
  }
  await ctx.corporateActions.restate(account.id);
  return records;
}
