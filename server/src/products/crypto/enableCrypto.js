import { checkAccountActive } from '#core/accounts';
import { sydneyDate } from '#core/calendar/dates';
import { DECLARATIONS } from '#core/crypto/declarations';
import { Refusal } from '#core/refusal';

/** Records the holder's declaration and turns crypto on. Declaring again on a later day renews it. */
export async function enableCrypto(ctx, account, declared, userId = account.user_id) {
  if (account.type === 'paper') throw new Refusal('paper_account', 'A paper account needs no declaration');
  checkAccountActive(account);
  const warningVersion = await ctx.disclosures.require(userId, 'crypto');
  const statements = DECLARATIONS[account.type];
  const missing = Object.keys(statements).find(name => !declared.includes(name));
  if (missing) throw new Refusal('declaration_required', `Please declare this first: ${statements[missing]}`);
  const declarant = await ctx.onboarding.legalName(userId);

  return ctx.books.run({
    account,
    load: [{ from: 'crypto_declarations', by: { account_id: account.id } }],
    decide(book) {
      checkAccountActive(book.account);
      const today = { account_id: account.id, date: sydneyDate(book.now) };
      if (!book.get('crypto_declarations', today)) {
        book.insert('crypto_declarations', {
          ...today,
          declared_at: book.now,
          declarant,
          statements: Object.values(statements),
          warning_version: warningVersion,
        });
      }
      return ctx.accounts.change(book, { crypto_enabled: true });
    },
  });
}
