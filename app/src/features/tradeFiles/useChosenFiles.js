import { useEffect, useState } from 'react';
import { v4 as randomId } from 'uuid';

/** Files as `{ id, file, options }`. A phone's copies of them are deleted when the screen closes. */
export function useChosenFiles() {
  const [files, setFiles] = useState([]);
  const [picked] = useState(() => new Set());
  useEffect(() => () => picked.forEach(file => file.discard()), [picked]);
  return {
    files,
    add(added) {
      for (const file of added) picked.add(file);
      setFiles(all => [...all, ...added.map(file => ({ id: randomId(), file, options: {} }))]);
    },
    remove: id => setFiles(all => all.filter(each => each.id !== id)),
    setOptions: (id, options) => setFiles(all => all.map(each => (each.id === id ? { ...each, options } : each))),
  };
}
