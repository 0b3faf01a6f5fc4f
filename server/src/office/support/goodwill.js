import { randomUUID } from 'node:crypto';
import { formatMoney } from '#core/format';
import { CASH_PLACES, dec } from '#core/money';
import { pathTo } from '#core/paths';
import { found, Refusal } from '#core/refusal';
import {
  cash,
  currency,
  id,
  listOf,
  pageQuery,
  positiveDecimal,
  readSeqPage,
  retryId,
  timestamp,
  z,
} from '#platform/http';

const LARGEST_CREDIT = 10_000;
const STATUSES = ['pending', 'paid', 'declined'];

const creditSchema = z
  .object({
    id,
    account_id: id,
    currency,
    amount: cash,
    reason: z.string().nullable().describe('Null once the customer has been erased'),
    status: z.enum(STATUSES),
    proposed_by: z.string(),
    proposed_at: timestamp,
    decided_by: z.string().nullable(),
    decided_at: timestamp.nullable(),
  })
  .openapi('GoodwillCredit');

function checkCreditable({ type, state }) {
  if (type === 'paper' || !['active', 'restricted'].includes(state))
    throw new Refusal('wrong_state', 'Only an open account with real money can be credited');
}

async function propose({ db, clock, operations }, account, { id: creditId = randomUUID(), ...terms }, actor) {
  const { GoodwillCredit } = db.models;
  checkCreditable(account);
  if (dec(terms.amount).gt(LARGEST_CREDIT)) {
    const most = formatMoney(LARGEST_CREDIT, terms.currency);
    throw new Refusal('invalid_request', `amount: must be at most ${most}`, { field: 'amount' });
  }
  return db.transaction(async () => {
    const row = {
      ...terms,
      id: creditId,
      account_id: account.id,
      status: 'pending',
      proposed_by: actor,
      proposed_at: clock.now(),
    };
    const [isNew] = await db.insertRows('goodwill_credits', [row], 'ON CONFLICT DO NOTHING RETURNING id');
    const credit = await GoodwillCredit.findByPk(creditId, { raw: true });
    if (credit.account_id !== account.id || credit.currency !== terms.currency || !dec(credit.amount).eq(terms.amount))
      throw new Refusal('id_in_use', 'That id belongs to another credit', { status: 409 });
    if (isNew) await operations.record(logEntry(actor, 'propose-goodwill', credit));
    return credit;
  });
}

const logEntry = (actor, action, credit) => ({
  actor,
  action,
  subject: credit.account_id,
  detail: { amount: formatMoney(credit.amount, credit.currency), reason: credit.reason ?? undefined },
});

function pay(ctx, book, { id: creditId, currency: paidIn, amount }) {
  checkCreditable(book.account);
  const entry = { contra: 'write_offs', kind: 'goodwill', description: 'Goodwill credit', refId: creditId };
  book.post({ currency: paidIn, amount, ...entry });
  ctx.hooks.onCashArrived(book);
  ctx.accounts.announce(book);
  ctx.notifications.write(book, {
    kind: 'goodwill_credited',
    title: 'Goodwill credit',
    body: `We have added ${formatMoney(amount, paidIn)} to your cash.`,
    link: pathTo.cash(),
  });
}

async function decide(ctx, creditId, status, actor) {
  const { account } = found(
    await ctx.db.models.GoodwillCredit.findByPk(creditId, { include: 'account', raw: true, nest: true }),
    'Credit',
  );
  const command = {
    account,
    load: [{ from: 'goodwill_credits', by: { id: creditId } }],
    decide(book) {
      const credit = book.get('goodwill_credits', { id: creditId });
      if (credit.status !== 'pending') throw new Refusal('wrong_state', `This credit was already ${credit.status}`);
      if (status === 'paid') {
        if (credit.proposed_by === actor)
          throw new Refusal('not_permitted', 'You proposed this credit, so another reviewer must approve it', {
            status: 403,
          });
        pay(ctx, book, credit);
      }
      return book.update('goodwill_credits', credit, { status, decided_by: actor, decided_at: book.now });
    },
  };
  const action = status === 'paid' ? 'approve-goodwill' : 'decline-goodwill';
  const [decided] = await ctx.books.runTogether([command], ([credit]) =>
    ctx.operations.record(logEntry(actor, action, credit)),
  );
  return decided;
}

/** These are not operations: whoever runs the command has no reviewer's login, and could be both reviewers. */
export function addGoodwillRoutes(ctx) {
  const { http, db } = ctx;

  http.route(
    {
      method: 'post',
      path: '/console/accounts/:id/goodwill-credits',
      summary: 'Propose a goodwill credit, for a second reviewer to approve',
      body: z.object({
        id: retryId,
        currency,
        amount: positiveDecimal(CASH_PLACES).describe(`At most ${LARGEST_CREDIT}`),
        reason: z.string().trim().min(1).max(500).describe('Why. The customer is not shown it.'),
      }),
      response: creditSchema,
      status: 201,
    },
    async ({ params, body, actor }) =>
      propose(ctx, found(await db.models.Account.findByPk(params.id, { raw: true }), 'Account'), body, actor),
  );

  for (const [verb, status, summary] of [
    ['approve', 'paid', 'Pay a credit that another reviewer proposed'],
    ['decline', 'declined', 'Decline a credit, or withdraw your own'],
  ]) {
    http.route(
      { method: 'post', path: `/console/goodwill-credits/:id/${verb}`, summary, response: creditSchema },
      ({ params, actor }) => decide(ctx, params.id, status, actor),
    );
  }

  http.route(
    {
      path: '/console/goodwill-credits',
      summary: 'Goodwill credits: pending ones, oldest first, or others, newest first',
      query: pageQuery.extend({ status: z.enum(STATUSES).default('pending') }),
      response: listOf(z.object({ ...creditSchema.shape, holder: z.string().nullish() })),
    },
    async ({ query: { status, ...paging } }) => {
      const page = await readSeqPage(db.models.GoodwillCredit, { status }, paging, {
        oldestFirst: status === 'pending',
      });
      const where = { id: page.items.map(credit => credit.account_id) };
      const names = await ctx.onboarding.holderNames(await db.models.Account.findAll({ where, raw: true }));
      return { ...page, items: page.items.map(credit => ({ ...credit, holder: names.get(credit.account_id) })) };
    },
  );
}
