import { createSignal } from '../signal';

export const DELAYED_AFTER_MS = 10_000;

/** `stream` is connecting, live or delayed. `silentMarkets` are those whose prices the server itself has lost. */
export const feedHealth = createSignal({ stream: 'connecting', silentMarkets: [] });

export function feedStatusOf(market) {
  const { stream, silentMarkets } = feedHealth.get();
  const isSilent = market ? silentMarkets.includes(market) : silentMarkets.length > 0;
  return isSilent ? 'delayed' : stream;
}
