import { lazy, Suspense, useSyncExternalStore } from 'react';
import { createSignal } from '../services/signal';

const arrivals = createSignal(0);

/** React.lazy for a named export: `lazyNamed(() => import('./HomeScreen'), 'HomeScreen')`. */
export const lazyNamed = (load, name) =>
  lazy(async () => {
    const exported = await load();
    setTimeout(() => arrivals.set(arrivals.get() + 1));
    return { default: exported[name] };
  });

/**
 * Suspense that shows a `lazyNamed` component as soon as its code arrives. React's own retry waits 300 ms and has the
 * lowest priority, so on a slow device ticks and animations can put it off for ever.
 */
export function LazyBoundary({ fallback, children }) {
  useSyncExternalStore(arrivals.subscribe, arrivals.get);
  return <Suspense fallback={fallback}>{children}</Suspense>;
}
