import { lazy, Suspense, useState, useSyncExternalStore } from 'react';
import { offline } from '../services/api/reachability';
import { whenIdle } from '../services/device/idle';
import { createSignal } from '../services/signal';

const AT_ONCE = 4;

const arrivals = createSignal(0);
const unfetched = new Set();

/** React.lazy for a named export: `lazyNamed(() => import('./HomeScreen'), 'HomeScreen')`. */
export function lazyNamed(load, name) {
  let Fetched;
  async function fetchCode() {
    unfetched.delete(fetchCode);
    Fetched = (await load())[name];
  }
  unfetched.add(fetchCode);

  const Awaited = lazy(async () => {
    await fetchCode();
    setTimeout(() => arrivals.set(arrivals.get() + 1));
    return { default: Fetched };
  });

  // React.lazy shows its fallback once even for code that is already here.
  return function Lazy(props) {
    const [Shown] = useState(() => Fetched ?? Awaited);
    return <Shown {...props} />;
  };
}

/** Fetches the code of every screen and part, a few at a time while nothing else is going on. Gives a function that stops it. */
export function fetchCodeAhead() {
  let isStopped = false;
  const next = () =>
    whenIdle(() => {
      if (unfetched.size === 0 || isStopped || offline.get()) return;
      // A browser remembers a failed import until the page is reloaded, so one failure ends this.
      Promise.all([...unfetched].slice(0, AT_ONCE).map(fetchCode => fetchCode())).then(next, () => {});
    });
  next();
  return () => void (isStopped = true);
}

/**
 * Suspense that shows a `lazyNamed` component as soon as its code arrives. React's own retry waits 300 ms and has the
 * lowest priority, so on a slow device ticks and animations can put it off for ever.
 */
export function LazyBoundary({ fallback, children }) {
  useSyncExternalStore(arrivals.subscribe, arrivals.get);
  return <Suspense fallback={fallback}>{children}</Suspense>;
}
