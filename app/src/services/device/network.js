import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo would poll a Google address. Our own calls tell us whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener(isConnected)` now and on each change. Gives a function that stops it. */
export const watchNetwork = listener => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
