import { createSignal } from '../signal';

/** True while the device has no network or the server does not answer. */
export const offline = createSignal(false);

let answers = 0;

export const timesHeard = () => answers;

export function heardFromServer() {
  answers++;
  offline.set(false);
}
