import { useLayoutEffect, useRef, useState } from 'react';

/** Gives a view's size, and the props for that view. The first size is read before the first frame, which onLayout misses. */
export function useSize() {
  const ref = useRef(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  function measured({ width, height }) {
    // A hidden screen measures nothing, and should keep its place in the history.
    if (width > 0) setSize(last => (last.width === width && last.height === height ? last : { width, height }));
  }
  useLayoutEffect(() => measured({ width: ref.current.offsetWidth, height: ref.current.offsetHeight }), []);
  return [size, { ref, onLayout: event => measured(event.nativeEvent.layout) }];
}
