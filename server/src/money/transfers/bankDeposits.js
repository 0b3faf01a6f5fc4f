import { randomInt } from 'node:crypto';
import { found } from '#core/refusal';
import { makeReference, referencesIn } from '#core/transfers/reference';
import { checkCanDeposit } from '#core/transfers/requests';

export const REFERENCED = `
  SELECT reference, accounts.* FROM deposit_references JOIN accounts ON accounts.id = account_id
  WHERE reference = ANY($1::text[])`;

/** The account's own deposit reference, made on first use. */
export async function referenceOf({ db }, accountId) {
  for (;;) {
    const known = await db.models.DepositReference.findByPk(accountId);
    if (known) return known.reference;
    const reference = makeReference(randomInt(1e7, 1e8));
    await db.insertRows('deposit_references', [{ account_id: accountId, reference }], 'ON CONFLICT DO NOTHING');
  }
}

/** The account that a reviewer names by its deposit reference or its id. */
export async function findDepositAccount({ db }, name) {
  const account = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(name)
    ? await db.models.Account.findByPk(name, { raw: true })
    : await db.one(REFERENCED, [referencesIn(name).slice(0, 1)]);
  checkCanDeposit(found(account, 'Account'));
  return account;
}
