import { payer } from '../support/debits.js';
import { join, otherOfficer } from '../support/members.js';
import { accepted } from '../support/sandbox.js';
import { expect, test } from './support/fixtures.js';
import { openScreen } from './support/screens.js';
import { figure } from './support/ticket.js';

test("a trustee sees who approved a plan and its debit, and their own change of the fund's details", async ({
  page,
  brolga,
  signIn,
}) => {
  const owner = await payer(brolga, {}, { account_type: 'smsf' });
  accepted(await owner.approve());
  const trustee = await join(owner, await otherOfficer(brolga), 'admin');
  const account = `/accounts/${owner.account_id}`;
  const { application_id: record } = accepted(await trustee.get(`${account}/details`));
  const { id, details, version } = accepted(await trustee.post(`/applications/${record}/changes`));
  accepted(await trustee.put(`/applications/${id}`, { version, details: { ...details, entity_name: 'Renamed Fund' } }));

  await signIn(`/plans/${owner.plan.id}`, trustee);
  await expect(figure(page, 'Approved by')).toContainText('Sam Sample');
  await openScreen(page, owner.path);
  await expect(figure(page, 'Approved by')).toContainText('Sam Sample');
  await openScreen(page, account);
  await expect(figure(page, 'Renamed Fund')).toContainText('Change of details');
});
