import { useRef } from 'react';
import { Button } from '../kit';

/** A button that asks for a file, and gives it to `onPick`. */
export function FileButton({ accept, onPick, ...button }) {
  const input = useRef(null);
  function pick({ target }) {
    const [file] = target.files;
    // Otherwise choosing the same file again would go unnoticed.
    target.value = '';
    if (file) onPick(file);
  }
  return (
    <>
      <input ref={input} type="file" hidden accept={accept} onChange={pick} />
      <Button size="medium" icon="tray-arrow-up" {...button} onPress={() => input.current.click()} />
    </>
  );
}
