import { addressSchema } from '#core/moves/wallets';
import { listOf } from '#platform/http';
import { checkAddress } from './addresses.js';
import { newWallet, walletSchema } from './schemas.js';
import { addWallet, removeWallet } from './wallets.js';

export function addWalletRoutes(ctx) {
  const { Wallet } = ctx.db.models;
  const { accountRoute, routesUnder } = ctx.access;
  const present = wallet => ({ ...wallet, is_waiting: wallet.usable_at > ctx.clock.now() });

  ctx.http.route(
    {
      method: 'post',
      path: '/address-checks',
      summary: 'Refuse an address, memo or tag that does not fit its network',
      body: addressSchema,
      response: addressSchema,
    },
    ({ body }) => {
      checkAddress(body);
      return body;
    },
  );
  accountRoute(
    {
      method: 'post',
      path: '/wallets',
      action: 'move',
      status: 201,
      summary: "Declare an outside wallet to be the account holder's own. Coins can be sent to it after 24 hours.",
      body: newWallet,
      response: walletSchema,
    },
    async (account, request) => present(await addWallet(ctx, account, request.body, request)),
  );
  accountRoute(
    { path: '/wallets', summary: "The account holder's outside wallets", response: listOf(walletSchema) },
    async account => {
      const where = { account_id: account.id, removed_at: null };
      return { items: (await Wallet.findAll({ where, order: ['seq'], raw: true })).map(present) };
    },
  );
  routesUnder('/wallets', Wallet)(
    {
      method: 'delete',
      action: 'move',
      summary: 'Remove a wallet, and stop its transfers that have not been lodged',
      response: walletSchema,
    },
    wallet => removeWallet(ctx, wallet).then(() => present(wallet)),
  );
}
