export async function onInvestor({ ctx }, { user, request }) {
  for (const kind of ['general', ...['options', 'crypto'].filter(wanted => request[wanted])]) {
    await ctx.disclosures.accept(user.id, kind);
  }
}
