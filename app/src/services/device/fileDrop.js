/** Gives a ref for the view that takes dragged files, and whether some are over it. A phone only picks them. */
export const useFileDrop = () => [undefined, false];
