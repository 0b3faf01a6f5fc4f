import { approve } from '../approval';
import { doubt, inFlight } from './doubt';
import { enquiriesFor, sendRequest } from './queries';

export const UNANSWERED = Symbol('unanswered');

async function deliver(request, approval) {
  // On the device before it is on the wire, so that it is found again even if the app is killed.
  await inFlight.write(request);
  try {
    return await sendRequest(request, approval);
  } catch (error) {
    if (!error.isRefusal) return UNANSWERED;
    // A network stack may itself repeat a request whose connection broke, and that copy's approval is spent.
    if (error.code === 'approval_failed') {
      const lookUp = enquiriesFor(request).lookUp(request);
      const { record } = await lookUp.catch(() => ({ record: UNANSWERED }));
      if (record) return record;
    }
    // While a request is in doubt, an earlier copy of it may still arrive.
    if (!doubt.get()) await inFlight.forget();
    throw error;
  }
}

/** Gives the record, UNANSWERED, or null if the user backed out. */
export const approveAndDeliver = request =>
  request.subject ? approve({ ...request, send: approval => deliver(request, approval) }) : deliver(request);

/** Takes up a request that an earlier run of the app, or another tab, left without an answer. */
export async function findEarlierRequest() {
  const saved = await inFlight.read();
  // Release 1.0.0 kept only orders, and not their kind.
  if (saved && !doubt.get()) doubt.set({ request: { kind: 'orders', ...saved } });
}

/**
 * The one way to send a request that moves money.
 *
 *   kind, id        it makes the record at `/${kind}/${id}`: one of orders, stops, transfers, plans, baskets or runs
 *   planId, stopId  with the kind plan_edits or stop_edits: the record that takes `id` as its `edit_id`
 *   accountId
 *   path, body      what is sent, with the approval added, by `method` or else by POST
 *   subject         what the user approves, if it needs approval
 *   title, message  the words in which it is approved, and later asked about
 *
 * Gives the record, or null if there is nothing for the caller to do. A refusal is thrown. If no answer comes, this
 * waits while RequestInDoubt finds out what happened.
 */
export async function sendMoneyRequest(request) {
  await findEarlierRequest();
  if (doubt.get()) {
    doubt.set({ ...doubt.get(), isHidden: false });
    return null;
  }
  const outcome = await approveAndDeliver(request);
  if (outcome === UNANSWERED) return new Promise(tellSender => doubt.set({ request, tellSender }));
  if (outcome) await inFlight.forget();
  return outcome;
}
