import { createBooks } from './books.js';
import { models } from './models.js';

export {
  acquire,
  acquisitionRows,
  dispose,
  heldBefore,
  historyRows,
  holdingRows,
  joinSplits,
  positionRows,
  rename,
  renameRows,
  restate,
  rollOver,
  split,
} from './holdings.js';
export { accountOf, cancelRequest, idInUse, REQUEST_KINDS, requested } from './requests.js';

export const booksArea = {
  name: 'books',
  needs: ['booksOptions', 'db', 'bus', 'http'],
  models,
  setup: ctx => createBooks(ctx, ctx.booksOptions),
};
