import { sendMoneyRequest } from '../requests/sendMoneyRequest';
import { showSaved } from './queries';

/** Posts `body` to one of the account's transfer routes, then leaves the form for the transfer's page. */
export async function sendTransfer(account, route, body, words) {
  const path = `/accounts/${account.id}/${route}`;
  const transfer = await sendMoneyRequest({
    kind: 'transfers',
    id: body.id,
    accountId: account.id,
    path,
    body,
    ...words,
  });
  if (transfer) showSaved('transfers', transfer);
}
