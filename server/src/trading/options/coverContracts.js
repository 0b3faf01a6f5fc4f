import { dec, max, min, sumOf } from '#core/money';
import { isInTheMoney } from '#core/options/contracts';
import { shareOutCover } from '#core/options/cover';
import { positionRows } from '#money/books';
import { claim, releaseCover } from './claims.js';
import { expiryOf, expiryRows } from './expiries.js';

export const coverRows = (accountId, contracts) => [
  { from: 'option_exercises', by: { account_id: accountId }, where: 'settled_at IS NULL' },
  ...expiryRows(accountId),
  ...contracts.flatMap(({ symbol, underlying }) => [symbol, underlying]).flatMap(held => positionRows(accountId, held)),
];

function qtyToCover({ contract, price, isFinal }, { unclaimed, cover, isDeclined }) {
  if (isDeclined) return 0;
  // With no closing price the contracts are covered anyway, and a person finds out what became of them.
  if (price ? isInTheMoney(contract, price) : isFinal) return unclaimed;
  // One that has slipped out of the money may come back, so it keeps whatever cover no other contract needs.
  return isFinal ? 0 : min(unclaimed, sumOf(cover, 'qty'));
}

function wantOf(ctx, book, expiring) {
  const { symbol, underlying } = expiring.contract;
  const [cover, claimed] = [false, true].map(is_final =>
    book.find('option_exercises', { account_id: book.accountId, symbol, is_final, settled_at: null }),
  );
  const unclaimed = max(dec(book.position(symbol).qty).minus(sumOf(claimed, 'qty')), 0);
  const isDeclined = Boolean(expiryOf(book, symbol)?.declined_at);
  return {
    expiring,
    cover,
    unclaimed,
    contract: expiring.contract,
    qty: qtyToCover(expiring, { unclaimed, cover, isDeclined }),
    price: expiring.price ?? ctx.prices.latest(underlying)?.last,
  };
}

function meansOf(book, wants) {
  const cover = wants.flatMap(want => want.cover);
  const shares = Object.fromEntries(
    wants.map(({ contract }) => [contract.underlying, book.freeUnits(contract.underlying)]),
  );
  for (const row of cover) shares[row.underlying] = shares[row.underlying].plus(row.held_shares);
  return { cash: sumOf(cover, 'held_cash').plus(book.cash('USD').available), shares };
}

/**
 * Shares the account's cash and shares afresh among its contracts, each `{ contract, price, isFinal }`. Those whose fate
 * is final are claimed, to be exercised or to lapse. Gives each with the numbers still `covered` and `uncovered`.
 */
export function coverContracts(ctx, book, expiringContracts) {
  const wants = expiringContracts.map(expiring => wantOf(ctx, book, expiring));
  const shares = shareOutCover(wants, meansOf(book, wants)).map(share => {
    // What a sale still offers may yet turn out to have been sold.
    const ending = share.expiring.isFinal ? max(book.freeUnits(share.contract.symbol), 0) : dec(0);
    const added = share.covered.minus(sumOf(share.cover, 'qty'));
    return { ...share, ending, added, hasChanged: ending.gt(0) || !added.eq(0) };
  });

  const changed = shares.filter(share => share.hasChanged);
  for (const row of changed.flatMap(share => share.cover))
    book.remove('option_exercises', releaseCover(ctx, book, row));
  for (const { contract, covered, ending } of changed) {
    const exercised = min(covered, ending);
    claim(ctx, book, { contract, kind: 'exercise', qty: exercised, isFinal: true });
    claim(ctx, book, { contract, kind: 'lapse', qty: ending.minus(exercised), isFinal: true });
    claim(ctx, book, { contract, kind: 'exercise', qty: covered.minus(exercised), isFinal: false });
  }
  return shares.map(({ expiring, covered, unclaimed, added, hasChanged }) => ({
    ...expiring,
    covered,
    uncovered: unclaimed.minus(covered),
    hasMoreCover: added.gt(0),
    hasChanged,
  }));
}
