import { View } from 'react-native';
import { LazyBoundary, lazyNamed } from '../../navigation';
import { sizes } from '../../theme';
import { ChartSkeleton } from './ChartSkeleton';

const ChartPanel = lazyNamed(() => import('./ChartPanel'), 'ChartPanel');

/**
 * An instrument's chart under its toolbar. In a page that scrolls, give the plot's `height`; without one it fills its
 * parent.
 */
export function PriceChart({ instrument, height, ...rest }) {
  const skeleton = (
    <View style={height ? { height: height + sizes.touch } : { flex: 1 }}>
      <ChartSkeleton />
    </View>
  );
  return (
    <LazyBoundary fallback={skeleton}>
      <ChartPanel key={instrument.symbol} instrument={instrument} height={height} {...rest} />
    </LazyBoundary>
  );
}
