// In a browser, the navigator reads the address bar.
export const launchLink = undefined;
