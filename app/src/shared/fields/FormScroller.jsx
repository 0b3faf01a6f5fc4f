import { createContext, useCallback, useContext, useEffect, useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';
import { space } from '../../theme';

// Time for all the errors of one attempt to appear and take their space.
const GATHER_MS = 80;

const RevealContext = createContext(null);

const boxOf = view =>
  new Promise(resolve => view.measureInWindow((left, top, width, height) => resolve({ top, bottom: top + height })));

async function showTopmost(scroller, views) {
  const [field] = (await Promise.all(views.map(boxOf))).sort((a, b) => a.top - b.top);
  if (!field || !scroller.current) return;
  const parts = [scroller.current.getNativeScrollRef(), scroller.current.getInnerViewRef()];
  const [frame, content] = await Promise.all(parts.map(boxOf));
  if (field.top >= frame.top && field.bottom <= frame.bottom) return;
  // Of a field taller than the frame, the end matters: its error is there.
  const top = Math.max(field.top - space.lg, field.bottom - (frame.bottom - frame.top));
  scroller.current?.scrollTo({ y: Math.max(0, top - content.top), animated: false });
}

/** A ScrollView that brings the first of its fields in error into view. */
export function FormScroller({ ref, ...props }) {
  const scroller = useRef(null);
  const asked = useRef({ fields: [], timer: null });
  useImperativeHandle(ref, () => scroller.current);
  useEffect(() => () => clearTimeout(asked.current.timer), []);

  const reveal = useCallback(field => {
    const { fields, timer } = asked.current;
    fields.push(field);
    clearTimeout(timer);
    const show = () =>
      showTopmost(
        scroller,
        fields.splice(0).flatMap(({ current }) => current ?? []),
      );
    asked.current.timer = setTimeout(show, GATHER_MS);
  }, []);

  return (
    <RevealContext value={reveal}>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...props} />
    </RevealContext>
  );
}

/**
 * Gives the ref for a field's view, which is scrolled to when its error appears and at each new `attempt` to send its
 * form. Before the first attempt an error only marks a field that was left, and the page stays where it is.
 */
export function useErrorInView(error, attempt) {
  const reveal = useContext(RevealContext);
  const field = useRef(null);
  const isDue = Boolean(error) && attempt !== 0;
  useEffect(() => {
    if (isDue) reveal?.(field);
  }, [isDue, attempt, reveal]);
  return field;
}
