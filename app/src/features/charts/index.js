import { screen } from '../../navigation';
import { PriceChart } from './PriceChart';
import { CandlesAhead } from './queries';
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
  slots: {
    'instrument.ahead': [{ key: 'candles', component: CandlesAhead }],
    'instrument.chart': [{ key: 'price', component: PriceChart }],
  },
};
