import { useRef } from 'react';
import {
  PointerType,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

const HOLD_MS = 300;
const SLOP = 6;
const SIDEWAYS_ONLY = { activeOffsetX: [-SLOP, SLOP], failOffsetY: [-2 * SLOP, 2 * SLOP] };

// The chart is redrawn by React, so its gestures are handled on React's thread.
const onJs = config => ({ ...config, runOnJS: true });
const placeOf = ({ x, y }) => ({ x, y });
const isTouch = event => event.pointerType !== PointerType.MOUSE;

/** Tap, drag, press-and-hold and pinch. With `leavesScrolling`, a drag up or down is left to the page. */
export function useChartGesture(controls, leavesScrolling) {
  const pressedAt = useRef(null);

  const dragging = activation =>
    onJs({
      ...activation,
      maxPointers: 1,
      onBegin(event) {
        pressedAt.current = placeOf(event);
        controls.touchDown();
      },
      onActivate(event) {
        const how = { isTouch: isTouch(event), wasHeld: 'activateAfterLongPress' in activation };
        controls.startDrag(pressedAt.current, placeOf(event), how);
      },
      onUpdate: event => controls.moveDrag(placeOf(event)),
      onDeactivate: event => controls.endDrag(placeOf(event), event.velocityX, event.canceled),
    });

  const sideways = usePanGesture(dragging({ ...SIDEWAYS_ONLY, enabled: leavesScrolling }));
  const anyWay = usePanGesture(dragging({ minDistance: SLOP, enabled: !leavesScrolling }));
  const hold = usePanGesture(dragging({ activateAfterLongPress: HOLD_MS }));
  const tap = useTapGesture(
    onJs({ maxDistance: SLOP, onActivate: event => controls.tap(placeOf(event), isTouch(event)) }),
  );
  const pinch = usePinchGesture(onJs({ onUpdate: event => controls.zoom(event.scaleChange, event.focalX) }));

  return useSimultaneousGestures(pinch, useCompetingGestures(sideways, anyWay, hold, tap));
}
