import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { radius, space, useTheme } from '../../theme';
import { Dot, Row, Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { seriesColor } from './plotting';

// Everything here draws `parts`: `{ label, value, note, color }`, coloured by position unless told.
const GAP = 2;

const totalOf = parts => parts.reduce((total, part) => total + Number(part.value), 0);
const captionOf = part => [part.label, part.note].filter(Boolean).join(' ');

function useColorOf() {
  const { colors } = useTheme();
  return (part, index) => part.color ?? seriesColor(colors, index);
}

export function Legend({ parts }) {
  const colorOf = useColorOf();
  return (
    <Row wrap gap={space.xs} style={styles.legend}>
      {parts.map((part, index) => (
        <Row key={index} gap={5} style={styles.entry}>
          <Dot color={colorOf(part, index)} />
          <Text variant="caption" numeric style={styles.entry}>
            {captionOf(part)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** With `total`, whatever the parts leave of it stays an empty track, so partial data is never scaled up. */
export function AllocationBar({ parts, total, legend = true }) {
  const { colors } = useTheme();
  const colorOf = useColorOf();
  const whole = Math.max(Number(total ?? 0), totalOf(parts)) || 1;
  const rest = 1 - totalOf(parts) / whole;
  return (
    <Stack gap={space.sm}>
      <View aria-hidden style={[styles.bar, { height: 6 }]}>
        {parts.map(
          (part, index) =>
            Number(part.value) > 0 && (
              <View
                key={index}
                style={{ flex: (100 * Number(part.value)) / whole, backgroundColor: colorOf(part, index) }}
              />
            ),
        )}
        {rest > 0.001 && <View style={{ flex: 100 * rest, backgroundColor: colors.divider }} />}
      </View>
      {legend && <Legend parts={parts} />}
    </Stack>
  );
}

/** A ring of parts, with `children` in its middle. */
export function Donut({ parts, total, size = 84, thickness = 10, children }) {
  const { colors } = useTheme();
  const colorOf = useColorOf();
  const ring = { cx: size / 2, cy: size / 2, r: (size - thickness) / 2, fill: 'none', strokeWidth: thickness };
  const around = 2 * Math.PI * ring.r;
  const whole = Math.max(Number(total ?? 0), totalOf(parts)) || 1;
  const lengthOf = value => (Number(value) / whole) * around;
  return (
    <View style={[styles.donut, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          {totalOf(parts) < whole && <Circle {...ring} stroke={colors.divider} />}
          {parts.map((part, index) => (
            <Circle
              key={index}
              {...ring}
              stroke={colorOf(part, index)}
              strokeDasharray={`${Math.max(lengthOf(part.value) - (parts.length > 1 ? GAP : 0), 0)} ${around}`}
              strokeDashoffset={-lengthOf(totalOf(parts.slice(0, index)))}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

export function ProgressBar({ label, value, total = 100, tone = 'primary' }) {
  const { colors } = useTheme();
  const percent = Math.min(Math.round((100 * Number(value)) / Number(total)) || 0, 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={[styles.bar, { height: 4, backgroundColor: colors.divider }]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colors[tone] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: space.lg },
  entry: { flexShrink: 1 },
  bar: { flexDirection: 'row', gap: GAP, borderRadius: radius.pill, overflow: 'hidden' },
  donut: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
