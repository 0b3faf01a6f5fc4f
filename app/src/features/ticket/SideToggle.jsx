import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { Tappable, Text } from '../../shared';
import { makeStyles, radius, sizes, useTheme } from '../../theme';

const TIP = 14;
const TIPS = { buy: '0,0 1,0 14,22 1,44 0,44', sell: '14,0 13,0 0,22 13,44 14,44' };

/** Buy and Sell, with the chosen half filled and pointing at the other. */
export function SideToggle({ value, onChange, disabled }) {
  const { t } = useTranslation('ticket');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('side')} style={styles.track}>
      <View aria-hidden style={[styles.arrow, styles[value]]}>
        <View style={{ flex: 1, backgroundColor: colors[value] }} />
        <Svg width={TIP} height="100%" viewBox="0 0 14 44" preserveAspectRatio="none" style={styles.tip}>
          <Polygon points={TIPS[value]} fill={colors[value]} />
        </Svg>
      </View>
      {['buy', 'sell'].map(side => (
        <Tappable
          key={side}
          role="radio"
          aria-checked={side === value}
          disabled={disabled}
          onPress={() => onChange(side)}
          style={styles.half}
        >
          <Text
            weight="semibold"
            tone={side === value ? 'onSide' : 'muted'}
            style={side === value && { backgroundColor: colors[side] }}
          >
            {t(`orders:sides.${side}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radius.chip, backgroundColor: colors.panel, overflow: 'hidden' },
  half: { flex: 1, minHeight: sizes.touch, alignItems: 'center', justifyContent: 'center', outlineOffset: -2 },
  arrow: { position: 'absolute', top: 0, bottom: 0, width: '53%' },
  buy: { left: 0, flexDirection: 'row' },
  sell: { right: 0, flexDirection: 'row-reverse' },
  tip: { marginHorizontal: -1 },
}));
