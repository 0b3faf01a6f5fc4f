export { pathTo } from '@brolga/core/paths';
export { useDock, useFollowSymbol, useIsDocked } from './Dock';
export { LazyBoundary, lazyNamed } from './lazy';
export { goBack, navigationRef, openPath, useIsInFront } from './navigate';
export { screen, slotEntries } from './registry';
export { Slot } from './Slot';
export { useFollowAccount } from './useFollowAccount';
