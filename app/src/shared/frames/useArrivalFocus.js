/** A phone moves its own focus to a new screen. */
export const useArrivalFocus = () => null;
