/** Starts a crashed screen again. */
export const restart = renderAgain => renderAgain();
