import { kindInWords } from '#core/corporateActions/outcomes';
import { pathTo } from '#core/paths';

/** After cash or units of `symbol` from an action are taken back, whatever had already gone is a debt. */
export function recordShortfall(ctx, book, action, symbol) {
  const name = `${action.symbol} ${kindInWords(action.kind)}`;
  if (symbol && book.freeUnits(symbol).lt(0)) ctx.hooks.onUnitsShort(book, symbol, `A correction to the ${name}`);
  ctx.accounts.recordDebt(book, {
    symbol,
    cause: `the ${name} was corrected`,
    explanation: `What the ${name} gave you in error has been taken back.`,
    link: pathTo.portfolio({ tab: 'positions' }),
  });
}
