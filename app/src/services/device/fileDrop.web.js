import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { uploadable } from './browserFile';

const EVENTS = ['dragover', 'dragleave', 'drop'];

export function useFileDrop(onFiles, { isAnywhere }) {
  const target = useRef(null);
  const [isOver, setIsOver] = useState(false);
  const take = useEffectEvent(onFiles);

  useEffect(() => {
    function follow(event) {
      if (!event.dataTransfer?.types.includes('Files')) return;
      // Left to itself, a browser opens a file that just misses, and the form is lost.
      event.preventDefault();
      const isInside = isAnywhere || Boolean(target.current?.contains(event.target));
      setIsOver(isInside && event.type === 'dragover');
      if (isInside && event.type === 'drop') take([...event.dataTransfer.files].map(uploadable));
    }
    for (const name of EVENTS) window.addEventListener(name, follow);
    return () => EVENTS.forEach(name => window.removeEventListener(name, follow));
  }, [isAnywhere]);

  return [target, isOver];
}
