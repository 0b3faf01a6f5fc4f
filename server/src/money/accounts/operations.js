import { z } from 'zod';
import { accountName } from '#core/accounts';
import { pathTo } from '#core/paths';
import { found, Refusal } from '#core/refusal';

const stateChange = ({ name, summary, from, to, notice }) => ({
  name,
  summary,
  positional: ['account_id'],
  input: z.object({
    account_id: z.guid().describe("The account's id"),
    reason: z.string().trim().min(1).max(500).describe('Why, for the log'),
  }),
  async run(ctx, { account_id: id, reason }) {
    const account = found(await ctx.db.models.Account.findByPk(id, { raw: true }), 'Account');
    await ctx.books.run({
      account,
      decide(book) {
        if (book.account.state !== from)
          throw new Refusal('wrong_state', `This account is ${book.account.state.replace('_', ' ')}, not ${from}`);
        ctx.accounts.change(book, { state: to, state_reason: to === 'active' ? null : reason });
        ctx.notifications.write(book, {
          kind: `account_${to}`,
          title: `${accountName(account)} account is ${to}`,
          body: notice,
          link: pathTo.home(),
        });
      },
    });
    return { subject: id, message: `Account ${id} is now ${to}.` };
  },
});

export const accountOperations = [
  stateChange({
    name: 'restrict',
    summary: 'Stop an account from placing orders and moving money',
    from: 'active',
    to: 'restricted',
    notice:
      'It cannot place orders or move money for now. You can still cancel open orders. Contact us to have it reviewed.',
  }),
  stateChange({
    name: 'unrestrict',
    summary: "Lift an account's restriction",
    from: 'restricted',
    to: 'active',
    notice: 'It can trade and move money again.',
  }),
];
