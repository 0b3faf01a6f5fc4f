import { afterEdit } from '@brolga/core/onboarding/declarations';
import { isSameAnswer } from '@brolga/core/onboarding/draft';
import { mergeDrafts } from '@brolga/core/onboarding/merge';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useSocketEvent } from '../../hooks';
import { watchForeground } from '../../services/device/foreground';
import { isOutdated, rereadApplication, saveApplication } from './queries';

const TYPING_PAUSE_MS = 600;

/**
 * Keeps a form saved on the server: after each pause in typing, and on leaving the screen or the app. What another
 * device saved is merged in and given to `onMerged`. Answers that both changed wait in `clashes` until `settle`.
 */
export function useAutosave(application, values, onMerged) {
  const latest = useRef(values);
  const saved = useRef({ details: values, version: application.version });
  const unanswered = useRef([]);
  const [dispute, setDispute] = useState(null);
  const isSaved = useCallback(() => isSameAnswer(latest.current, saved.current.details), []);

  function markSaved(copy) {
    saved.current = copy;
    unanswered.current = [];
  }

  function takeIn(theirs, choices) {
    // A slow read can arrive after a later save.
    if (theirs.version < saved.current.version) return true;
    // A save whose reply was lost is this device's own, not another's.
    const base = unanswered.current.find(sent => isSameAnswer(sent, theirs.details)) ?? saved.current.details;
    const { merged, clashes } = mergeDrafts(base, latest.current, theirs.details, choices);
    setDispute(clashes.length > 0 ? { theirs, clashes } : null);
    if (clashes.length > 0) return false;
    markSaved(theirs);
    if (!isSameAnswer(merged, latest.current)) onMerged(merged);
    latest.current = merged;
    return true;
  }

  const { mutate, mutateAsync, error } = useMutation({
    // Saves that share a scope take turns, so an older one never lands last.
    scope: { id: application.id },
    /** Gives the server's copy, or null if there are clashes to settle. */
    async mutationFn({ isBehind } = {}) {
      while (isBehind || !isSaved()) {
        if (isBehind && !takeIn(await rereadApplication(application))) return null;
        isBehind = false;
        if (isSaved()) break;
        // The server takes a signature only for answers that it already holds, so new ones go first.
        const details = afterEdit(saved.current.details, latest.current);
        unanswered.current.push(details);
        try {
          const { version } = await saveApplication(application, { details, version: saved.current.version });
          markSaved({ details, version });
        } catch (failure) {
          isBehind = isOutdated(failure);
          if (!isBehind) throw failure;
        }
      }
      return saved.current;
    },
  });
  const save = useCallback(() => void (isSaved() || mutate()), [isSaved, mutate]);
  const catchUp = useCallback(() => mutate({ isBehind: true }), [mutate]);

  useLayoutEffect(() => {
    latest.current = values;
    const timer = setTimeout(save, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [values, save]);
  useEffect(() => {
    if (application.version > saved.current.version) catchUp();
  }, [application.version, catchUp]);
  useEffect(() => watchForeground({ onLeave: save }), [save]);
  useEffect(() => save, [save]);
  useSocketEvent('reconnected', save);

  return {
    save,
    retry: () => mutate(),
    catchUp,
    isSaved,
    whenSaved: mutateAsync,
    error,
    clashes: dispute?.clashes,
    settle: choices => takeIn(dispute.theirs, choices) && save(),
  };
}
