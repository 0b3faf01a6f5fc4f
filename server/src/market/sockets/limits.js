export const MAX_SYMBOLS = 500;
export const MAX_MESSAGE_BYTES = 32 * 1024;
export const MESSAGE_RATE = { points: 600, seconds: 10 };

/** A client with this much unsent gets no more quotes until it has caught up. */
export const BEHIND_BYTES = 64 * 1024;
/** Other events cannot be skipped, so a client with this much unsent is disconnected. It refetches on its return. */
export const MAX_BACKLOG_BYTES = 4 * 1024 * 1024;
