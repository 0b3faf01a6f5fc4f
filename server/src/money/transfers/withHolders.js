import { z } from '#platform/http';

export const holder = {
  account_holder: z.string().nullable(),
  account_type: z.string().nullable(),
  account_state: z.string().nullable(),
};

/** Each row with the name that its money must be in. */
export async function withHolders(ctx, { items, ...page }) {
  const accounts = await ctx.db.models.Account.findAll({
    where: { id: items.map(item => item.account_id).filter(Boolean) },
    raw: true,
  });
  const names = await ctx.onboarding.holderNames(accounts);
  const describe = item => {
    const { type = null, state = null } = accounts.find(account => account.id === item.account_id) ?? {};
    return { ...item, account_holder: names.get(item.account_id) ?? null, account_type: type, account_state: state };
  };
  return { ...page, items: items.map(describe) };
}
