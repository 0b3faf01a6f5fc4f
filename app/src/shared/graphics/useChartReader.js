import { useState } from 'react';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// A long chart is crossed in about this many swipes or page keys.
const STRIDES = 30;

/**
 * Lets a pointer, a finger, the keyboard or a screen reader pick one of a chart's stops, given their distances from its
 * left edge. Gives the picked index, or null, and the chart's props. With `keepsTouch` a lifted finger leaves its pick.
 */
export function useChartReader(offsets, { keepsTouch }) {
  const [chosen, setChosen] = useState(null);
  const last = offsets.length - 1;
  const picked = chosen === null ? null : Math.min(chosen, last);
  const current = picked ?? last;
  const stride = Math.max(Math.round(last / STRIDES), 1);
  const pick = index => setChosen(Math.min(Math.max(index, 0), last));
  const clear = () => setChosen(null);

  function pickNear(offset) {
    // A browser's touches carry no offset, and come as pointer events too.
    if (offset === undefined) return;
    const distances = offsets.map(each => Math.abs(each - offset));
    pick(distances.indexOf(Math.min(...distances)));
  }

  function onKeyDown(event) {
    const index = {
      ArrowLeft: current - 1,
      ArrowDown: current - 1,
      ArrowRight: current + 1,
      ArrowUp: current + 1,
      PageDown: current - stride,
      PageUp: current + stride,
      Home: 0,
      End: last,
    }[event.key];
    if (index === undefined) return;
    event.preventDefault();
    pick(index);
  }

  const props = {
    accessible: true,
    // iOS lets VoiceOver swipe through values only under this name for a slider.
    accessibilityRole: 'adjustable',
    accessibilityActions: ACTIONS,
    onAccessibilityAction: event => pick(current + (event.nativeEvent.actionName === 'increment' ? stride : -stride)),
    'aria-valuemin': 0,
    'aria-valuemax': last,
    'aria-valuenow': current,
    tabIndex: 0,
    onKeyDown,
    onBlur: clear,
    onPointerDown: event => pickNear(event.nativeEvent.offsetX),
    onPointerMove: event => pickNear(event.nativeEvent.offsetX),
    onPointerLeave: event => event.nativeEvent.pointerType !== 'touch' && clear(),
    onTouchStart: event => pickNear(event.nativeEvent.locationX),
    onTouchMove: event => pickNear(event.nativeEvent.locationX),
    onTouchEnd: keepsTouch ? undefined : clear,
  };
  return [picked, props];
}
