import { useRef } from 'react';
import { Button } from '../kit';

/** A button that asks for files, and gives `onPick` an array of them. */
export function FileButton({ accept, multiple, onPick, ...button }) {
  const input = useRef(null);
  function pick({ target }) {
    const files = [...target.files];
    // Otherwise choosing the same file again would go unnoticed.
    target.value = '';
    if (files.length > 0) onPick(files);
  }
  return (
    <>
      <input ref={input} type="file" hidden accept={accept} multiple={multiple} onChange={pick} />
      <Button size="medium" icon="tray-arrow-up" {...button} onPress={() => input.current.click()} />
    </>
  );
}
