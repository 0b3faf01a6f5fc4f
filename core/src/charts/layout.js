export const MAX_INDICATORS = 5;
export const MAX_DRAWINGS = 100;
export const EMPTY_LAYOUT = { indicators: [], drawings: [] };
