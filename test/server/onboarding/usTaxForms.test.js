import { expect, test } from 'vitest';
import { usTaxOn } from '#core/tax/withholding';
import { codeOf, itemsAt, sharedFund } from '../../support/members.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';

test('a W-8 is asked for until it is signed again, and its lapse keeps the full rate', async ({ onTestFinished }) => {
  const brolga = await startTestSandbox({ now: '2027-10-31T01:00:00Z' });
  onTestFinished(() => brolga.close());
  const { db, onboarding } = brolga.ctx;
  const { trustee, id, path } = await sharedFund(brolga, { cash: {} });
  await db.models.Application.update({ submitted_at: new Date('2024-05-01') }, { where: { account_id: id } });

  async function remindersBy(date) {
    await brolga.setClock(`${date}T02:00:00Z`);
    return (await itemsAt(trustee, '/notifications')).filter(({ kind }) => kind === 'us_tax_form_due').length;
  }
  const counts = { '2027-10-31': 0, '2027-11-01': 1, '2027-11-02': 1, '2027-12-17': 2, '2028-01-10': 3 };
  for (const [date, count] of Object.entries(counts)) expect(await remindersBy(date), date).toBe(count);

  const details = async () => accepted(await trustee.get(`${path}/details`));
  const sign = async signature =>
    trustee.patch(`/applications/${(await details()).application_id}`, {
      step: 'us_tax',
      details: { declares_us_tax: true, signature },
      approval: trustee.approval,
    });
  expect(await codeOf(sign('Someone Else'))).toBe('invalid_request');
  accepted(await sign('Daniel Okafor'));
  expect(await remindersBy('2028-01-12')).toBe(3);
  accepted(await sign('Daniel Okafor'));
  expect((await details()).us_tax_expires_on).toBe('2031-12-31');

  const status = await onboarding.taxStatusOf({ id, type: 'smsf' });
  const days = ['2027-12-31', '2028-01-01', '2028-01-09', '2028-01-10', '2028-01-11', '2032-01-01'];
  expect(days.map(paidOn => Number(usTaxOn('100', { ...status, paidOn })))).toEqual([15, 30, 30, 15, 15, 30]);
});
