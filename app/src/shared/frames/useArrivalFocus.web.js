import { useEffect, useRef } from 'react';

/** Props for a screen's frame, so that the Tab key and screen readers start from the screen that has just opened. */
export function useArrivalFocus(isShown) {
  const ref = useRef(null);
  useEffect(() => {
    if (!isShown) return;
    const focused = document.activeElement;
    if (!ref.current.contains(focused) && !focused.closest('[aria-modal]')) ref.current.focus({ preventScroll: true });
  }, [isShown]);
  return { ref, tabIndex: -1 };
}
