import { View } from 'react-native';
import { space, useTheme } from '../../theme';

const GROW = { flex: 1, minWidth: 0 };
const PADDED = { paddingHorizontal: space.gutter };

export function Stack({ gap = space.md, align, justify, grow, padded, style, ...rest }) {
  const arrangement = { rowGap: gap, columnGap: gap, alignItems: align, justifyContent: justify };
  return <View style={[arrangement, grow && GROW, padded && PADDED, style]} {...rest} />;
}

export function Row({ gap = space.sm, align = 'center', wrap, style, ...rest }) {
  const direction = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack gap={gap} align={align} style={[direction, style]} {...rest} />;
}

/** Lets tabs and rows, which carry their own gutters, reach the edges of a padded screen or sheet. */
export function Bleed(props) {
  return <View style={{ marginHorizontal: -space.gutter }} {...props} />;
}

export function Divider({ vertical, style }) {
  const { colors } = useTheme();
  const line = vertical ? { width: 1 } : { height: 1 };
  return <View style={[line, { alignSelf: 'stretch', backgroundColor: colors.divider }, style]} />;
}

export function Dot({ tone = 'outline', color, size = 8 }) {
  const { colors } = useTheme();
  return <View style={{ width: size, height: size, borderRadius: size, backgroundColor: color ?? colors[tone] }} />;
}
