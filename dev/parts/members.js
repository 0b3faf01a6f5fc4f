import { accepted } from '../apiClient.js';
import { PEOPLE } from '../onboarding/forms.js';
import { recordIdentity } from '../onboarding/records.js';

const LOGINS = {
  trustee: {
    label: 'Second trustee',
    name: PEOPLE.daniel.legal_name,
    email: 'daniel@example.com',
    password: 'second-signature-41',
    role: 'admin',
  },
  accountant: { label: 'Accountant', email: 'accountant@example.com', password: 'balanced-ledger-58', role: 'view' },
};

export function setup({ hasStory, logins }) {
  if (hasStory) Object.assign(logins, structuredClone(LOGINS));
}

/** The main login shares its super fund with the other trustee, and with an accountant who has had no identity check. */
export function story({ ctx, client, past }, { main }) {
  async function share() {
    const fund = (await ctx.access.ofUser(main.user_id)).find(({ type }) => type === 'smsf');
    for (const { name, email, password, role } of Object.values(LOGINS)) {
      const user = await ctx.auth.createUser({ email, password, ...(name && { status: 'verified' }) });
      if (name) await recordIdentity(ctx, user, name);
      for (const kind of name ? ['general', 'crypto'] : []) await ctx.disclosures.accept(user.id, kind);
      const { id } = accepted(
        await main.post(`/accounts/${fund.id}/members`, { email, role, approval: main.approval }),
      );
      accepted(await client((await ctx.auth.startSession(user)).access_token).post(`/invitations/${id}/accept`));
    }
  }
  return [{ at: past.daysAgo(30), run: share }];
}
