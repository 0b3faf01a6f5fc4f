import { currencyOfMarket, marketOf } from '#core/instruments/symbols';
import { choiceFor, INCOME_MODES, reinvestmentApproval, spendsIncome } from '#core/plans/reinvestment';
import { checkCanInvest } from '#core/plans/terms';
import { totalCarry } from '#core/plans/timetable';
import { found, Refusal } from '#core/refusal';
import { cash, currency, id, z } from '#platform/http';
import { approvalSchema } from '#identity/approvals';
import { saveChoice, savingRows } from './saveChoice.js';

const choiceFields = { mode: z.enum(INCOME_MODES), plan_id: id.nullable() };

const choicesSchema = z
  .object({
    default: z.object(choiceFields),
    holdings: z
      .array(
        z.object({
          symbol: z.string(),
          ...choiceFields,
          follows_default: z.boolean(),
          carry: cash.describe('Left from earlier payments, and added to the next that is reinvested'),
          currency,
        }),
      )
      .describe('Any holding that is not listed follows the default, and carries nothing'),
  })
  .openapi('Reinvestment');

const choiceRequest = mode =>
  z.object({
    mode,
    plan_id: id.nullish().describe("For `plan`: one of the account's plans"),
    approval: approvalSchema.optional().describe('Needed for `reinvest` and `plan`'),
  });

async function readChoices({ db }, account) {
  const rows = await db.models.Reinvestment.findAll({
    where: { account_id: account.id },
    order: ['symbol'],
    raw: true,
  });
  const holdings = rows
    .filter(row => row.symbol)
    .map(row => ({
      ...choiceFor(rows, row.symbol),
      symbol: row.symbol,
      follows_default: !row.mode,
      carry: totalCarry(row),
      currency: currencyOfMarket(marketOf(row.symbol)),
    }));
  return { default: choiceFor(rows, null), holdings };
}

function checkPaysIncome(ctx, symbol) {
  const instrument = found(ctx.instruments.get(symbol), symbol);
  if (!['share', 'etf'].includes(instrument.class))
    throw new Refusal('invalid_request', 'Only shares and ETFs pay income');
  if (instrument.state === 'delisted') throw new Refusal('not_tradable', `${symbol} is no longer listed`);
}

async function choose(ctx, account, { params: { symbol = null }, body: { approval, ...request }, user, session }) {
  const { mode } = request;
  if (symbol) checkPaysIncome(ctx, symbol);
  if (mode === 'plan' && !request.plan_id) throw new Refusal('invalid_request', 'Choose a plan', { field: 'plan_id' });
  if (spendsIncome(request)) {
    checkCanInvest(account);
    await ctx.approvals.verify({ user, session, approval, subject: reinvestmentApproval(account.id, symbol, request) });
  }
  const choice = {
    mode: mode === 'default' ? null : mode,
    plan_id: mode === 'plan' ? request.plan_id : null,
    approved_by: user.id,
  };
  await ctx.books.run({
    account,
    load: savingRows(account.id),
    decide(book) {
      ctx.access.check(user, book.account, 'trade');
      saveChoice(ctx, book, symbol, choice);
    },
  });
  return readChoices(ctx, account);
}

export function addReinvestmentRoutes(ctx) {
  const route = (options, handle) =>
    ctx.access.accountRoute({ path: '/reinvestment', response: choicesSchema, ...options }, handle);
  const change = options =>
    route({ method: 'put', action: 'trade', ...options }, (account, request) => choose(ctx, account, request));

  route({ summary: "What an account's dividends and distributions do" }, account => readChoices(ctx, account));
  change({
    summary: 'Choose what income does where its holding has no choice of its own',
    body: choiceRequest(choiceFields.mode),
  });
  change({
    path: '/reinvestment/:symbol',
    summary: "Take a holding's income as cash, reinvest it, or add it to a plan's next run",
    body: choiceRequest(z.enum([...INCOME_MODES, 'default']).describe("`default` follows the account's choice")),
  });
}
