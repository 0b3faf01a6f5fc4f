import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { decimalFromZero } from './controls/schemas.js';

// The Australian Business Register's own example number.
const EXAMPLE_ABN = '51824753556';
const ENTITY_NAMES = { smsf: 'Sample Super Fund', trust: 'Sample Family Trust', company: 'Sample Holdings Pty Ltd' };

export const investorRequest = z.object({
  account_type: z.enum(['individual', 'smsf', 'trust', 'company']).default('individual'),
  state: z.enum(['pending_review', 'active', 'restricted', 'closed']).default('active'),
  entity_name: z.string().trim().min(1).max(200).optional(),
  cash: z.strictObject({ AUD: decimalFromZero(2).optional(), USD: decimalFromZero(2).optional() }).default({}),
  options: z.boolean().default(false),
  crypto: z.boolean().default(false),
});

/** Pays `cash`, such as `{ AUD: '1000' }`, into an account as if from its holder's bank. */
export const deposit = (ctx, account, cash) =>
  ctx.books.run({
    account,
    decide(book) {
      for (const [currency, amount] of Object.entries(cash)) {
        book.post({ currency, amount, contra: 'bank', kind: 'deposit', description: 'Deposit' });
      }
      book.emit('account_update', { account_id: account.id });
    },
  });

/** A deposit that the sandbox's bank has on record too. */
export async function payIn({ ctx, bank }, account, cash) {
  await deposit(ctx, account, cash);
  for (const [currency, amount] of Object.entries(cash))
    bank.post({ currency, amount, narrative: 'Deposit', isCredited: true });
}

/** Makes a verified user with one account, and lets each part finish them. */
export async function createInvestor(sandbox, given) {
  const { ctx } = sandbox;
  const {
    email = `investor-${randomBytes(5).toString('hex')}@example.com`,
    password = randomBytes(15).toString('base64url'),
    name = 'Sam Sample',
  } = given;
  const request = { ...investorRequest.parse(given), name };
  const user = await ctx.auth.createUser({ email, password, status: 'verified' });
  const account = await ctx.accounts.open({
    user_id: user.id,
    type: request.account_type,
    state: request.state,
    options_enabled: request.options,
    crypto_enabled: request.crypto,
    ...(request.account_type !== 'individual' && {
      entity_name: request.entity_name ?? ENTITY_NAMES[request.account_type],
      entity_reg_no: EXAMPLE_ABN,
    }),
  });
  await payIn(sandbox, account, request.cash);
  for (const part of sandbox.parts) await part.onInvestor?.(sandbox, { user, account, request });
  const { access_token, refresh_token } = await ctx.auth.startSession(user);
  return { user, account, email, password, access_token, refresh_token, user_id: user.id, account_id: account.id };
}
