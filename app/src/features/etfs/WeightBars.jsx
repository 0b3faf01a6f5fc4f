import { View } from 'react-native';
import { formatPercent } from '@brolga/core/format';
import { Row, Stack, Text } from '../../shared';
import { makeStyles, radius, space } from '../../theme';
import { SmallPrint } from './SmallPrint';

/** Rows of `{ name, weight_pct, hint, isRest }`, each with a bar drawn against the largest. */
export function WeightBars({ rows }) {
  const styles = useStyles();
  const largest = Math.max(...rows.filter(row => !row.isRest).map(row => Number(row.weight_pct)));
  return (
    <Stack gap={space.md}>
      {rows.map(({ name, weight_pct, hint, isRest }, index) => (
        <Stack key={index} role="group" aria-label={name} gap={space.xs}>
          <Row align="flex-start" gap={space.md}>
            <Text variant="label" tone={isRest ? 'muted' : 'text'} grow>
              {name}
            </Text>
            <Text variant="label" weight="semibold" tone={isRest ? 'muted' : 'text'} numeric>
              {formatPercent(weight_pct)}
            </Text>
          </Row>
          {!isRest && Number(weight_pct) > 0 && (
            <View style={[styles.bar, { width: `${(100 * Number(weight_pct)) / largest}%` }]} />
          )}
          {Boolean(hint) && <SmallPrint>{hint}</SmallPrint>}
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { height: 4, minWidth: 4, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
