import { dec } from '#core/money';
import { adjustContract, timesAdjusted } from '#core/options/adjustment';
import { positionRows, split } from '#money/books';
import { renameHolding, renameRows } from '#trading/corporateActions';
import { expiryRows, moveExpiry } from './expiries.js';
import { countContracts, noticeOf } from './holders.js';
import { unadjustedHolders } from './sql.js';

const CAUSES = { split: 'was split', symbol_change: 'changed its symbol', demerger: 'had a demerger' };

/** In this order, each contract has left its symbol before another takes it. */
const inMovingOrder = (a, b) => timesAdjusted(b) - timesAdjusted(a) || dec(a.strike).cmp(b.strike);

function moveHolding(ctx, book, action, { old, contract, factor }) {
  const wasHeld = dec(book.position(old.symbol).qty).gt(0);
  const entry = { contra: 'us_broker', description: `${old.name} became ${contract.name}`, refId: action.id };
  if (wasHeld && !factor.eq(1))
    split(book, { ...entry, symbol: old.symbol, ratio: { from: '1', to: factor.toFixed() } });
  renameHolding(book, old.symbol, contract.symbol, {
    ...entry,
    kind: action.kind === 'split' ? 'split' : 'symbol_change',
  });
  if (!wasHeld) return;
  moveExpiry(book, old.symbol, contract.symbol);

  const isTradable = contract.state === 'active';
  const cause = CAUSES[action.kind];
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

/** What a contract delivers once its shares are gone is for the clearing house to say. */
async function referToBroker(ctx, action, symbols, keyStart) {
  for (const { symbols: held, ...account } of await unadjustedHolders(ctx.db, symbols, keyStart, 'infinity')) {
    await ctx.books.run({
      account,
      key: keyStart + account.id,
      load: held.flatMap(symbol => positionRows(account.id, symbol)),
      decide(book) {
        for (const contract of held.filter(symbol => dec(book.position(symbol).qty).gt(0)).map(ctx.instruments.get)) {
          const body = `${action.symbol} is no longer listed, so this contract cannot be traded in the app. It will be settled on the clearing house's terms.`;
          const notice = { kind: 'option_adjusted', headline: 'No longer traded', body };
          ctx.notifications.write(book, noticeOf(book.account, contract, notice));
          const message = `${contract.name} is held, and ${action.symbol} is no longer listed. Check what it delivers against the broker's notice.`;
          if (book.account.type !== 'paper') ctx.exceptions.write(book, { kind: 'option_adjusted', message });
        }
      },
    });
  }
}

/** Carries a change to an underlying over to its contracts. It is safe to repeat. */
export async function adjustHoldings(ctx, listings, action) {
  const symbols = (await listings.contractsOf(action.symbol)).map(contract => contract.symbol);
  const keyStart = `adjust options ${action.id} `;
  if (action.ends_listing) await referToBroker(ctx, action, symbols, keyStart);
  const holders = action.ends_listing
    ? []
    : await unadjustedHolders(ctx.db, symbols, keyStart, action.cut_off ?? 'infinity');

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
  const stillHeld = ['split', 'demerger'].includes(action.kind)
    ? await ctx.accounts.heldSymbols({ symbol: symbols })
    : [];
  const ended = symbols.filter(symbol => !stillHeld.includes(symbol));
  await ctx.instruments.upsert(ended.map(symbol => ({ symbol, state: 'delisted' })));
  listings.forget(action.symbol);
}
