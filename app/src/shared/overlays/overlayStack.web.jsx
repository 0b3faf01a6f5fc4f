// A browser stacks modals itself, so each overlay draws only its own body.
export const OverlayStack = ({ children }) => children;
export const useLayers = body => [{ id: 'own', body }];
