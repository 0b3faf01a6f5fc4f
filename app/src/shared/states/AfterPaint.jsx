import { useEffect, useState } from 'react';

/** Turns true, for good, just after the first frame in which `isReady` holds. */
export function useHasPainted(isReady = true) {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    if (hasPainted || !isReady) return undefined;
    let timer;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setHasPainted(true))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [hasPainted, isReady]);
  return hasPainted;
}

/**
 * For what cannot be seen as a screen opens, so that it does not hold up what can. React's own deferring starts again
 * at every tick, so it could keep a large part waiting for seconds.
 */
export const AfterPaint = ({ isReady, fallback = null, children }) => (useHasPainted(isReady) ? children : fallback);
