import { createContext, useContext } from 'react';

export const FrameContext = createContext(null);

/** The chart's frame, which is new at every step of a pan. Call it in the smallest component that moves. */
export const useFrame = () => useContext(FrameContext);
