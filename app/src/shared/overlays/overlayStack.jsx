import { createContext, useContext, useId, useLayoutEffect, useState } from 'react';

// Time for iOS to put one modal away before it is asked for the next.
const HANDOVER_MS = 100;

const StackContext = createContext(null);

export function OverlayStack({ children }) {
  return <StackContext value={useState([])}>{children}</StackContext>;
}

const withLayer = layer => stack =>
  stack.some(({ id }) => id === layer.id) ? stack.map(old => (old.id === layer.id ? layer : old)) : [...stack, layer];

/**
 * iOS drops a modal that is raised over another, so a phone has only one: the overlay that opened first also draws
 * those that follow. Gives that one every `{ id, body }`, oldest first, and gives the others none.
 */
export function useLayers(body) {
  const id = useId();
  const [stack, setStack] = useContext(StackContext);

  useLayoutEffect(() => setStack(withLayer({ id, body })), [body, id, setStack]);
  useLayoutEffect(
    () => () => {
      const closed = { id, body: null };
      setStack(withLayer(closed));
      setTimeout(() => setStack(layers => layers.filter(layer => layer !== closed)), HANDOVER_MS);
    },
    [id, setStack],
  );

  const [first, ...later] = stack;
  return first?.id === id ? [{ id, body }, ...later.filter(layer => layer.body)] : [];
}
