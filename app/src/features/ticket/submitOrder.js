import { approvalSubject } from '@brolga/core/approvalSubject';
import { openPath } from '../../navigation';
import { api } from '../../services/api';
import { refreshAccount } from '../../services/cache/queryClient';
import { userStorage } from '../../services/device/storage';
import { store } from '../../store';
import { orderPath, refreshOrder } from '../orders/queries';
import { answerMissed, orderPlaced } from './slice';

// A `submission` is `{ id, title, message, acknowledged }`: a draft, and the words in which it is approved.
const IN_FLIGHT = 'orderInFlight';

export const readInFlight = () => userStorage.read(IN_FLIGHT);
export const forgetInFlight = () => userStorage.remove(IN_FLIGHT);

export async function showPlaced(order, navigation) {
  await forgetInFlight();
  refreshAccount(order.account_id);
  refreshOrder(order.id);
  openPath(orderPath(order.id), navigation);
  store.dispatch(orderPlaced());
}

/**
 * Has the draft approved and submits it. Gives the order, or null if the user backed out or no answer came; in that
 * last case UnconfirmedOrder takes over. A refusal is thrown.
 */
export async function submitOrder(approve, submission) {
  const { id, title, message, acknowledged } = submission;
  let mayHaveArrived = false;

  async function send(approval) {
    // On the device before it is on the wire, so that the order is found again even if the app is killed.
    await userStorage.write(IN_FLIGHT, submission);
    try {
      return await api.post(`${orderPath(id)}/submit`, { approval, acknowledged });
    } catch (error) {
      mayHaveArrived = !error.isRefusal;
      if (error.isRefusal) await forgetInFlight();
      throw error;
    }
  }

  try {
    return await approve({ subject: approvalSubject('order', { id }), title, message, send });
  } catch (error) {
    if (!mayHaveArrived) throw error;
    store.dispatch(answerMissed(submission));
    return null;
  }
}
