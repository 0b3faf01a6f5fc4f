// A hidden tab keeps its socket, so there is nothing to catch up on.
export const runInBackground = () => {};
