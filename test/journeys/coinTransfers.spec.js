import { WALLET } from '../support/belongings.js';
import { sharedFund } from '../support/members.js';
import { accepted } from '../support/sandbox.js';
import { approveWithPassword, expect, test } from './support/fixtures.js';
import { enlargeText } from './support/largeText.js';
import { faultsOn } from './support/pageFaults.js';
import { figure, shownText } from './support/ticket.js';

const DEPOSIT_ADDRESS = '1A1zP1eP5QGefi2DMPTfTL5SLmv7DivfNa';

test('a fund declares its wallet, is told where to send, and sees coins of unknown cost', async ({
  page,
  brolga,
  signIn,
}) => {
  const press = name => page.getByRole('button', { name }).click();
  const enter = (label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text);
  const operate = (name, input) => brolga.ctx.operations.run(name, input, { actor: 'test' });
  const investor = await brolga.investor({ account_type: 'smsf', crypto: true });
  await brolga.pin('BTC-USD', '100000');

  await signIn('/crypto', investor);
  await press('Transfer');
  await press(/^Receive/);
  await press('Choose a coin');
  await page.getByRole('dialog').locator('input').fill('BTC');
  await page.keyboard.press('Enter');
  await enter('Amount you will send', '0.5');
  await press('Add an address');
  await enter('Address', `${WALLET.address}x`);
  await enter('Name', WALLET.label);
  await page.getByRole('checkbox', { name: /the fund's own/ }).click();
  await press('Approve this address');
  await expect(shownText(page, /not an address on Bitcoin/)).toBeVisible();
  await enter('Address', WALLET.address);
  await press('Approve this address');
  await approveWithPassword(page, investor);
  await page.getByRole('radio', { name: WALLET.label }).click();
  await press('Ask for an address');
  await approveWithPassword(page, investor);
  await expect(shownText(page, /Do not send anything yet/)).toBeVisible();

  const [{ id }] = accepted(await investor.get(`/accounts/${investor.account_id}/moves`)).items;
  await operate('lodge-move', { id, address: DEPOSIT_ADDRESS });
  await expect(figure(page, 'Bitcoin deposit address')).toContainText(DEPOSIT_ADDRESS);
  await operate('complete-holding-transfer', { id, qty: '0.4999', tx: 'ab'.repeat(32) });
  await expect(figure(page, 'Asked for')).toContainText('0.5 BTC');

  await page.goto('/crypto');
  await expect(figure(page, 'Crypto value')).toContainText('49,990.00');
  await expect(figure(page, 'Cost')).toContainText('Unknown');
});

test('a second admin reads the whole address in large text, and lets coins go', async ({ page, brolga, signIn }) => {
  const { owner, trustee, path } = await sharedFund(brolga, { crypto: true });
  const make = async (things, body) =>
    accepted(await owner.post(`${path}/${things}`, { ...body, approval: owner.approval })).id;
  await brolga.pin('BTC-USD', '100000');
  await owner.order({ symbol: 'BTC-USD', notional: '400' });
  const walletId = await make('wallets', WALLET);
  await brolga.ctx.db.models.Wallet.update({ usable_at: brolga.ctx.clock.now() }, { where: { id: walletId } });
  const holdings = [{ symbol: 'BTC-USD', qty: '0.002' }];
  const move = `/moves/${await make('moves', { direction: 'out', wallet_id: walletId, holdings })}`;

  await page.setViewportSize({ width: 360, height: 740 });
  await enlargeText(page);
  await signIn(move, trustee);
  await expect(shownText(page, '0.002 BTC')).toBeVisible();
  expect(await faultsOn(page, [move, '/approvals'], { onlyText: true })).toEqual([]);
  await expect(page.getByRole('heading', { name: WALLET.address })).toBeVisible();
  await page.getByRole('button', { name: 'Approve' }).click();
  await approveWithPassword(page, trustee);
  await expect(shownText(page, /Approved by/)).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
