import { createHash } from 'node:crypto';
import { approvalSubject } from '#core/approvalSubject';
import { Refusal } from '#core/refusal';

const KEY_PREFIXES = {
  transfers: 'transfer',
  plans: 'plans',
  plan_edits: 'plan edit',
  baskets: 'baskets',
  runs: 'run',
  rebalances: 'rebalance',
  moves: 'move',
  stops: 'stop',
  stop_edits: 'stop edit',
};
export const REQUEST_KINDS = Object.keys(KEY_PREFIXES);

/** Spread into a command that a caller named with its own `id`. `terms` is all that the caller asked for. */
export const requested = (kind, id, terms) => ({ key: `${KEY_PREFIXES[kind]} ${id}`, terms });

/** A hash, since terms can hold names that must be erasable. */
export const digestOf = ({ account, terms }) =>
  terms ? createHash('sha256').update(approvalSubject(account.id, terms)).digest('hex') : null;

export const idInUse = () =>
  new Refusal('id_in_use', 'That id has already been used, so nothing more was done', { status: 409 });

/** Uses up an id, so that a request which is still on its way is refused. One that has been booked stands. */
export const cancelRequest = (books, account, kind, id) =>
  books.run({ account, ...requested(kind, id, { is_cancelled: true }), decide() {} }).catch(error => {
    if (error.code !== 'id_in_use') throw error;
  });

/** A command's `account`, from any row that names one. */
export const accountOf = row => ({ id: row.account_id, user_id: row.user_id });
