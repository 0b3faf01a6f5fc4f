import { emailSchema } from '#core/auth/schemas';
import { found, Refusal } from '#core/refusal';
import { id, z } from '#platform/http';

const accountId = id.describe("The account's id");
const accountAt = async ({ db }, key) => found(await db.models.Account.findByPk(key, { raw: true }), 'Account');
const userAt = async ({ auth }, email) => found(await auth.findUser(email), 'Customer');

/** What customers did to their own access since the backup. Nobody approves these again, so no reviewer can run them. */
export const accessOperations = [
  {
    name: 'remove-member',
    summary: 'After a restore, remove a member who had been removed since the backup',
    positional: ['account_id', 'email'],
    input: z.object({ account_id: accountId, email: emailSchema.describe("The member's e-mail address") }),
    async run(ctx, input) {
      const user = await userAt(ctx, input.email);
      await ctx.members.remove(await accountAt(ctx, input.account_id), user.id);
      return {
        subject: input.account_id,
        logged: { user_id: user.id },
        message: 'Removed. They and the admins are told.',
      };
    },
  },
  {
    name: 'move-login',
    summary: 'After a restore, give a login the e-mail address that it had moved to since the backup',
    positional: ['email', 'new_email'],
    input: z.object({
      email: emailSchema.describe('Its address in the backup'),
      new_email: emailSchema.describe('The address that it had moved to'),
    }),
    async run(ctx, input) {
      const user = await userAt(ctx, input.email);
      if (await ctx.auth.findUser(input.new_email))
        throw new Refusal('already_registered', 'That address belongs to a login');
      await ctx.db.transaction(async () => {
        await ctx.auth.lockLogin(user.id);
        await ctx.auth.moveTo(user.id, input.new_email);
        await ctx.auth.endSessionsOf(user.id);
      });
      return {
        subject: user.id,
        logged: {},
        message: 'Moved, and signed out everywhere. Nothing can leave for 24 hours.',
      };
    },
  },
  {
    name: 'close-account',
    summary: 'After a restore, close an empty account that had been closed since the backup',
    positional: ['account_id'],
    input: z.object({ account_id: accountId }),
    async run(ctx, input) {
      await ctx.accountDetails.closeAgain(await accountAt(ctx, input.account_id));
      return { subject: input.account_id, message: 'Closed. Its members are told.' };
    },
  },
].map(operation => ({ ...operation, commandOnly: true }));
