import { View } from 'react-native';
import { makeStyles, radius, sizes, space, useHasLargeText } from '../../theme';
import { Text } from '../basics/Text';
import { Tappable } from '../buttons/Tappable';
import { FieldFrame } from '../fields/FieldFrame';

/** Two to four short choices side by side. */
export function Segmented({ label, hideLabel, options, value, onChange, disabled, ...frame }) {
  const styles = useStyles();
  const size = useHasLargeText() ? styles.fitted : styles.even;
  return (
    <FieldFrame label={!hideLabel && label} {...frame}>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map(option => {
          const isChosen = option.value === value;
          return (
            <Tappable
              key={option.value}
              role="radio"
              aria-checked={isChosen}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[styles.segment, size, isChosen && styles.chosen]}
            >
              <Text variant="label" weight="semibold" tone={isChosen ? 'text' : 'muted'} align="center">
                {option.label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </FieldFrame>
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
