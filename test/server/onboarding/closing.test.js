import { expect, test, vi } from 'vitest';
import { deposit } from '../../../dev/investors.js';
import { EXAMPLES, MOVE_IN } from '../../support/belongings.js';
import { payer } from '../../support/debits.js';
import { codeOf, invite, itemsAt, sharedFund } from '../../support/members.js';
import { accepted } from '../../support/sandbox.js';
import { brolga, customer, openBackOffice, reviewer } from '../bank/backOffice.js';
import { read, stateOf, verifiedApplicant } from './reviewDesk.js';

openBackOffice();

const close = (person, id = person.account_id) => person.post(`/accounts/${id}/closure`, { approval: person.approval });
const payDividend = ({ account_id: id, user_id }) =>
  brolga.ctx.books.run({
    account: { id, user_id },
    decide: book =>
      book.post({ currency: 'AUD', amount: '12', contra: 'issuers', kind: 'dividend', description: 'Dividend' }),
  });

test('cash, holdings and unfinished transfers each stand in the way', async () => {
  const sam = await customer({ USD: '5000' });
  await sam.order({ symbol: 'VOO', qty: '1' });
  await sam.send('/moves', MOVE_IN);
  const blockers = [expect.stringMatching(/holds VOO; has .* in cash/), expect.stringContaining('transfer in')];
  expect((await close(sam)).body).toMatchObject({ code: 'holdings_remain', blockers });
  expect(await sam.read('/closure')).toEqual({ blockers, awaits_approval: false });
});

test('closing ends plans and invitations, keeps reports, and is undone by money that comes later', async () => {
  const sam = await customer({});
  const { legs, amount, currency, frequency, start_date } = EXAMPLES;
  const plan = await sam.send('/plans', { legs, amount, currency, frequency, start_date });
  accepted(await invite(sam, { email: 'accountant@example.com' }, 'view'));
  expect([accepted(await close(sam)), accepted(await close(sam))]).toEqual(Array(2).fill({ awaits_approval: false }));

  expect(await stateOf(sam, sam)).toBe('closed');
  expect((await sam.read('/members')).invitations).toEqual([]);
  expect(await sam.read('/reports/tax?year=2027')).toHaveProperty('labels');
  expect((await sam.send('/moves', MOVE_IN)).code).toBe('account_closed');

  await payDividend(sam);
  await brolga.settle();
  expect(await sam.read('')).toMatchObject({ state: 'active', closed_at: null, cash_value: '12.00' });
  expect((await itemsAt(sam, '/notifications'))[0].kind).toBe('account_reopened');
  expect((await read(sam, `/plans/${plan.id}`)).state).toBe('paused');
});

test('of a closure and a transfer that race, exactly one goes ahead', async () => {
  const sam = await customer({});
  const [closure, move] = await Promise.all([close(sam), sam.send('/moves', MOVE_IN)]);
  expect([
    ['holdings_remain', undefined],
    [undefined, 'account_closed'],
  ]).toContainEqual([closure.body.code, move.code]);
});

test('of a closure and a card deposit that race, exactly one goes ahead', async () => {
  const sam = await customer({});
  const [closure, card] = await Promise.all([
    close(sam),
    sam.send('/card-deposits', { amount: '50', currency: 'AUD' }),
  ]);
  expect([
    ['holdings_remain', undefined],
    [undefined, 'account_closed'],
  ]).toContainEqual([closure.body.code, card.code]);
});

test.each(['a deposit', 'an order'])('%s that comes while a closure is being approved stops it', async kind => {
  const sam = await customer({});
  const { approvals } = brolga.ctx;
  const { verify } = approvals;
  const slowed = vi.spyOn(approvals, 'verify').mockImplementationOnce(async request => {
    await deposit(brolga.ctx, { id: sam.account_id, user_id: sam.user_id }, { USD: '100' });
    if (kind === 'an order') await sam.order({ symbol: 'VOO', notional: '50' });
    return verify(request);
  });
  expect([await codeOf(close(sam)), await stateOf(sam, sam)]).toEqual(['holdings_remain', 'active']);
  slowed.mockRestore();
});

test('closing ends a direct debit request, and nothing more is drawn', async () => {
  const sam = await payer(brolga);
  accepted(await sam.approve());
  await brolga.settle();
  expect((await read(sam, sam.path)).debits).toMatchObject([{ status: 'due' }]);
  accepted(await close(sam));
  expect(await read(sam, sam.path)).toMatchObject({ request: { state: 'ended' }, debits: [] });
  expect(await codeOf(reviewer.run('batch-debits', {}))).toBe('nothing_waiting');
});

test('a second admin must agree, and cannot once money has come in', async () => {
  for (const isPaidMeanwhile of [false, true]) {
    const { owner, trustee, path } = await sharedFund(brolga, { cash: {} });
    for (const admin of [owner, trustee])
      expect(accepted(await close(admin, owner.account_id)).awaits_approval).toBe(true);
    const [request, ...others] = await itemsAt(trustee, `${path}/second-approvals`);
    if (isPaidMeanwhile) await payDividend(owner);
    const code = await codeOf(trustee.post(`/second-approvals/${request.id}/approve`, { approval: trustee.approval }));
    expect([others, code, await stateOf(owner, owner)]).toEqual(
      isPaidMeanwhile ? [[], 'holdings_remain', 'active'] : [[], undefined, 'closed'],
    );
  }
});

test('someone who closed their individual account can open another', async () => {
  const mai = await verifiedApplicant();
  const first = await mai.apply('individual');
  accepted(await close({ ...mai, approval: { method: 'password', password: mai.password } }, first.account_id));
  const second = await mai.apply('individual');
  expect([await stateOf(mai, first), await stateOf(mai, second)]).toEqual(['closed', 'active']);
});
