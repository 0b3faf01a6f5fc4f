import { addAuthenticator } from '../../support/authenticator.js';
import { BANK_ACCOUNT, MOVE_IN } from '../../support/belongings.js';
import { payer } from '../../support/debits.js';
import { sharedFund } from '../../support/members.js';
import { signedInReviewer } from '../../support/reviewer.js';
import { accepted } from '../../support/sandbox.js';
import { openDesk } from '../reconciliations/desk.js';

/** A move that has arrived, stops that are armed and have fired, and a bank account that waits for a second admin. */
async function useSharedFund(brolga, desk) {
  const { owner, path, id } = await sharedFund(brolga, { crypto: true });
  const { approval } = owner;
  const make = async (things, body) => accepted(await owner.post(`${path}/${things}`, { ...body, approval })).id;
  await brolga.pin('MSFT', '400');
  await desk.operate('complete-holding-transfer', { id: await make('holding-transfers', MOVE_IN) });
  for (const stop_price of ['390', '300']) await make('stops', { symbol: 'MSFT', qty: '2', stop_price });
  await brolga.pin('MSFT', '389');
  await make('bank-accounts', BANK_ACCOUNT);
  accepted(await owner.put(`${path}/reinvestment`, { mode: 'reinvest', approval }));
  accepted(await owner.put(`${path}/held-elsewhere`, { coins: [{ symbol: 'BTC-USD', qty: '1', place: 'A safe' }] }));
  await desk.operate('set-venue-account', { link: 'us_broker', account_id: id, number: 'U1234567' });
  await addAuthenticator(owner);
  return owner;
}

async function helpCustomer(brolga, { account_id, user_id }) {
  const reviewer = await signedInReviewer(brolga);
  const credit = { currency: 'AUD', amount: '20', reason: 'A late confirmation' };
  accepted(await reviewer.post(`/console/accounts/${account_id}/goodwill-credits`, credit));
  const recovery = { method: 'video_call', note: 'Matched their licence', removes_authenticator: true };
  accepted(await reviewer.post(`/console/customers/${user_id}/recoveries`, recovery));
}

/** Adds what neither the test logins' past nor one investor's belongings hold. */
export async function addLaterThings(brolga) {
  const desk = await openDesk(brolga);
  await helpCustomer(brolga, await useSharedFund(brolga, desk));

  accepted(await (await payer(brolga)).approve());
  await brolga.settle();
  await desk.operate('batch-debits');

  await desk.balances();
  await desk.operate('audit');
  const { last_ended: date } = accepted(await desk.reviewer().get('/console/days'));
  await desk.operate('sign-off-day', { date, note: 'No statements of trades came' });
}
