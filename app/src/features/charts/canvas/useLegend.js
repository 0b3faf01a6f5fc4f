/** A phone's legend is views, which follow the crosshair's `slot` themselves. */
export const useLegend = ({ slot }) => ({ slot });
