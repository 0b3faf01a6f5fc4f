import { createBooks } from './books.js';
import { models } from './models.js';

export * from './holdings.js';
export { accountOf, cancelRequest, idInUse, REQUEST_KINDS, requested } from './requests.js';

export const booksArea = {
  name: 'books',
  needs: ['booksOptions', 'db', 'bus'],
  models,
  setup: ctx => createBooks(ctx, ctx.booksOptions),
};
