import { StyleSheet, View } from 'react-native';
import { space, styleFor, useTheme } from '../../theme';

const arranged = styleFor((gap, alignItems, justifyContent) => ({
  rowGap: gap,
  columnGap: gap,
  alignItems,
  justifyContent,
}));

export function Stack({ gap = space.md, align, justify, grow, padded, style, ...rest }) {
  return (
    <View style={[arranged(gap, align, justify), grow && styles.grow, padded && styles.padded, style]} {...rest} />
  );
}

export function Row({ gap = space.sm, align = 'center', wrap, style, ...rest }) {
  return <Stack gap={gap} align={align} style={[wrap ? styles.wrappingRow : styles.row, style]} {...rest} />;
}

/** Lets tabs and rows, which carry their own gutters, reach the edges of a padded screen or sheet. */
export function Bleed(props) {
  return <View style={styles.bleed} {...props} />;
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

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  padded: { paddingHorizontal: space.gutter },
  row: { flexDirection: 'row', flexWrap: 'nowrap' },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap' },
  bleed: { marginHorizontal: -space.gutter },
});
