import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { useSocketEvent } from '../../hooks';
import { api } from '../../services/api';
import { watchForeground } from '../../services/device/foreground';
import { applicationPath } from './queries';

const TYPING_PAUSE_MS = 600;

/** Keeps a form saved on the server: after each pause in typing, and on leaving the screen or the app. */
export function useAutosave(application, values) {
  const latest = useRef(values);
  const saved = useRef(values);
  const { mutate, mutateAsync, error } = useMutation({
    // Saves that share a scope take turns, so an older one never lands last.
    scope: { id: application.id },
    async mutationFn() {
      const details = latest.current;
      if (details === saved.current) return;
      await api.put(applicationPath(application), { details });
      saved.current = details;
    },
  });
  const save = useCallback(() => void (latest.current !== saved.current && mutate()), [mutate]);

  useEffect(() => {
    latest.current = values;
    const timer = setTimeout(save, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [values, save]);
  useEffect(() => watchForeground({ onLeave: save }), [save]);
  useEffect(() => save, [save]);
  useSocketEvent('reconnected', save);

  return { save, whenSaved: mutateAsync, error };
}
