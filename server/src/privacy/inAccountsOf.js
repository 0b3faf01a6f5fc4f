/** The `where` with which a hook finds its rows in all of a user's accounts. */
export const inAccountsOf = async (ctx, user) => ({
  account_id: (await ctx.accounts.ofUser(user.id)).map(account => account.id),
});
