import { Op } from 'sequelize';
import { checkAccountActive } from '#core/accounts';
import { DAY_MS, sydneyDate } from '#core/calendar/dates';
import { checkIsEntity, MOST_EVIDENCE } from '#core/crypto/heldElsewhere';
import { isCoin } from '#core/crypto/strategyLimit';
import { valuingPrice } from '#core/market/quotes';
import { sum } from '#core/money';
import { Refusal } from '#core/refusal';
import { inAud, worth } from '#core/valuation';
import { declaredCoins } from './sql.js';

const MOST_UNUSED = 3 * MOST_EVIDENCE;

/** An account's declarations, latest date first. */
export const declaredElsewhere = ({ db }, accountId, options) =>
  db.models.HeldElsewhere.findAll({
    where: { account_id: accountId },
    order: [['as_at', 'DESC']],
    raw: true,
    ...options,
  });

/** A declaration stays as it was made, so each of its coins also gets the `current_symbol` that it has since taken. */
async function withCurrentSymbols({ db }, { coins, declared_at: since }) {
  const where = { kind: 'symbol_change', applied_at: { [Op.gte]: since }, reversed_at: null };
  const changes = coins.length
    ? await db.models.CorporateAction.findAll({ where, order: ['applied_at'], raw: true })
    : [];
  const follow = (symbol, change) => (change.symbol === symbol ? change.terms.new_symbol : symbol);
  return coins.map(coin => ({ ...coin, current_symbol: changes.reduce(follow, coin.symbol) }));
}

/** The coins whose prices declarations need. */
export async function symbolsElsewhere(ctx) {
  const coins = await withCurrentSymbols(ctx, { coins: await declaredCoins(ctx.db), declared_at: new Date(0) });
  return coins.map(coin => coin.current_symbol);
}

/** The latest declaration at today's prices, or null. A coin without a price is left out, and makes it `is_partial`. */
export async function valueElsewhere(ctx, accountId) {
  const [latest] = await declaredElsewhere(ctx, accountId, { limit: 1 });
  if (!latest) return null;
  const coins = await withCurrentSymbols(ctx, latest);
  const quotes = await ctx.prices.quotes(coins.map(coin => coin.current_symbol));
  const values = coins.map(({ current_symbol: symbol, qty }) => {
    if (ctx.instruments.get(symbol)?.state === 'delisted') return 0;
    const price = quotes.has(symbol) && valuingPrice(quotes.get(symbol));
    return price ? inAud(worth(qty, 1, price), 'USD', ctx.prices.fxRate()) : null;
  });
  return { ...latest, coins_aud: sum(values.map(value => value ?? 0)), is_partial: values.includes(null) };
}

function checkCanDeclare(account) {
  checkIsEntity(account);
  checkAccountActive(account);
}

/** Takes the place of any declaration for the same date. */
export async function declareElsewhere(ctx, account, declared, user) {
  const { Document, HeldElsewhere } = ctx.db.models;
  const refuse = (field, message) => new Refusal('invalid_request', message, { field });
  checkCanDeclare(account);
  const now = ctx.clock.now();
  const { as_at: asAt = sydneyDate(now), coins } = declared;
  if (asAt > sydneyDate(now)) throw refuse('as_at', 'Choose today or an earlier date');
  const stranger = coins.find(({ symbol }) => !isCoin(ctx.instruments.get(symbol) ?? {}));
  if (stranger) throw refuse('coins', `${stranger.symbol} is not a coin that Brolga prices, such as BTC-USD`);
  const evidence = [...new Set(declared.evidence)];
  if ((await Document.count({ where: { id: evidence, account_id: account.id } })) < evidence.length)
    throw new Refusal('document_missing', 'One of the files is missing. Please attach it again.');
  const declarant = await ctx.onboarding.legalName(user.id);
  const made = { account_id: account.id, approved_by: user.id, declarant, declared_at: now };
  await HeldElsewhere.upsert({ ...declared, ...made, as_at: asAt, evidence });
}

/** Keeps a file for a declaration to name. Those that none has named within a day are thrown away. */
export async function storeEvidence(ctx, account, file) {
  const { Document } = ctx.db.models;
  checkCanDeclare(account);
  const used = (await declaredElsewhere(ctx, account.id)).flatMap(declaration => declaration.evidence);
  const unused = { account_id: account.id, id: { [Op.notIn]: used } };
  await Document.destroy({ where: { ...unused, created_at: { [Op.lt]: new Date(Date.now() - DAY_MS) } } });
  if ((await Document.count({ where: unused })) >= MOST_UNUSED)
    throw new Refusal('rate_limited', 'Too many files are waiting to be declared. Try again tomorrow.');
  return ctx.onboarding.keepDocument(account, file);
}

/** What stood declared at the end of `date`, with who declared it and its files. Their `bytes` are read only on request. */
export async function elsewhereOn(ctx, accountId, date, { withBytes }) {
  const where = { account_id: accountId, as_at: { [Op.lte]: date } };
  const [declared] = await declaredElsewhere(ctx, accountId, { where, limit: 1 });
  if (!declared) return null;
  const files = await ctx.db.models.Document.findAll({
    where: { id: declared.evidence },
    order: ['created_at'],
    raw: true,
  });
  if (withBytes) for (const file of files) file.bytes = await ctx.onboarding.readDocument(file);
  return { ...declared, coins: await withCurrentSymbols(ctx, declared), files };
}
