import fs from 'node:fs/promises';
import { accepted } from '../support/sandbox.js';
import { approveWithPassword, expect, test } from './support/fixtures.js';
import { shownText } from './support/ticket.js';

const FIRST_YEAR = `Date,Code,Type,Units,Price,Brokerage
2021-03-02,VAS,Buy,100,80,10
2021-05-03,VAS,Dividend,100,1,0
2021-06-01,VAS,Buy,50,90,10`;
const SECOND_YEAR = 'When,What,Did,Many,Each\n2021-06-01,VAS,Buy,50,90\n2022-02-01,VAS,Sell,110,95';

/** Drags files in from outside the browser, as the desktop does. */
async function dragOnto(page, target, files) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  const drag = { x: x + width / 2, y: y + height / 2, data: { items: [], files, dragOperationsMask: 1 } };
  const chromium = await page.context().newCDPSession(page);
  for (const type of ['dragEnter', 'dragOver', 'drop'])
    await chromium.send('Input.dispatchDragEvent', { type, ...drag });
}

test('trade files are dragged in or picked, matched, checked and moved in', async ({ page, brolga, signIn }) => {
  const press = name => page.getByRole('button', { name }).click();
  const enter = (label, text) => page.getByLabel(label, { exact: true }).fill(text);
  const investor = await brolga.investor();
  await signIn('/move-in', investor);
  await enter('Broker or share registry', 'Old Broker');
  await enter('Holder or account number', 'X0001234567');
  await press('Continue');

  const path = test.info().outputPath('2021.csv');
  await fs.writeFile(path, FIRST_YEAR);
  await dragOnto(page, page.getByRole('button', { name: 'Choose files' }), [path]);
  await expect(page.getByRole('checkbox')).toContainText('150 VAS.AX');
  await expect(shownText(page, /Line 3: Type "Dividend"/)).toBeVisible();
  await press('Match columns');
  await expect(page.getByRole('button', { name: 'Buy or sell: Type' })).toBeVisible();
  await press('Read the file');

  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Add more files')]);
  await chooser.setFiles({ name: '2022.csv', mimeType: 'text/csv', buffer: Buffer.from(SECOND_YEAR) });
  await page.getByRole('group', { name: '2022.csv' }).getByRole('button', { name: 'Match columns' }).click();
  const matches = {
    'Trade date': 'When',
    'Code or ticker': 'What',
    Units: 'Many',
    'Buy or sell': 'Did',
    'Price of one unit': 'Each',
  };
  for (const [field, heading] of Object.entries(matches)) {
    await press(`${field}:`);
    await page.getByRole('radio', { name: heading }).click();
  }
  await press('Read the file');
  await expect(shownText(page, '2 trades · 1 already counted')).toBeVisible();
  await press('Add 1 holding');

  await press(/40 units · Cost AUD 3,608.00/);
  await enter('Total cost (AUD)', '3600');
  await press('Save');
  await press('Continue');
  await page.getByRole('checkbox').click();
  await press('Approve transfer');
  await approveWithPassword(page, investor);
  // A page that is left before the answer comes opens the transfer at its next start.
  await expect(page).toHaveURL(/\/moves\//);
  const transfers = async () =>
    accepted(await investor.get(`/accounts/${investor.account_id}/holding-transfers`)).items;
  await expect
    .poll(transfers)
    .toMatchObject([{ parcels: [{ acquired_on: '2021-06-01', qty: '40', cost_aud: expect.stringMatching(/^3600/) }] }]);

  await page.goto(`/holding-transfers/${(await transfers())[0].id}/costs`);
  const [later] = await Promise.all([page.waitForEvent('filechooser'), press('Choose files')]);
  await later.setFiles({ name: '2021.csv', mimeType: 'text/csv', buffer: Buffer.from(FIRST_YEAR) });
  await expect(shownText(page, /The files add up to 150 units, not 40/)).toBeVisible();
  await press('Use these costs');
  await expect(page.getByLabel('Total cost (AUD)', { exact: true })).toHaveValue('3204.00');
});
