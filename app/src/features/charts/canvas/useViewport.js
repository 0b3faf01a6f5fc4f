import { INITIAL_VIEWPORT, panBy, scrollTo, zoomAt } from '@brolga/core/charts/viewport';
import { useLayoutEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import { cancelAnimation, useAnimatedReaction, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createSignal } from '../../../services/signal';

const SLOWEST_FLING = 250;

function createCamera(glide, room) {
  // A store, unlike state, is drawn in the same frame as the gesture that changed it.
  const { get, set, subscribe } = createSignal(INITIAL_VIEWPORT);
  let isGliding = false;

  function stop() {
    if (isGliding) cancelAnimation(glide);
    isGliding = false;
  }

  function glideWith(animation) {
    isGliding = true;
    glide.set(get().back * get().spacing);
    glide.set(animation);
  }

  return {
    get,
    subscribe,
    stop,
    pan(dx) {
      stop();
      set(panBy(get(), dx, room.current));
    },
    zoom(factor, x = room.current.width) {
      stop();
      set(zoomAt(get(), factor, get().back === 0 && factor < 1 ? room.current.width : x, room.current));
    },
    fling: velocity => Math.abs(velocity) > SLOWEST_FLING && glideWith(withDecay({ velocity })),
    showLatest: () => glideWith(withTiming(0)),
    follow: pixels => isGliding && set(scrollTo(get(), pixels / get().spacing, room.current)),
  };
}

/** Gives the part of the history in view, and the camera that moves it. */
export function useViewport({ candles, width }) {
  const room = useRef({ width, count: candles.length });
  const glide = useSharedValue(0);
  const camera = useMemo(() => createCamera(glide, room), [glide]);
  const { follow } = camera;

  useAnimatedReaction(
    () => glide.get(),
    pixels => scheduleOnRN(follow, pixels),
  );

  useLayoutEffect(() => {
    const { back, spacing } = camera.get();
    // Someone looking at the past should not be moved along by a new candle.
    if (back > 0 && candles.at(-2)?.ts === room.current.newest) camera.pan(spacing);
    room.current = { width, count: candles.length, newest: candles.at(-1).ts };
  }, [camera, candles, width]);

  return [useSyncExternalStore(camera.subscribe, camera.get), camera];
}
