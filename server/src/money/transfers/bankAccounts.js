import { accountName } from '#core/accounts';
import { membersWho } from '#core/members';
import { pathTo } from '#core/paths';
import { found, Refusal } from '#core/refusal';
import { BANK_ACCOUNT_REJECTIONS, bankAccountApproval, checkCanTransfer } from '#core/transfers/requests';
import { accountOf } from '#money/books';
import { secondApprovalRows } from '#money/secondApprovals';
import { endTransfer } from './bookedTransfer.js';

const MOST_PER_ACCOUNT = 20;

export const endingOf = bankAccount => `the account ending in ${bankAccount.number.slice(-4)}`;

/** Tells each admin by e-mail, and an entity's other trustees or directors too. `user` is who did it, unless staff did. */
export async function mailHolders(ctx, user, account, { subject, text }) {
  const by = user && account.entity_name ? `\nBy: ${await ctx.onboarding.legalName(user.id)}` : '';
  const mail = {
    subject,
    text: `${text}\n\nAccount: ${accountName(account)}${by}\n\nIf you did not expect this, contact us at once.`,
  };
  const admins = await ctx.db.models.User.findAll({ where: { id: membersWho(account, 'move') }, raw: true });
  const onRecord = (await ctx.onboarding.otherOfficers(account)).map(officer => officer.email);
  await ctx.mail.sendAll(
    admins.filter(({ email }) => !onRecord.includes(email)).map(({ email }) => ({ ...mail, to: email })),
  );
  await ctx.onboarding.mailOtherOfficers(account, mail);
}

const pendingTransfers = accountId => ({
  from: 'transfers',
  by: { account_id: accountId },
  where: "status = 'pending'",
});

const pendingWith = (book, bankAccount) =>
  book.find('transfers', { account_id: book.accountId, bank_account_id: bankAccount.id, status: 'pending' });

/** One that may have reached the bank is left for a reviewer. */
function returnWithdrawals(ctx, book, bankAccount) {
  for (const transfer of pendingWith(book, bankAccount)) {
    if (transfer.kind !== 'withdraw' || transfer.batch_id || ctx.restoreHold.doubtAbout(transfer)) continue;
    book.release(transfer.currency, transfer.amount);
    endTransfer(ctx, book, transfer, 'failed', 'We could not verify its bank account.');
  }
}

function checkUnused(book, bankAccount) {
  if (pendingWith(book, bankAccount).length > 0) {
    throw new Refusal('in_use', 'A withdrawal to this bank account is still pending');
  }
}

/**
 * Adding the same details again gives the bank account that is already there. Under another name a new one takes its
 * place, so that no verification of the old name, past or under way, can count for it.
 */
export async function addBankAccount(ctx, account, { approval, ...details }, { user, session }) {
  checkCanTransfer(account);
  await ctx.approvals.verify({ user, session, approval, subject: bankAccountApproval(account.id, details) });
  const command = {
    account,
    load: [{ from: 'bank_accounts', by: { account_id: account.id } }, pendingTransfers(account.id)],
    decide(book) {
      const listed = book.find('bank_accounts', { account_id: account.id }).filter(row => row.status !== 'removed');
      const usable = listed.filter(row => row.status !== 'rejected');
      const isSame = row => row.bank_code === details.bank_code && row.number === details.number;
      const unchanged = usable.find(row => isSame(row) && row.holder_name === details.holder_name);
      if (unchanged) return { row: unchanged };
      if (usable.filter(row => !isSame(row)).length >= MOST_PER_ACCOUNT) {
        throw new Refusal('too_many', `An account can have ${MOST_PER_ACCOUNT} bank accounts. Remove one first.`);
      }
      for (const replaced of listed.filter(isSame)) {
        checkUnused(book, replaced);
        if (replaced.awaits_approval)
          throw new Refusal('in_use', 'This bank account is waiting for approval under another name. Remove it first.');
        book.update('bank_accounts', replaced, { status: 'removed' });
      }
      ctx.accounts.announce(book);
      const owner = { account_id: account.id, user_id: account.user_id };
      const row = book.insert('bank_accounts', { ...details, ...owner, status: 'pending', created_at: book.now });
      const summary = `Allow withdrawals to ${endingOf(row)}, in the name of ${row.holder_name}`;
      const waits = ctx.secondApprovals.ask(book, { id: row.id, kind: 'bank_account', user, summary });
      return { isNew: true, row: book.update('bank_accounts', row, { awaits_approval: waits }) };
    },
  };
  const tell = ([{ isNew }]) =>
    isNew &&
    mailHolders(ctx, user, account, {
      subject: 'A bank account was added',
      text: `Withdrawals can go to ${endingOf(details)} once we have verified it.`,
    });
  return (await ctx.books.runTogether([command], tell))[0].row;
}

const changeBankAccount = (ctx, seen, changesTo) =>
  ctx.books.run({
    account: accountOf(seen),
    load: [
      { from: 'bank_accounts', by: { id: seen.id } },
      pendingTransfers(seen.account_id),
      ...secondApprovalRows(seen.id),
      { from: 'second_approvals', by: { account_id: seen.account_id, status: 'pending' } },
    ],
    decide(book) {
      ctx.accounts.announce(book);
      return book.update('bank_accounts', seen, changesTo(book.get('bank_accounts', seen), book));
    },
  });

export async function removeBankAccount(ctx, seen, user) {
  const removed = await changeBankAccount(ctx, seen, (row, book) => {
    checkUnused(book, row);
    ctx.secondApprovals.drop(book, row.id);
    return { status: 'removed', awaits_approval: false };
  });
  if (seen.status !== 'removed') {
    const mail = { subject: 'A bank account was removed', text: `Withdrawals can no longer go to ${endingOf(seen)}.` };
    await mailHolders(ctx, user, seen.account, mail);
  }
  return removed;
}

/** Verifies a bank account or, given a `reason`, rejects it. */
export async function reviewBankAccount(ctx, id, reason) {
  const seen = found(await ctx.db.models.BankAccount.findByPk(id, { raw: true }), 'Bank account');
  return changeBankAccount(ctx, seen, (row, book) => {
    if (row.status !== 'pending') throw new Refusal('already_decided', `This bank account is already ${row.status}`);
    if (row.awaits_approval)
      throw new Refusal('awaits_approval', "This bank account waits for a second admin's approval");
    const rejection = BANK_ACCOUNT_REJECTIONS[reason] ?? null;
    const status = rejection ? 'rejected' : 'verified';
    ctx.notifications.write(book, {
      kind: `bank_account_${status}`,
      title: rejection ? 'We could not verify your bank account' : 'Your bank account is verified',
      body: rejection ? `We cannot pay ${endingOf(row)}. ${rejection}` : `You can now withdraw to ${endingOf(row)}.`,
      link: pathTo.bankAccounts({ account: row.account_id }),
    });
    if (rejection) returnWithdrawals(ctx, book, row);
    return { status, rejection };
  });
}
