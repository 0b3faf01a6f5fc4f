import { randomInt } from 'node:crypto';
import { found } from '#core/refusal';
import { makeReference, referencesIn } from '#core/transfers/reference';
import { checkCanDeposit } from '#core/transfers/requests';

/** A map from each of these deposit references that is known to its account. */
export async function accountsByReference({ DepositReference }, reference) {
  const rows = await DepositReference.findAll({ where: { reference }, include: 'account', raw: true, nest: true });
  return new Map(rows.map(row => [row.reference, row.account]));
}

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
  const [reference = ''] = referencesIn(name);
  const account = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(name)
    ? await db.models.Account.findByPk(name, { raw: true })
    : (await accountsByReference(db.models, [reference])).get(reference);
  checkCanDeposit(found(account, 'Account'));
  return account;
}
