import { useState } from 'react';

/** Gives whether an input has the focus, and the handlers to spread on it. */
export function useFocus({ onFocus, onBlur } = {}) {
  const [isFocused, setIsFocused] = useState(false);
  const handlers = {
    onFocus() {
      setIsFocused(true);
      onFocus?.();
    },
    onBlur() {
      setIsFocused(false);
      onBlur?.();
    },
  };
  return [isFocused, handlers];
}
