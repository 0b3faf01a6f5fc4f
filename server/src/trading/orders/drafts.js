import { MINUTE_MS } from '#core/calendar/dates';
import { dec } from '#core/money';
import { found, Refusal } from '#core/refusal';
import { batched } from '#platform/db';
import { applyTo, orderRows } from './bookedOrder.js';
import { placeReviewed, reviewInBook, ticketRows } from './placeOrder.js';
import { warningGuard } from './warningGuard.js';

const DRAFT_LIFE_MS = 2 * MINUTE_MS;

const expiryOf = draft => new Date(new Date(draft.terms.created_at).getTime() + DRAFT_LIFE_MS);

/** A draft in the shape of an order's row. */
export const draftAsOrder = ({ db }, draft) =>
  db.table('orders').complete({
    ...draft.terms,
    id: draft.id,
    draft_expires_at: expiryOf(draft),
    ...(draft.is_withdrawn
      ? { status: 'cancelled', end_reason: 'You withdrew it before it was placed.' }
      : { status: 'draft' }),
  });

/** Other areas' say on an order: they refuse it, or add warnings. */
async function otherWarnings(ctx, user, account, terms) {
  const instrument = ctx.instruments.get(terms.symbol);
  return (await ctx.hooks.reviewOrder({ user, account, instrument, order: terms, estimate: terms.estimate }))
    .flat()
    .filter(Boolean);
}

/** Gives the function that prices an order and keeps it for approval. Nothing is held, and a submit checks it all again. */
export function createDrafter(ctx) {
  const keep = batched(drafts => ctx.db.insertRows('order_drafts', drafts));
  return async function draft(user, account, request) {
    const market = await ctx.orders.marketFor([found(ctx.instruments.get(request.symbol), request.symbol).symbol]);
    const terms = await ctx.books.preview({
      account,
      load: ticketRows(account, request),
      decide: book => reviewInBook(ctx, book, request, market),
    });
    terms.warnings.push(...(await otherWarnings(ctx, user, account, terms)));
    const row = ctx.db.table('order_drafts').complete({ user_id: user.id, terms: { request, ...terms } });
    await keep(row);
    return row;
  };
}

/** Places an approved draft. The order takes the draft's id, so however often it is submitted there is one order. */
export async function submitDraft(ctx, { user, account, draft, acknowledged, method }) {
  const { id, terms: approved } = draft;
  const { request } = approved;
  const market = await ctx.orders.marketFor([request.symbol]);
  const extraWarnings = await otherWarnings(ctx, user, account, approved);
  const checkWarnings = await warningGuard(ctx, user, acknowledged);

  return ctx.books.run({
    account,
    load: [
      { from: 'orders', by: { id } },
      { from: 'order_drafts', by: { id }, where: 'is_withdrawn' },
      ...ticketRows(account, request),
    ],
    decide(book) {
      const placed = book.get('orders', { id });
      if (placed) return placed;
      ctx.access.check(user, book.account, 'trade', 'Order');
      if (book.now > expiryOf(draft) || book.get('order_drafts', { id })?.is_withdrawn) {
        throw new Refusal(
          'draft_expired',
          'This order was priced more than two minutes ago, or withdrawn. Review it again.',
        );
      }
      const terms = reviewInBook(ctx, book, request, market, approved);
      if (request.replaces_id && !dec(terms.original_filled_qty).eq(approved.original_filled_qty)) {
        throw new Refusal(
          'draft_expired',
          'More of the original order has filled since you changed it. Review it again.',
        );
      }
      checkWarnings([...terms.warnings, ...extraWarnings]);
      terms.at_approval.method = method;
      return placeReviewed(ctx, book, { ...terms, id, approved_by: user.id });
    },
  });
}

/** Makes sure that a draft never trades, even if its submit is still on its way. */
export const withdrawDraft = (ctx, account, { id, terms }) =>
  ctx.books.run({
    account,
    load: [{ from: 'order_drafts', by: { id } }, ...orderRows({ ...terms, id })],
    decide(book) {
      book.update('order_drafts', { id }, { is_withdrawn: true });
      if (book.get('orders', { id })) applyTo(ctx, book, id, 'cancel_asked', { cause: 'user' });
    },
  });
