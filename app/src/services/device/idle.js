/** A phone has all of its code on board, so it puts off no work until it is idle. */
export const whenIdle = () => {};
