import { View } from 'react-native';
import { makeStyles, space } from '../../theme';
import { Row, Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { IconCircle } from '../graphics/avatars';

/** Steps `{ title, detail, time, icon, tone, isAhead }`, oldest first, joined by a line. */
export function Timeline({ steps, label }) {
  const styles = useStyles();
  return (
    <View role="list" aria-label={label}>
      {steps.map(({ title, detail, time, icon = 'check', tone = 'gain', isAhead }, index) => (
        <Row key={index} role="listitem" gap={space.md} align="stretch">
          <Stack gap={0} align="center">
            <IconCircle icon={icon} tone={isAhead ? 'muted' : tone} size={28} />
            {index < steps.length - 1 && <View style={styles.line} />}
          </Stack>
          <Stack gap={2} grow style={[styles.words, index < steps.length - 1 && styles.spaced]}>
            <Row align="baseline">
              <Text weight="semibold" tone={isAhead ? 'muted' : 'text'} grow>
                {title}
              </Text>
              <Text variant="caption" tone="muted" numeric>
                {time}
              </Text>
            </Row>
            {Boolean(detail) && (
              <Text variant="small" tone="muted">
                {detail}
              </Text>
            )}
          </Stack>
        </Row>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  words: { paddingTop: space.xs },
  spaced: { paddingBottom: space.lg },
}));
