import { useEffect } from 'react';

const ZOOM_STEP = 1.25;
const ZOOM_PER_WHEEL_PIXEL = 0.002;
const PIXELS_PER_ARROW = 6;

const KEYS = {
  ArrowLeft: (controls, times) => controls.nudge(-times, 0),
  ArrowRight: (controls, times) => controls.nudge(times, 0),
  ArrowUp: (controls, times) => controls.nudge(0, -times * PIXELS_PER_ARROW),
  ArrowDown: (controls, times) => controls.nudge(0, times * PIXELS_PER_ARROW),
  '+': controls => controls.zoom(ZOOM_STEP),
  '=': controls => controls.zoom(ZOOM_STEP),
  '-': controls => controls.zoom(1 / ZOOM_STEP),
  End: controls => controls.showLatest(),
  Enter: controls => controls.tapAtCrosshair(),
  Escape: controls => controls.edit('cancel'),
  Delete: controls => controls.edit('removeSelected'),
  Backspace: controls => controls.edit('removeSelected'),
};

function actionOf({ key, ctrlKey, metaKey, altKey, shiftKey }) {
  if (!ctrlKey && !metaKey) return altKey ? undefined : KEYS[key];
  return key.toLowerCase() === 'z' ? controls => controls.edit(shiftKey ? 'redo' : 'undo') : undefined;
}

/** With `leavesScrolling`, the wheel scrolls the page unless Ctrl is held, as it is in a trackpad's pinch. */
export function useMouseAndKeys(ref, controls, leavesScrolling) {
  useEffect(() => {
    const node = ref.current;
    const listening = new AbortController();
    // React's own wheel listener is passive, so it could not keep the page still.
    const on = (name, listener) => node.addEventListener(name, listener, { passive: false, signal: listening.signal });

    function placeOf({ clientX, clientY }) {
      const { left, top } = node.getBoundingClientRect();
      return { x: clientX - left, y: clientY - top };
    }

    on('wheel', event => {
      const isSideways = Math.abs(event.deltaX) > Math.abs(event.deltaY);
      if (leavesScrolling && !isSideways && !event.ctrlKey) return;
      event.preventDefault();
      // Gesture Handler would measure the page for each of its gestures, though none takes the wheel.
      event.stopPropagation();
      if (isSideways) controls.pan(-event.deltaX);
      else controls.zoom(Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PIXEL), placeOf(event).x);
    });
    on('pointermove', event => event.pointerType === 'mouse' && event.buttons === 0 && controls.point(placeOf(event)));
    on('pointerleave', event => event.pointerType === 'mouse' && controls.point(null));
    on('blur', () => controls.point(null));
    on('keydown', event => {
      const action = actionOf(event);
      if (!action) return;
      event.preventDefault();
      // Gesture Handler would also read Enter as a tap on the chart's centre.
      event.stopPropagation();
      action(controls, event.shiftKey ? 10 : 1);
    });
    return () => listening.abort();
  }, [ref, controls, leavesScrolling]);
}
