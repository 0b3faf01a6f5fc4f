import { createSignal } from '../signal';

/** True while the device has no network or the server does not answer. */
export const offline = createSignal(false);
