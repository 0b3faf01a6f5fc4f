/** A tablet shows the top bar too, but has no shortcut keys. */
export function useSearchKey() {}
