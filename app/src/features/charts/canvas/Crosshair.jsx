import { CHARACTER_WIDTH } from '@brolga/core/charts/shapes';
import { clamp } from '@brolga/core/charts/viewport';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme';
import { AxisTag, Tag } from './Axes';
import { formatCandleTime } from './figures';
import { rulesPath } from './paths';

export function Crosshair({ frame, slot, y }) {
  const { colors } = useTheme();
  const x = Math.floor(frame.xOf(slot)) + 0.5;
  const pane = frame.panes.findLast(({ top }) => top <= y);
  const time = formatCandleTime(frame.timeAt(slot), frame.interval);
  const width = time.length * CHARACTER_WIDTH + 8;
  const look = { fill: colors.text, ink: colors.page };
  return (
    <Svg width={frame.width} height={frame.height} testID="chart-crosshair">
      <Path
        d={`M${x} 0V${frame.plotHeight}${rulesPath([y], frame.plotWidth)}`}
        stroke={colors.outline}
        strokeDasharray="4 3"
      />
      <AxisTag frame={frame} y={Math.max(y, 9)} {...look}>
        {pane.format(pane.valueAt(y))}
      </AxisTag>
      <Tag x={clamp(x - width / 2, 0, frame.width - width)} y={frame.plotHeight + 12} width={width} {...look}>
        {time}
      </Tag>
    </Svg>
  );
}
