import { createContext, useContext } from 'react';

export const OnScreenContext = createContext(true);

/** False inside a screen that stays mounted behind another. */
export const useIsOnScreen = () => useContext(OnScreenContext);
