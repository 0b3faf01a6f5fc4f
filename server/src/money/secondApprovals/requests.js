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

  function end(book, request, status, { userId = null, reason = REASONS[status], prepared } = {}) {
    const ended = close(book, request, { status, decided_by: userId });
    tell(book, {
      to: adminsBesides(book, userId),
      kind: `approval_${status}`,
      title: status === 'approved' ? 'A request was approved' : 'A request will not go ahead',
      body: `${request.summary}. ${reason ?? 'A second admin approved it.'}`,
    });
    const { approve, refuse } = { ...kinds.get(request.kind), ...prepared };
    if (status === 'approved') approve(book, ended);
    else refuse(book, ended, reason);
    return ended;
  }

  /** Runs `act(book, request)` on the request as it stands. */
  async function change(seen, act, { load = [], alongside } = {}) {
    const decide = book => act(book, book.get('second_approvals', seen));
    const command = { account: seen.account, load: [...rowsFor(seen), ...load], decide };
    return (await ctx.books.runTogether([command], alongside))[0];
  }

  async function answer(seen, user, isApproved) {
    const prepared = isApproved && seen.status === 'pending' ? await kinds.get(seen.kind).prepareApproval?.(seen) : {};
    function act(book, request) {
      ctx.access.check(user, book.account, 'move');
      const isOwn = request.asked_by === user.id;
      if (isOwn && isApproved) throw new Refusal('not_permitted', 'Another admin must approve what you asked for');
      const refusal = isOwn ? 'cancelled' : 'declined';
      const status = isApproved ? 'approved' : refusal;
      if (request.status === 'pending' && request.expires_at > book.now)
        return end(book, request, status, { userId: user.id, prepared });
      if (request.status === status) return request;
      const outcome = ['pending', 'expired'].includes(request.status) ? 'expired' : `been ${request.status}`;
      throw new Refusal('already_decided', `This request has already ${outcome}`);
    }
    return change(seen, act, prepared);
  }

  return {
    /**
     * `load(request)` gives the rows that `approve(book, request)` and `refuse(book, request, reason)` need. A kind that
     * must read something first has `prepareApproval(request)`, which gives `{ load, approve, alongside }`.
     */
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

    answer,

    expire: seen =>
      change(seen, (book, request) => (request.status === 'pending' ? end(book, request, 'expired') : request)),

    /** What a command must `load` so that `lapseIn(book, admins)` can end whatever has lost its asker or its last approver. */
    async prepareLapse(account) {
      const pending = { account_id: account.id, status: 'pending' };
      const seen = await ctx.db.models.SecondApproval.findAll({ where: pending, raw: true });
      return {
        load: [{ from: 'second_approvals', by: pending }, ...seen.flatMap(rowsFor)],
        lapseIn(book, admins, reason = "The account's admins changed before it was approved.") {
          for (const request of book.find('second_approvals', pending)) {
            const people = [request.asked_by, request.member_id].filter(Boolean);
            if (admins.length > 1 && people.every(id => admins.includes(id))) continue;
            if (!seen.some(({ id }) => id === request.id))
              throw new Refusal('changed', 'A request has just been made in this account. Please try again.');
            end(book, request, 'cancelled', { reason });
          }
        },
      };
    },
  };
}
