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

/**
 * A row with its own gutters: an icon or `leading`, a title over a subtitle, a value over a hint, then `trailing`.
 * A button of the row's own goes in `action`, outside the part that is pressed. `clip` keeps each text to a line.
 */
export function ListRow({ icon, iconTone, leading, title, badge, subtitle, value, valueHint, trailing, ...frame }) {
  const { tone, chevron, action, clip, selected, padded = true, style, ...press } = frame;
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const Frame = press.onPress ? Tappable : View;
  const lines = clip ? 1 : undefined;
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
      <Stack gap={1} grow>
        <Row gap={0} wrap={hasLargeText} style={styles.heading}>
          <Line weight="semibold" tone={tone} numberOfLines={lines} style={styles.title}>
            {title}
          </Line>
          {badge}
        </Row>
        <Line variant="small" tone="muted" numberOfLines={lines}>
          {subtitle}
        </Line>
      </Stack>
      {(value !== undefined || valueHint !== undefined) && (
        <Stack gap={1} align="flex-end" style={styles.values}>
          <Line weight="semibold" align="right" numeric>
            {value}
          </Line>
          <Line variant="small" tone="muted" align="right" numeric>
            {valueHint}
          </Line>
        </Stack>
      )}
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
  title: { flexShrink: 1 },
  values: { maxWidth: '50%' },
  besideAction: { flex: 1, paddingRight: space.sm },
  actionGutter: { paddingRight: space.gutter },
}));
