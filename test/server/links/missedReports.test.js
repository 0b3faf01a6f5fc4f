import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { again, bringUp, fillOf, until, useLinks } from './linkHarness.js';

const links = useLinks([{ symbol: 'AAPL', class: 'share' }]);

const raisedFor = async ({ name }) =>
  (await links.ctx.db.models.Exception.findAll({ where: { kind: 'missed_reports', detail: { link: name } } })).map(
    exception => exception.detail,
  );

/** A connected link with one of the books' orders resting at its venue. */
async function withOpenOrder(options = '') {
  const { venue, link } = await links.connected({ options });
  const { user, account } = await links.server.investor();
  await links.server.deposit(account, 'USD', '2000');
  links.server.quote('AAPL', '201');
  const request = { symbol: 'AAPL', side: 'buy', type: 'limit', qty: '5', limit_price: '200', tif: 'gtc' };
  const draft = await links.ctx.orders.draft(user, account, request);
  await links.ctx.orders.submit({ user, account, draft, acknowledged: [] });
  await links.ctx.db.models.Order.update({ venue: link.name }, { where: { id: draft.id } });
  await link.send('new', draft.id);
  await venue.sync();
  return { venue, link, id: draft.id };
}

async function dropLine(venue, link) {
  venue.line.socket.destroy();
  await until(() => !link.isUp());
}

function setTime(now) {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(now), shouldAdvanceTime: true });
  onTestFinished(() => vi.useRealTimers());
}

describe('operations are told, once, of', () => {
  test('a reset at logon, though not of the first', async () => {
    const { venue, link, id } = await withOpenOrder('&reset=logon');
    expect(await raisedFor(link)).toEqual([]);
    await dropLine(venue, link);
    await bringUp(venue, link);
    expect(await raisedFor(link)).toMatchObject([
      { causes: ['logon_reset'], open_orders: [id], since: expect.any(String) },
    ]);
  });

  test('a reset that came while Brolga was away, even if it dies before the next logon is answered', async () => {
    const options = '&reset=Mon,16:00@America/New_York';
    const { venue, link } = await withOpenOrder(options);
    await links.ctx.db.query(`UPDATE fix_sessions SET reset_at = now() - interval '8 days' WHERE name = $1`, [
      link.name,
    ]);
    await dropLine(venue, link);
    expect(await venue.hearLogon()).toMatchObject({ 34: '1' });
    await link.stop();
    venue.nextOut = 1;
    await bringUp(venue, links.start(venue, { name: link.name, options }));
    expect(await raisedFor(link)).toMatchObject([{ causes: ['scheduled_reset'] }]);
  });

  test("a reset of the venue's own, before which a report that was waiting on a gap is booked", async () => {
    const { venue, link } = await withOpenOrder();
    venue.send('8', fillOf('x', 'early'), 9);
    expect(await venue.next()).toMatchObject({ 35: '2' });
    venue.nextOut = 1;
    venue.send('A', '98=0|108=30|141=Y');
    await venue.sync();
    await link.settled();
    expect(await link.booked()).toMatchObject([{ exec_id: 'early' }]);
    expect(await raisedFor(link)).toMatchObject([{ causes: ['venue_reset'] }]);
  });

  test('numbers that the venue skips', async () => {
    const { venue, link } = await withOpenOrder();
    venue.send('4', '36=50');
    venue.nextOut = 50;
    await venue.sync();
    await link.settled();
    expect(await raisedFor(link)).toMatchObject([{ causes: ['venue_skip'] }]);
  });
});

describe('after a gap fill', () => {
  async function fillGap(options) {
    const { venue, link, id } = await withOpenOrder(options);
    link.host.onUp = vi.fn();
    const first = venue.nextOut;
    venue.nextOut += 1;
    venue.send('8', fillOf('x', 'last of the range'));
    venue.send('4', `${again()}|123=Y|36=${venue.nextOut}`, first);
    await venue.sync();
    await link.settled();
    return { link, id };
  }

  test('what did arrive is booked, and the books ask about their open orders', async () => {
    const { link } = await fillGap();
    expect(await link.booked()).toMatchObject([{ exec_id: 'last of the range' }]);
    expect(link.host.onUp).toHaveBeenCalledOnce();
    expect(await raisedFor(link)).toEqual([]);
  });

  test('open orders that cannot be asked about go to operations', async () => {
    const { link, id } = await fillGap('&status_requests=no');
    expect(await raisedFor(link)).toMatchObject([{ causes: ['gap_fill'], open_orders: [id] }]);
  });
});

test('a weekly reset that is heard to its end raises nothing, and Brolga stays away until the venue reopens', async () => {
  setTime('2027-03-01T20:00:00Z');
  const { venue, link } = await withOpenOrder('&reset=Mon,16:00-16:30@America/New_York');
  await dropLine(venue, link);
  vi.setSystemTime('2027-03-01T20:59:57Z');
  await bringUp(venue, link);
  expect(await venue.next()).toMatchObject({ 35: '5' });
  venue.send('8', fillOf('x', 'last'));
  venue.send('5');
  await until(
    () => link.connection.condition().reason === 'Closed for its sequence reset until 2027-03-01T21:30:00.000Z',
  );

  vi.setSystemTime('2027-03-01T21:30:00Z');
  link.connection.reconnect();
  venue.nextOut = 1;
  expect(await bringUp(venue, link)).toMatchObject({ 34: '1' });
  await dropLine(venue, link);
  vi.setSystemTime('2027-03-07T22:00:00Z');
  expect(await bringUp(venue, link)).toMatchObject({ 34: '3' });
  expect(await link.booked()).toMatchObject([{ exec_id: 'last' }]);
  expect(await raisedFor(link)).toEqual([]);
});
