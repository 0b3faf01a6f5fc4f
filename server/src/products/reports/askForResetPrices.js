import { Refusal } from '#core/refusal';
import { RESET_DAY } from '#core/tax/discount';
import { recheckStatements } from './announceStatements.js';
import { readReset, RESET_AT } from './read/resetPrices.js';
import { arrivedUnpriced, workerQueries } from './sql.js';

const KIND = 'reset_price_missing';

const isPriced = async ({ db }, symbol) => Boolean((await readReset({ query: workerQueries(db) }, symbol)).price);

const whatToImport = symbol =>
  `Gains on transferred ${symbol} units need its close of ${RESET_DAY}, not adjusted for later splits. Import a file with the headings "symbol,date,close" and the row "${symbol},${RESET_DAY},PRICE". A price in USD needs that day's exchange rate too.`;

/** Only operations can supply the value at the reset of something that no customer then held. */
export async function askForResetPrices(ctx, now) {
  if (now < RESET_AT) return;
  for (const { symbol } of await arrivedUnpriced(ctx.db, RESET_AT)) {
    if (await isPriced(ctx, symbol)) continue;
    await ctx.exceptions.raise({
      key: `${KIND} ${symbol}`,
      kind: KIND,
      message: whatToImport(symbol),
      detail: { symbol },
    });
  }
}

/** The exception stays until the price is there, and then the statements that waited for it are looked at again. */
export async function checkResetPriceGiven(ctx, id) {
  const exception = await ctx.db.models.Exception.findOne({ where: { id, kind: KIND }, raw: true });
  if (!exception) return;
  if (!(await isPriced(ctx, exception.detail.symbol))) throw new Refusal('invalid_request', exception.message);
  await recheckStatements(ctx, exception.detail);
}
