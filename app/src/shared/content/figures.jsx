import { Children, cloneElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, useHasLargeText } from '../../theme';
import { Row, Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { NO_FIGURE } from './badges';

function Figure({ children, ...text }) {
  if (children && typeof children === 'object') return children;
  return (
    <Text weight="semibold" numeric {...text}>
      {children ?? NO_FIGURE}
    </Text>
  );
}

function Note({ children, align }) {
  if (!children) return null;
  return (
    <Text variant="caption" tone="muted" align={align}>
      {children}
    </Text>
  );
}

/** A label on the left and its value on the right. `strong` marks a total. */
export function ValueRow({ label, value, hint, valueHint, tone, strong, trailing }) {
  const hasLargeText = useHasLargeText();
  const isCrowded = hasLargeText && Boolean(trailing);
  const isHintBelow = hasLargeText && Boolean(hint);
  const group = { role: 'group', 'aria-label': label };
  const row = (
    <Row {...(!isHintBelow && group)} gap={space.md} align={trailing ? 'center' : 'flex-start'}>
      <Stack gap={2} style={styles.label}>
        <Text
          variant={strong ? 'body' : 'label'}
          weight={strong ? 'semibold' : 'regular'}
          tone={strong ? 'text' : 'muted'}
        >
          {label}
        </Text>
        {!isHintBelow && <Note>{hint}</Note>}
      </Stack>
      <Stack gap={2} align="flex-end" style={isCrowded ? styles.narrowValue : styles.value}>
        <Figure variant={strong ? 'lead' : 'label'} tone={tone} align="right" style={styles.fitted} selectable>
          {value}
        </Figure>
        <Note align="right">{valueHint}</Note>
      </Stack>
      {trailing}
    </Row>
  );
  if (!isHintBelow) return row;
  return (
    <Stack gap={2} {...group}>
      {row}
      <Note>{hint}</Note>
    </Stack>
  );
}

/** A small label above its value. */
export function Stat({ label, value, hint, tone, align = 'left', variant = 'body', grow }) {
  return (
    <Stack
      role="group"
      aria-label={label}
      gap={2}
      grow={grow}
      align={align === 'right' ? 'flex-end' : 'flex-start'}
      style={styles.stat}
    >
      <Note align={align}>{label}</Note>
      <Figure variant={variant} tone={tone} align={align}>
        {value}
      </Figure>
      <Note align={align}>{hint}</Note>
    </Stack>
  );
}

/** Stats spread across a row, with the last against the right edge. In large text they break into lines. */
export function StatRow({ children }) {
  const stats = Children.toArray(children);
  const wraps = useHasLargeText();
  return (
    <Row gap={space.md} align="flex-start" justify="space-between" wrap={wraps}>
      {stats.map((stat, index) =>
        !wraps && index > 0 && index === stats.length - 1 ? cloneElement(stat, { align: 'right' }) : stat,
      )}
    </Row>
  );
}

/** A headline figure with its currency or unit in grey after it. */
export function BigFigure({ value, unit, variant = 'balance', ...text }) {
  return (
    <Text variant={variant} weight="semibold" numeric {...text}>
      {value ?? NO_FIGURE}
      {Boolean(unit) && (
        <Text variant={variant === 'balance' ? 'lead' : 'caption'} weight="regular" tone="muted">
          {` ${unit}`}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '65%' },
  narrowValue: { maxWidth: '45%' },
  fitted: { maxWidth: '100%' },
  stat: { flexShrink: 1 },
});
