import { useEffect } from 'react';

/** "/" opens the search from anywhere outside a field or a dialog. */
export function useSearchKey(setIsSearching) {
  useEffect(() => {
    function onKeyDown(event) {
      if (event.key !== '/' || event.ctrlKey || event.metaKey || event.target.closest('input, textarea, [aria-modal]'))
        return;
      event.preventDefault();
      setIsSearching(true);
    }
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, [setIsSearching]);
}
