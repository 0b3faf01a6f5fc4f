export function tellHolder(ctx, book, notice) {
  ctx.notifications.write(book, { ...notice, link: '/portfolio' });
  ctx.accounts.announce(book);
}
