import { CHARACTER_WIDTH } from '@brolga/core/charts/shapes';
import { clamp } from '@brolga/core/charts/viewport';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme';
import { AxisTag, Tag } from './Axes';
import { formatCandleTime } from './figures';
import { slotAt } from './frame';
import { useFrame } from './frameContext';
import { rulesPath } from './paths';

function Marks({ pointer }) {
  const { colors } = useTheme();
  const frame = useFrame();
  const { y } = pointer;
  const slot = slotAt(frame, pointer);
  const x = Math.floor(frame.xOf(slot)) + 0.5;
  const pane = frame.panes.findLast(({ top }) => top <= y);
  const time = formatCandleTime(frame.timeAt(slot), frame.interval);
  const width = time.length * CHARACTER_WIDTH + 8;
  const look = { fill: colors.text, ink: colors.page };
  return (
    <>
      <Path
        d={`M${x} 0V${frame.plotHeight}${rulesPath([y], frame.plotWidth)}`}
        stroke={colors.outline}
        strokeDasharray="4 3"
      />
      <AxisTag frame={frame} y={Math.max(y, 9)} text={pane.format(pane.valueAt(y))} {...look} />
      <Tag
        x={clamp(x - width / 2, 0, frame.width - width)}
        y={frame.plotHeight + 12}
        width={width}
        text={time}
        {...look}
      />
    </>
  );
}

export const Crosshair = memo(function Crosshair({ pointer, width, height }) {
  return (
    <Svg width={width} height={height} testID="chart-crosshair">
      <Marks pointer={pointer} />
    </Svg>
  );
});
