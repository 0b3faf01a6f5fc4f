import { pathTo } from '#core/paths';

export function tellHolder(ctx, book, notice) {
  ctx.notifications.write(book, { link: pathTo.portfolio({ tab: 'positions' }), ...notice });
  ctx.accounts.announce(book);
}
