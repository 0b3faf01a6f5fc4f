import { DRAWING_TOOLS } from '@brolga/core/charts/drawingTools';
import { drawingEdit, editDrawings } from '@brolga/core/charts/layoutEdits';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';

const UNDO_STEPS = 50;
const AT_REST = { isOpen: false, placed: [] };
const OPEN = { ...AT_REST, isOpen: true };
const NO_HISTORY = { past: [], future: [] };

/**
 * Placing, selecting, moving and deleting drawings. Every change goes to `onChange` whole. Undo keeps edits, so that it
 * leaves another device's drawings alone, and forgets them at a split, whose prices they no longer fit.
 */
export function useDrawingEditor(drawings, onChange, splitAt) {
  const [mode, setMode] = useState(AT_REST);
  const [{ past, future }, setHistory] = useState(NO_HISTORY);
  const [knownSplit, setKnownSplit] = useState(splitAt);
  if (knownSplit !== splitAt) {
    setKnownSplit(splitAt);
    setHistory(NO_HISTORY);
    setMode(mode.isOpen ? OPEN : AT_REST);
  }
  const selected = drawings.find(({ id }) => id === mode.selectedId);

  function commit(next, selectedId) {
    setHistory({ past: [...past, drawingEdit(next, drawings)].slice(-UNDO_STEPS), future: [] });
    setMode({ ...OPEN, selectedId });
    onChange(next);
  }

  function put(drawing) {
    const isNew = !drawings.some(({ id }) => id === drawing.id);
    commit(isNew ? [...drawings, drawing] : drawings.map(old => (old.id === drawing.id ? drawing : old)), drawing.id);
  }

  function place(anchor) {
    const previous = mode.placed.at(-1);
    // The second half of a double click would make a drawing too small to find.
    if (previous?.ts === anchor.ts && previous.price === anchor.price) return;
    const points = [...mode.placed, anchor];
    const drawing = { id: nanoid(10), tool: mode.tool.id, points };
    if (points.length < mode.tool.pointCount) setMode({ ...mode, placed: points });
    else if (drawing.tool === 'text') setMode({ ...OPEN, note: drawing });
    else put(drawing);
  }

  function travel(edit, historyWith) {
    if (!edit) return;
    const to = editDrawings(drawings, edit);
    setHistory(historyWith(drawingEdit(to, drawings)));
    setMode(OPEN);
    onChange(to);
  }

  const remove = id => commit(drawings.filter(drawing => drawing.id !== id));

  return {
    ...mode,
    drawings,
    selected,
    canUndo: past.length > 0,
    canRedo: future.length > 0,
    place,
    put,
    remove,
    choose: id => setMode({ ...OPEN, tool: DRAWING_TOOLS.get(id) }),
    select: selectedId => setMode(selectedId || mode.isOpen ? { ...OPEN, selectedId } : AT_REST),
    editNote: () => setMode({ ...mode, note: selected }),
    removeSelected: () => selected && remove(selected.id),
    clear: () => commit([]),
    undo: () => travel(past.at(-1), back => ({ past: past.slice(0, -1), future: [...future, back] })),
    redo: () => travel(future.at(-1), back => ({ past: [...past, back], future: future.slice(0, -1) })),
    cancel: () => setMode(mode.tool || mode.note || selected ? OPEN : AT_REST),
    close: () => setMode(AT_REST),
  };
}
