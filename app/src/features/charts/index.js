import { screen } from '../../navigation';
import { PriceChart } from './PriceChart';
import { prefetchCandles } from './queries';
import { strings } from './strings';

export { useFrame as useChartFrame } from './canvas/frameContext';
export { PriceChart } from './PriceChart';

export default {
  strings,
  screens: [
    // A drag from the left edge pans the chart, and must not also leave it.
    screen('chart', 'charts:title', () => import('./ChartScreen'), {
      section: 'markets',
      options: { gestureEnabled: false },
    }),
  ],
  slots: { 'instrument.chart': [{ key: 'price', component: PriceChart, prefetch: prefetchCandles }] },
};
