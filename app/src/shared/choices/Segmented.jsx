import { makeStyles, radius, sizes, space, useHasLargeText } from '../../theme';
import { Text } from '../basics/Text';
import { RadioField } from './RadioField';

/** Two to four short choices side by side. */
export function Segmented(field) {
  const styles = useStyles();
  const size = useHasLargeText() ? styles.fitted : styles.even;
  const styleOf = (_option, isChosen) => [styles.segment, size, isChosen && styles.chosen];
  return (
    <RadioField {...field} style={styles.track} styleOf={styleOf}>
      {(option, isChosen) => (
        <Text variant="label" weight="semibold" tone={isChosen ? 'text' : 'muted'} align="center">
          {option.label}
        </Text>
      )}
    </RadioField>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  even: { flex: 1 },
  fitted: { flexGrow: 1, flexShrink: 1 },
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.field, backgroundColor: colors.field },
  segment: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.field,
    borderWidth: 3,
    borderColor: colors.field,
  },
  chosen: { backgroundColor: colors.page },
}));
