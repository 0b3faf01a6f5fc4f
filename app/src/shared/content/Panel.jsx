import { StyleSheet, View } from 'react-native';
import { makeStyles, radius, space, useHasLargeText, useTheme } from '../../theme';
import { Row, Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { Tappable } from '../buttons/Tappable';
import { Gradient } from '../graphics/Gradient';

const HEADING = { columnGap: space.sm };
const WHOLE_TITLE = { flexGrow: 1, flexShrink: 1, minWidth: 0 };

function Heading({ title, trailing, variant }) {
  const wraps = useHasLargeText();
  if (!title) return null;
  return (
    <Row gap={0} wrap={wraps} style={HEADING}>
      <Text variant={variant} weight="semibold" heading grow={!wraps} style={wraps && WHOLE_TITLE}>
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="small" tone="muted">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </Row>
  );
}

/** A flat grey card. `gradient` warms it towards gold, for the one card that leads a screen. */
export function Panel({ title, trailing, gap = space.sm, selected, gradient, grow, style, children, ...rest }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const Frame = rest.onPress ? Tappable : View;
  return (
    <Frame style={[styles.panel, { gap }, selected && styles.selected, grow && styles.grow, style]} {...rest}>
      {gradient && <Gradient from={colors.goldTint} to={colors.panel} style={[StyleSheet.absoluteFill, styles.wash]} />}
      <Heading title={title} trailing={trailing} variant="body" />
      {children}
    </Frame>
  );
}

/** A titled part of a screen. */
export function Section({ title, trailing, gap = space.sm, children, ...rest }) {
  return (
    <Stack gap={gap} {...rest}>
      <Heading title={title} trailing={trailing} variant="heading" />
      {children}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.panel,
    backgroundColor: colors.panel,
  },
  selected: { borderColor: colors.text },
  grow: { flex: 1, minWidth: 0 },
  wash: { borderRadius: radius.card - 1 },
}));
