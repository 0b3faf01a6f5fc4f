// Safari cannot say when it is idle.
const PAUSE_MS = 100;

/** Does work that nobody is waiting for. Someone who has asked their browser to save data is spared it. */
export function whenIdle(work) {
  if (navigator.connection?.saveData) return;
  if (window.requestIdleCallback) requestIdleCallback(work);
  else setTimeout(work, PAUSE_MS);
}
