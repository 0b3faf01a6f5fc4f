import { useEffect, useRef } from 'react';
import { socketEvents } from '../services/socket/connection';

/** Calls the latest `listener` with each such event, for as long as the component is mounted. */
export function useSocketEvent(name, listener) {
  const latest = useRef(listener);
  useEffect(() => {
    latest.current = listener;
  });
  useEffect(() => socketEvents.add(name, payload => latest.current(payload)), [name]);
}
