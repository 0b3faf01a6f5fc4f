import { DAY_MS } from '#core/calendar/dates';
import { membersWho, SECOND_APPROVAL_DAYS } from '#core/members';
import { pathTo } from '#core/paths';
import { Refusal } from '#core/refusal';

const REASONS = {
  declined: 'Another admin declined it.',
  cancelled: 'The admin who asked for it cancelled it.',
  expired: `No other admin approved it within ${SECOND_APPROVAL_DAYS} days.`,
};

export const secondApprovalRows = id => [{ from: 'second_approvals', by: { id } }];

/** What waits for a second admin. Every step is taken inside the books, so only the first of two answers counts. */
export function createRequests(ctx) {
  const kinds = new Map();
  const rowsFor = request => [...secondApprovalRows(request.id), ...kinds.get(request.kind).load(request)];
  const adminsBesides = (book, userId) => membersWho(book.account, 'move').filter(id => id !== userId);
  const tell = (book, notice) => ctx.notifications.write(book, { ...notice, link: pathTo.approvals() });

  function close(book, request, changes) {
    ctx.accounts.announce(book);
    return book.update('second_approvals', request, { ...changes, ended_at: book.now });
  }

  function end(book, request, status, { userId = null, reason = REASONS[status] } = {}) {
    const ended = close(book, request, { status, decided_by: userId });
    tell(book, {
      to: adminsBesides(book, userId),
      kind: `approval_${status}`,
      title: status === 'approved' ? 'A request was approved' : 'A request will not go ahead',
      body: `${request.summary}. ${reason ?? 'A second admin approved it.'}`,
    });
    const { approve, refuse } = kinds.get(request.kind);
    if (status === 'approved') approve(book, ended);
    else refuse(book, ended, reason);
    return ended;
  }

  /** Runs `act(book, request)` on the request as it stands, and then its kind's `alongside` in the same transaction. */
  async function change(seen, act) {
    const { prepare, alongside } = kinds.get(seen.kind);
    const command = {
      account: seen.account,
      load: [...rowsFor(seen), ...((await prepare?.(seen)) ?? [])],
      decide: book => act(book, book.get('second_approvals', seen)),
    };
    return (await ctx.books.runTogether([command], ([request]) => alongside?.(request)))[0];
  }

  return {
    /** `load(request)` gives the rows that `approve(book, request)` and `refuse(book, request, reason)` need. */
    register: (kind, handlers) => void kinds.set(kind, handlers),

    /** Says whether the thing named `id` must wait, which it does once the account has another admin to ask. */
    ask(book, { user, ...request }) {
      ctx.access.check(user, book.account, 'move');
      const others = adminsBesides(book, user.id);
      if (others.length === 0) return false;
      book.insert('second_approvals', {
        ...request,
        account_id: book.accountId,
        status: 'pending',
        asked_by: user.id,
        created_at: book.now,
        expires_at: new Date(book.now.getTime() + SECOND_APPROVAL_DAYS * DAY_MS),
      });
      tell(book, {
        to: others,
        kind: 'approval_needed',
        title: 'Your approval is needed',
        body: `${request.summary}. Approve or decline it within ${SECOND_APPROVAL_DAYS} days.`,
      });
      ctx.accounts.announce(book);
      return true;
    },

    /** For a thing that has ended in some other way. */
    drop(book, id) {
      const request = book.get('second_approvals', { id });
      if (request?.status === 'pending') close(book, request, { status: 'cancelled' });
    },

    answer: (seen, user, isApproved) =>
      change(seen, (book, request) => {
        ctx.access.check(user, book.account, 'move');
        const isOwn = request.asked_by === user.id;
        if (isOwn && isApproved) throw new Refusal('not_permitted', 'Another admin must approve what you asked for');
        const refusal = isOwn ? 'cancelled' : 'declined';
        const status = isApproved ? 'approved' : refusal;
        if (request.status === 'pending' && request.expires_at > book.now)
          return end(book, request, status, { userId: user.id });
        if (request.status === status) return request;
        const outcome = ['pending', 'expired'].includes(request.status) ? 'expired' : `been ${request.status}`;
        throw new Refusal('already_decided', `This request has already ${outcome}`);
      }),

    expire: seen =>
      change(seen, (book, request) => (request.status === 'pending' ? end(book, request, 'expired') : request)),

    /** What a command must `load` so that `lapseIn(book)` can end whatever has lost its asker or its last approver. */
    async prepareLapse(account) {
      const pending = { account_id: account.id, status: 'pending' };
      const seen = await ctx.db.models.SecondApproval.findAll({ where: pending, raw: true });
      return {
        load: [{ from: 'second_approvals', by: pending }, ...seen.flatMap(rowsFor)],
        lapseIn(book) {
          const admins = membersWho(book.account, 'move');
          for (const request of book.find('second_approvals', pending)) {
            if (admins.includes(request.asked_by) && admins.length > 1) continue;
            if (!seen.some(({ id }) => id === request.id))
              throw new Refusal('changed', 'A request has just been made in this account. Please try again.');
            end(book, request, 'cancelled', { reason: "The account's admins changed before it was approved." });
          }
        },
      };
    },
  };
}
