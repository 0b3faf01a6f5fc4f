// A screen whose script failed to load, as happens after a release, recovers only with the page.
export const restart = () => location.reload();
