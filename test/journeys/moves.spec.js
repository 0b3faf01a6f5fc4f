import { accepted } from '../support/sandbox.js';
import { approveWithPassword, expect, test } from './support/fixtures.js';
import { figure, shownText } from './support/ticket.js';

test('a holding moves in with no cost, which is asked for and then given', async ({ page, brolga, signIn }) => {
  const press = name => page.getByRole('button', { name }).click();
  const enter = (label, text) => page.getByLabel(label, { exact: true }).fill(text);
  const investor = await brolga.investor();
  await brolga.pin('VAS.AX', '100');

  await signIn('/move-in', investor);
  await enter('Broker or share registry', 'Old Broker');
  await enter('Holder or account number', 'X0001234567');
  await press('Continue');
  await press('Add a share or ETF');
  await page.getByRole('dialog').locator('input').fill('VAS');
  await page.keyboard.press('Enter');
  await enter('Units to move', '120');
  await press('Save');
  await page.getByRole('button', { name: 'Continue' }).press('Enter');
  await expect(page.getByRole('heading', { name: 'Check and approve' })).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('checkbox')).toBeFocused();
  await page.keyboard.press('Space');
  await press('Approve transfer');
  await approveWithPassword(page, investor);
  await expect(figure(page, 'VAS.AX')).toContainText('Pending');

  const [{ id }] = accepted(await investor.get(`/accounts/${investor.account_id}/holding-transfers`)).items;
  await brolga.ctx.operations.run('complete-holding-transfer', { id }, { actor: 'test' });
  await expect(figure(page, 'VAS.AX')).toContainText('Worth AUD 12,000.00');

  await page.goto('/holdings/VAS.AX');
  await expect(figure(page, 'Average cost')).toContainText('Unknown');
  await press('Add costs for VAS.AX');
  await press('Add a purchase');
  await enter('Bought on', '2020-03-02');
  await enter('Total cost (AUD)', '$8,400');
  await press('Save costs');
  await approveWithPassword(page, investor);
  await expect(figure(page, 'Unrealised (AUD)')).toContainText('+3,600.00');
  await expect(shownText(page, 'The cost of VAS.AX is unknown')).toBeHidden();
});
