import { isEditable } from '#core/onboarding/kinds';
import { found, Refusal } from '#core/refusal';

export function checkEditable(application) {
  if (isEditable(application)) return;
  const why = application.status === 'approved' ? 'has been approved' : 'is being reviewed';
  throw new Refusal('not_editable', `This application ${why}, so it cannot be changed`, { status: 409 });
}

/** `version` is that of the copy which the caller has seen. */
export function checkVersion(application, version = application.version) {
  if (version === application.version) return;
  const message = 'This application was changed on another device. Check its answers again.';
  throw new Refusal('application_changed', message, { status: 409 });
}

/** Gives a checked form's cleaned values, or refuses with its first problem. */
export function withoutProblems({ cleaned, problems }) {
  const [field] = Object.keys(problems);
  if (field) throw new Refusal('invalid_request', problems[field], { field, problems });
  return cleaned;
}

/** Takes the same lock on the owner as the books do, until the transaction ends. */
export async function lockOwner(db, userId) {
  const owner = await db.models.User.findByPk(userId, { lock: 'NO KEY UPDATE', raw: true });
  if (owner.status === 'deletion_requested') {
    throw new Refusal('deletion_requested', 'Applications are on hold while a request to delete this login is open');
  }
  return owner;
}

/**
 * Runs `work(application, owner)` on fresh rows, under the owner's lock. With `accountState`, the application's
 * account takes that state through the books, in the same transaction.
 */
export async function changeApplication(ctx, { id, user_id: userId, account_id: accountId }, { accountState }, work) {
  const { db, books, accounts } = ctx;
  let result;
  async function run() {
    const owner = await lockOwner(db, userId);
    const application = found(await db.models.Application.findByPk(id), 'Application');
    result = await work(application, owner);
  }
  const decide = book => accounts.change(book, { state: accountState });
  if (accountId && accountState)
    await books.runTogether([{ account: { id: accountId, user_id: userId }, decide }], run);
  else await db.transaction(run);
  return result;
}

export const withEvent = (application, event) => [...application.history, { actor: null, note: null, ...event }];
