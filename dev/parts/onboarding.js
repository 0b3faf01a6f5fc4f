import { CHECKLISTS } from '#core/onboarding/review';
import { decideCase } from '../../server/src/money/onboarding/decideCase.js';
import { createApplicant } from '../onboarding/applicant.js';
import { PEOPLE } from '../onboarding/forms.js';
import { recordAccount, recordIdentity } from '../onboarding/records.js';

export async function onInvestor({ ctx }, { user, account, request }) {
  await recordIdentity(ctx, user, request.name);
  await recordAccount(ctx, user, account);
}

/** Leaves two identities, a fund and a company waiting in the console. */
export function story(sandbox, logins) {
  const applies = (days, name, kind, { isVerified } = {}) => ({
    at: sandbox.past.daysAgo(days),
    async run() {
      const applicant = await createApplicant(sandbox, PEOPLE[name], `${name}@example.com`);
      const identity = await applicant.apply('identity');
      await applicant.apply(kind);
      const approval = { outcome: 'approved', revision: 1, checked: CHECKLISTS.identity, actor: logins.reviewer.email };
      if (isVerified) await decideCase(sandbox.ctx, identity, approval);
    },
  });
  return [
    applies(2, 'priya', 'company', { isVerified: true }),
    applies(1, 'mai', 'smsf'),
    applies(0, 'siobhan', 'individual'),
  ];
}
