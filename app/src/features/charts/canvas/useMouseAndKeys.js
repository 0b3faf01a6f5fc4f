/** A phone has no wheel, hover or arrow keys. */
export function useMouseAndKeys() {}
