import { pathTo } from '#core/paths';

export function tellHolder(ctx, book, notice) {
  ctx.notifications.write(book, { ...notice, link: pathTo.portfolio({ tab: 'positions' }) });
  ctx.accounts.announce(book);
}
