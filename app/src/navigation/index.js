export { LazyBoundary, lazyNamed } from './lazy';
export { goBack, openPath } from './navigate';
export { slotEntries } from './registry';
export { Slot } from './Slot';
export { useFollowAccount } from './useFollowAccount';
