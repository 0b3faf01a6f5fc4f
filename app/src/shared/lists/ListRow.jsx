import { View } from 'react-native';
import { makeStyles, sizes, space, useHasLargeText } from '../../theme';
import { Icon } from '../basics/Icon';
import { Row, Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { Tappable } from '../buttons/Tappable';
import { IconCircle } from '../graphics/avatars';

function Line({ children, ...text }) {
  if (!children && children !== 0) return null;
  return typeof children === 'object' ? children : <Text {...text}>{children}</Text>;
}

/** Two columns would be too narrow for large text, so `right` drops to a line of its own where it must. */
function Pair({ left, right, wraps = true }) {
  const styles = useStyles();
  return (
    <Row gap={0} align="flex-start" justify="flex-end" wrap={wraps} style={styles.heading}>
      <View style={styles.left}>{left}</View>
      <View style={styles.right}>{right}</View>
    </Row>
  );
}

/**
 * A row with its own gutters: an icon or `leading`, a title over a subtitle, a value over a hint, then `trailing`.
 * A `status` badge also goes at the end, or with the title in large text.
 * A button of the row's own goes in `action`, outside the part that is pressed. `clip` keeps each text to a line.
 */
export function ListRow({ icon, iconTone, leading, title, badge, subtitle, value, valueHint, trailing, ...frame }) {
  const { status, tone, chevron, action, clip, selected, padded = true, style, ...press } = frame;
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const Frame = press.onPress ? Tappable : View;
  const lines = clip ? 1 : undefined;
  const hasFigures = value !== undefined || valueHint !== undefined;
  const heading = (
    <Row gap={0} wrap={hasLargeText} style={styles.heading}>
      <Line weight="semibold" tone={tone} numberOfLines={lines} style={styles.title}>
        {title}
      </Line>
      {badge}
      {hasLargeText && status}
    </Row>
  );
  const detail = (
    <Line variant="small" tone="muted" numberOfLines={lines}>
      {subtitle}
    </Line>
  );
  const figure = (
    <Line weight="semibold" align="right" numeric>
      {value}
    </Line>
  );
  const figureHint = (
    <Line variant="small" tone="muted" align="right" numeric>
      {valueHint}
    </Line>
  );
  const row = (
    <Frame
      {...(press.onPress && { highlight: padded })}
      style={[
        styles.row,
        Boolean(subtitle || icon || leading) && styles.tall,
        padded && styles.padded,
        selected && styles.selected,
        action && styles.besideAction,
        press.disabled && styles.disabled,
        style,
      ]}
      {...press}
    >
      {icon ? <IconCircle icon={icon} tone={iconTone ?? tone} /> : leading}
      {hasFigures && hasLargeText ? (
        <Stack gap={1} grow>
          <Pair left={heading} right={figure} />
          <Pair left={detail} right={figureHint} wraps={!clip} />
        </Stack>
      ) : (
        <>
          <Stack gap={1} grow>
            {heading}
            {detail}
          </Stack>
          {hasFigures && (
            <Stack gap={1} align="flex-end" style={styles.values}>
              {figure}
              {figureHint}
            </Stack>
          )}
        </>
      )}
      {!hasLargeText && status}
      {trailing}
      {chevron && <Icon name="chevron-right" tone="muted" />}
    </Frame>
  );
  if (!action) return row;
  return (
    <Row gap={0} style={padded && styles.actionGutter}>
      {row}
      {action}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: space.sm,
    outlineOffset: -2,
  },
  tall: { minHeight: sizes.row },
  padded: { paddingHorizontal: space.gutter },
  selected: { backgroundColor: colors.panel },
  disabled: { opacity: 0.5 },
  heading: { columnGap: 6 },
  title: { flexShrink: 1, minWidth: 0 },
  left: { flexGrow: 1, flexShrink: 1 },
  right: { maxWidth: '100%', alignItems: 'flex-end' },
  values: { maxWidth: '50%' },
  besideAction: { flex: 1, paddingRight: space.sm },
  actionGutter: { paddingRight: space.gutter },
}));
