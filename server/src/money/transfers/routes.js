import { Op } from 'sequelize';
import { roleOf } from '#core/members';
import { CURRENCIES } from '#core/money';
import { checkCanDeposit } from '#core/transfers/requests';
import { listOf, pageQuery, readSeqPage } from '#platform/http';
import { addBankAccount, removeBankAccount } from './bankAccounts.js';
import { referenceOf } from './bankDeposits.js';
import { cardLimitIn, receiveCardCallback, startCardDeposit } from './cardDeposits.js';
import { cardReturnPage } from './cardReturnPage.js';
import { convertCash, offerRate } from './convert.js';
import { presentTransfers } from './presentTransfers.js';
import {
  bankAccountSchema,
  cardCallback,
  fundingSchema,
  newBankAccount,
  newCardDeposit,
  newConversion,
  newWithdrawal,
  rateSchema,
  transferSchema,
} from './schemas.js';
import { operatorAccounts } from './settings.js';
import { cancelTransfer, requestWithdrawal } from './withdraw.js';
import { prepareWithdrawable } from './withdrawable.js';

const NOT_REMOVED = { status: { [Op.ne]: 'removed' } };

async function readFunding(ctx, account) {
  checkCanDeposit(account);
  const { load, withdrawableIn } = await prepareWithdrawable(ctx, account);
  const decide = book => ({
    withdrawable: CURRENCIES.map(currency => withdrawableIn(book, currency)),
    card_limit_left: cardLimitIn(book),
  });
  return {
    ...(await ctx.books.run({ account, load, decide })),
    reference: await referenceOf(ctx, account.id),
    pay_to: operatorAccounts(ctx.settings),
    takes_cards: Boolean(ctx.transfers.cards),
  };
}

export function addTransferRoutes(ctx) {
  const { Transfer, BankAccount } = ctx.db.models;
  const { accountRoute, routesUnder } = ctx.access;
  const transferRoute = routesUnder('/transfers', Transfer);
  async function presentAll(account, transfers, { user, session }) {
    const presented = await presentTransfers(ctx, transfers, session);
    // Whoever has the card page's address can pay or decline the deposit.
    return roleOf(account, user.id) === 'admin' ? presented : presented.map(each => ({ ...each, payment_url: null }));
  }
  const present = async (account, transfer, request) => (await presentAll(account, [transfer], request))[0];
  const newTransferRoute = (route, make) =>
    accountRoute(
      { ...route, method: 'post', action: 'move', response: transferSchema, status: 201 },
      async (account, request) => present(account, await make(ctx, account, request.body, request), request),
    );

  accountRoute(
    { path: '/funding', summary: 'How to deposit, and how much can be withdrawn', response: fundingSchema },
    account => readFunding(ctx, account),
  );
  accountRoute(
    { path: '/conversion-rate', summary: 'The rate and fee of a conversion, held for a minute', response: rateSchema },
    account => offerRate(ctx, account),
  );
  accountRoute(
    {
      path: '/transfers',
      summary: 'Deposits, withdrawals and conversions',
      query: pageQuery,
      response: listOf(transferSchema),
    },
    async (account, request) => {
      const page = await readSeqPage(Transfer, { account_id: account.id }, request.query);
      return { ...page, items: await presentAll(account, page.items, request) };
    },
  );

  newTransferRoute({ path: '/card-deposits', summary: 'Start a card deposit', body: newCardDeposit }, startCardDeposit);
  newTransferRoute({ path: '/withdrawals', summary: 'Withdraw settled cash', body: newWithdrawal }, requestWithdrawal);
  newTransferRoute({ path: '/conversions', summary: 'Convert between AUD and USD', body: newConversion }, convertCash);

  transferRoute({ summary: 'One transfer', response: transferSchema }, (transfer, request) =>
    present(transfer.account, transfer, request),
  );
  transferRoute(
    {
      method: 'post',
      path: '/cancel',
      action: 'move',
      summary: 'Cancel a transfer that has not been sent',
      response: transferSchema,
    },
    async (transfer, request) => present(transfer.account, await cancelTransfer(ctx, transfer), request),
  );

  ctx.http.route(
    {
      method: 'post',
      path: '/card-callbacks',
      access: 'public',
      summary: "The card page's signed result",
      body: cardCallback,
    },
    ({ body }) => receiveCardCallback(ctx, body),
  );
  ctx.http.route(
    {
      path: '/card-returns/:id',
      access: 'public',
      summary: 'Leads from the card page back to the phone app',
      produces: 'text/html',
    },
    ({ c, params }) => cardReturnPage(c, params.id),
  );

  accountRoute(
    {
      path: '/bank-accounts',
      summary: 'Where withdrawals can go',
      query: pageQuery,
      response: listOf(bankAccountSchema),
    },
    (account, { query }) => readSeqPage(BankAccount, { account_id: account.id, ...NOT_REMOVED }, query),
  );
  accountRoute(
    {
      method: 'post',
      path: '/bank-accounts',
      action: 'move',
      summary: 'Add a bank account, for operations to verify',
      body: newBankAccount,
      response: bankAccountSchema,
      status: 201,
    },
    (account, request) => addBankAccount(ctx, account, request.body, request),
  );
  routesUnder('/bank-accounts', BankAccount, { what: 'Bank account' })(
    { method: 'delete', action: 'move', summary: 'Remove a bank account', response: bankAccountSchema },
    (bankAccount, { user }) => removeBankAccount(ctx, bankAccount, user),
  );
}
