import Svg from 'react-native-svg';
import { Icon } from '../../shared';
import { useTheme } from '../../theme';
import { Handles, Shapes } from './canvas/Drawings';

const SIZE = { width: 44, height: 32 };

// prettier-ignore
const SAMPLE_POINTS = {
  1: [[22, 16]],
  2: [[9, 27], [35, 5]],
  3: [[5, 18], [39, 3], [22, 24]],
  4: [[4, 28], [17, 9], [26, 22], [40, 3]],
  ray: [[14, 24], [30, 12]],
  horizontal_ray: [[16, 16]],
  pitchfork: [[2, 28], [16, 10], [26, 25]],
  fib_extension: [[4, 29], [12, 20], [22, 27]],
  fib_time_zones: [[3, 16], [7.5, 16]],
  triangle: [[7, 28], [22, 4], [37, 28]],
  risk_reward: [[6, 20], [38, 2], [38, 30]],
};
const NO_WORDS = { price: () => '', span: () => '' };

/** A tool's icon, drawn by the tool itself. */
export function ToolPicture({ tool }) {
  const { colors } = useTheme();
  const sample = SAMPLE_POINTS[tool.id] ?? SAMPLE_POINTS[tool.pointCount];
  const points = sample.map(([x, y]) => ({ x, y, price: 1, ts: 0, index: 0 }));
  const shapes = tool.shapes(points, NO_WORDS).filter(shape => shape.kind !== 'label');
  if (shapes.length === 0) return <Icon name="format-text" size={SIZE.height} />;
  return (
    <Svg aria-hidden {...SIZE}>
      <Shapes shapes={shapes} color={colors.text} />
      {tool.group === 'lines' && tool.id !== 'arrow' && <Handles points={points} radius={2} color={colors.text} />}
    </Svg>
  );
}
