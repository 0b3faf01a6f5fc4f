import { useEffect, useState } from 'react';

const PAUSE_MS = 150;

/** `value` once it has stopped changing, so that a search is not sent for every letter. */
export function useSettled(value, pauseMs = PAUSE_MS) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}
