import { pathTo } from '#core/paths';

export function tellHolder(ctx, book, notice) {
  ctx.notifications.write(book, { ...notice, link: pathTo.portfolio() });
  ctx.accounts.announce(book);
}
