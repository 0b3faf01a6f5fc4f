import { dec } from '#core/money';
import { adjustContract, timesAdjusted } from '#core/options/adjustment';
import { split } from '#money/books';
import { renameHolding, renameRows } from '#trading/corporateActions';
import { expiryRows, moveExpiry } from './expiries.js';
import { countContracts, noticeOf } from './holders.js';
import { unadjustedHolders } from './sql.js';

/** In this order, each contract has left its symbol before another takes it. */
const inMovingOrder = (a, b) => timesAdjusted(b) - timesAdjusted(a) || dec(a.strike).cmp(b.strike);

function moveHolding(ctx, book, action, { old, contract, factor }) {
  const wasHeld = dec(book.position(old.symbol).qty).gt(0);
  const entry = { contra: 'us_broker', description: `${old.name} became ${contract.name}`, refId: action.id };
  if (wasHeld && !factor.eq(1))
    split(book, { ...entry, symbol: old.symbol, ratio: { from: '1', to: factor.toFixed() } });
  renameHolding(book, old.symbol, contract.symbol, { ...entry, kind: action.kind });
  if (!wasHeld) return;
  moveExpiry(book, old.symbol, contract.symbol);

  const isTradable = contract.state === 'active';
  const cause = action.kind === 'split' ? 'was split' : 'changed its symbol';
  const body =
    `${action.symbol} ${cause}, so you now hold ${countContracts(book.position(contract.symbol).qty)} of ${contract.name}, at the same total cost.` +
    (isTradable
      ? ''
      : ' It can still be exercised at expiry, but cannot be traded in the app, so the value shown is an estimate.');
  ctx.notifications.write(book, noticeOf(book.account, old, { kind: 'option_adjusted', headline: 'Adjusted', body }));
  if (!isTradable && book.account.type !== 'paper') {
    const message = `${entry.description}. Check its terms, and any cash for part of a share, against the broker's notice.`;
    ctx.exceptions.write(book, { kind: 'option_adjusted', message });
  }
}

/** Carries an underlying's split, symbol change or delisting over to its contracts. It is safe to repeat. */
export async function adjustHoldings(ctx, listings, action) {
  const symbols = (await listings.contractsOf(action.symbol)).map(contract => contract.symbol);
  const keyStart = `adjust options ${action.id} `;
  const holders =
    action.kind === 'delisting' ? [] : await unadjustedHolders(ctx.db, symbols, keyStart, action.cut_off ?? 'infinity');

  for (const { symbols: held, ...account } of holders) {
    const moves = held
      .map(ctx.instruments.get)
      .sort(inMovingOrder)
      .map(old => ({ old, ...adjustContract(old, action) }));
    await ctx.instruments.upsert(moves.map(move => move.contract));
    for (const move of moves) await ctx.prices.estimates.calibrate(move, action);
    await ctx.books.run({
      account,
      key: keyStart + account.id,
      load: [
        ...expiryRows(account.id),
        ...moves.flatMap(({ old, contract }) => renameRows(account.id, old.symbol, contract.symbol)),
      ],
      decide(book) {
        for (const move of moves) moveHolding(ctx, book, action, move);
        ctx.accounts.announce(book);
      },
    });
  }

  // The feed lists afresh whatever still trades.
  const stillHeld = action.kind === 'split' ? await ctx.accounts.heldSymbols({ symbol: symbols }) : [];
  const ended = symbols.filter(symbol => !stillHeld.includes(symbol));
  await ctx.instruments.upsert(ended.map(symbol => ({ symbol, state: 'delisted' })));
  listings.forget(action.symbol);
}
