import { View } from 'react-native';
import { makeStyles, sizes, useTheme } from '../../theme';
import { Text } from '../basics/Text';
import { Tappable } from '../buttons/Tappable';

const STOPS = [0, 25, 50, 75, 100];

/** Five diamonds from 0 to 100%, coloured up to `value`. `fullLabel` names the last, such as "Max". */
export function PercentTrack({ label, value = 0, onChange, tone = 'chartUp', fullLabel }) {
  const styles = useStyles();
  const color = useTheme().colors[tone];
  const reached = Math.min(Math.max(value, 0), 100);
  return (
    <View role="group" aria-label={label} style={styles.track}>
      <View style={styles.line}>
        <View style={{ width: `${reached}%`, height: 2, backgroundColor: color }} />
      </View>
      {STOPS.map(stop => {
        const isChosen = stop === value;
        return (
          <Tappable key={stop} onPress={() => onChange(stop)} style={styles.stop}>
            <View style={[styles.diamond, stop <= reached && { backgroundColor: color, borderColor: color }]} />
            <Text
              variant="caption"
              weight={isChosen ? 'semibold' : 'regular'}
              tone={isChosen ? 'text' : 'muted'}
              maxFontSizeMultiplier={1.3}
            >
              {(stop === 100 && fullLabel) || `${stop}%`}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -8 },
  line: {
    position: 'absolute',
    top: 11,
    left: sizes.touch / 2,
    right: sizes.touch / 2,
    backgroundColor: colors.divider,
  },
  stop: { width: sizes.touch, flexShrink: 1, minHeight: sizes.touch, alignItems: 'center', gap: 8, paddingTop: 7 },
  diamond: {
    width: 10,
    height: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
    transform: [{ rotate: '45deg' }],
  },
}));
