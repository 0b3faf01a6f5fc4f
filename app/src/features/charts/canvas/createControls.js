import { clamp } from '@brolga/core/charts/viewport';
import { anchorAt, dragged, findAt } from './drawingGeometry';

const FINGER_REACH = 22;
const MOUSE_REACH = 8;

/**
 * What a press, drag or key does to a chart, whichever device it came from. `scene.current` holds the latest
 * `{ frame, projected, editor, camera, pointer, setPointer, setMoving }`.
 */
export function createControls(scene) {
  let drag;

  function point(at) {
    const { frame, setPointer } = scene.current;
    const isOnPlot = at && at.x >= 0 && at.x <= frame.plotWidth && at.y >= 0 && at.y <= frame.plotHeight;
    setPointer(isOnPlot ? at : null);
  }

  function find(at, isTouch) {
    const { frame, projected, editor } = scene.current;
    if (at.y > frame.price.height) return undefined;
    return findAt(projected, editor.selectedId, at, isTouch ? FINGER_REACH : MOUSE_REACH);
  }

  function sketching(from) {
    const { frame, editor } = scene.current;
    if (editor.placed.length === 0 && editor.tool.pointCount > 1) editor.place(anchorAt(frame, from));
    return {
      move: point,
      end(at) {
        scene.current.editor.place(anchorAt(frame, at));
        point(null);
      },
    };
  }

  function moving(grip, from) {
    const { frame, editor, setMoving } = scene.current;
    editor.select(grip.drawing.id);
    return {
      move: at => setMoving(dragged(frame, grip, from, at)),
      end: at => scene.current.editor.put(dragged(frame, grip, from, at)),
      finish: () => setMoving(null),
    };
  }

  function panning(from, isTouch) {
    const { camera } = scene.current;
    let { x } = from;
    return {
      move(at) {
        camera.pan(at.x - x);
        ({ x } = at);
      },
      end: (at, velocity) => isTouch && camera.fling(velocity),
    };
  }

  function dragFrom(from, { isTouch, wasHeld }) {
    const { editor } = scene.current;
    if (editor.tool) return sketching(from);
    // A finger moves a drawing only once it is selected, so that panning across one never disturbs it.
    const grip = find(from, isTouch);
    if (grip && (grip.drawing.id === editor.selectedId || (grip.isOnLine && !isTouch))) return moving(grip, from);
    return wasHeld && isTouch ? { move: point } : panning(from, isTouch);
  }

  function tap(at, isTouch) {
    const { frame, editor, pointer } = scene.current;
    const hit = editor.tool ? undefined : find(at, isTouch);
    if (editor.tool) editor.place(anchorAt(frame, at));
    else editor.select(hit?.drawing.id);
    if (isTouch) point(pointer || hit || editor.tool || editor.selectedId ? null : at);
  }

  /** Moves the crosshair by candles and pixels, and the chart once the crosshair reaches its edge. */
  function step(candles, dy) {
    const { frame, camera, pointer } = scene.current;
    if (!pointer) return point({ x: Math.min(frame.xOf(frame.last), frame.plotWidth), y: frame.price.height / 2 });
    const x = pointer.x + candles * frame.spacing;
    const isInView = x >= 0 && x <= frame.plotWidth;
    if (!isInView) camera.pan(pointer.x - x);
    return point({ x: isInView ? x : pointer.x, y: clamp(pointer.y + dy, 0, frame.plotHeight) });
  }

  return {
    point,
    tap,
    touchDown: () => scene.current.camera.stop(),
    pan: dx => scene.current.camera.pan(dx),
    zoom: (factor, x) => scene.current.camera.zoom(factor, x),
    showLatest: () => scene.current.camera.showLatest(),
    edit: action => scene.current.editor[action](),
    tapAtCrosshair: () => scene.current.pointer && tap(scene.current.pointer, false),
    nudge(candles, dy) {
      const { frame, editor } = scene.current;
      if (!editor.selected) return step(candles, dy);
      const from = { x: 0, y: frame.price.height / 2 };
      const to = { x: candles * frame.spacing, y: from.y + dy };
      return editor.put(dragged(frame, { drawing: editor.selected }, from, to));
    },
    startDrag(from, at, how) {
      point(null);
      drag = dragFrom(from, how);
      drag.move(at);
    },
    moveDrag: at => drag.move(at),
    endDrag(at, velocity, wasCancelled) {
      if (!wasCancelled) drag.end?.(at, velocity);
      drag.finish?.();
    },
  };
}
