import { dec, min, sumOf } from '#core/money';
import { lastCloseOf } from '#core/options/contracts';
import { exerciseChoiceSubject } from '#core/options/cover';
import { found, Refusal } from '#core/refusal';
import { decimal, listOf, slicePage, symbol, timestamp, wholeListQuery, z } from '#platform/http';
import { approvalSchema } from '#identity/approvals';
import { instrumentSchema } from '#market/instruments';
import { positionRows } from '#money/books';
import { expiryOf, expiryRows, noteExpiry } from './expiries.js';
import { expiringHoldings } from './holders.js';

const expiringSchema = instrumentSchema
  .extend({
    qty: decimal,
    covered_qty: decimal.describe('Contracts for whose exercise cash or shares are held'),
    closes_at: timestamp,
    has_closed: z.boolean(),
    exercise: z.boolean().describe('False if the holder has declined exercise'),
  })
  .openapi('ExpiringOption');

async function readExpiring(ctx, account) {
  const now = ctx.clock.now();
  const where = { account_id: account.id, kind: 'exercise' };
  const claims = await ctx.db.models.OptionExercise.scope('open').findAll({ where, raw: true });
  return (await expiringHoldings(ctx, now, account.id)).map(({ contract, qty, isDeclined }) => {
    const closesAt = lastCloseOf(contract, ctx.controls.calendar());
    const covering = claims.filter(claim => claim.symbol === contract.symbol);
    return {
      ...contract,
      qty,
      covered_qty: min(qty, sumOf(covering, 'qty')),
      closes_at: closesAt,
      has_closed: now >= closesAt,
      exercise: !isDeclined,
    };
  });
}

/** It goes through the books so that it lands either before the close is decided, or not at all. */
function chooseExercise(ctx, account, choice) {
  const contract = ctx.instruments.get(choice.symbol);
  return ctx.books.run({
    account,
    load: [...expiryRows(account.id), ...positionRows(account.id, choice.symbol)],
    decide(book) {
      found(contract?.class === 'option' && dec(book.position(choice.symbol).qty).gt(0), 'Option position');
      if (book.now >= lastCloseOf(contract, ctx.controls.calendar()))
        throw new Refusal('wrong_state', 'This contract has stopped trading, so it is too late to change');
      const declinedAt = choice.exercise ? null : (expiryOf(book, choice.symbol)?.declined_at ?? book.now);
      noteExpiry(book, choice.symbol, { declined_at: declinedAt });
      ctx.accounts.announce(book);
      book.announce('wake_job', 'wind_up_options');
    },
  });
}

export function addExpiryRoutes(ctx) {
  const route = ctx.access.accountRoute;
  route(
    {
      path: '/expiring-options',
      summary: 'Held options that expire within a week, or have expired and await the broker',
      query: wholeListQuery,
      response: listOf(expiringSchema),
    },
    async (account, { query }) => slicePage(await readExpiring(ctx, account), query),
  );

  route(
    {
      method: 'put',
      path: '/exercise-choice',
      action: 'trade',
      summary: 'Decline the exercise of a held option, so that it is offered for sale instead, or allow it again',
      body: z.strictObject({ symbol, exercise: z.boolean(), approval: approvalSchema }),
    },
    async (account, { user, session, body }) => {
      const subject = exerciseChoiceSubject({ ...body, account_id: account.id });
      await ctx.approvals.verify({ user, session, approval: body.approval, subject });
      await chooseExercise(ctx, account, body);
    },
  );
}
