import { formatPercent, formatSigned } from '@brolga/core/format';
import { dec, toCents } from '@brolga/core/money';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../theme';
import { Text } from '../basics/Text';

/** Stands where a figure is not known. */
export const NO_FIGURE = '–';

const BADGE_TONES = {
  neutral: { fill: 'field', ink: 'muted' },
  gain: { fill: 'gainTint', ink: 'gain' },
  loss: { fill: 'lossTint', ink: 'danger' },
  gold: { fill: 'goldTint', ink: 'gold' },
  solid: { fill: 'gold', ink: 'page' },
};
const CHANGE_FILLS = { gain: 'buy', loss: 'sell', muted: 'field' };

const isKnown = value => value !== null && value !== undefined;

/** The text tone of a signed figure. */
export function toneOf(value) {
  if (!isKnown(value) || dec(value).eq(0)) return 'muted';
  return dec(value).gt(0) ? 'gain' : 'loss';
}

export function Badge({ title, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { fill, ink } = BADGE_TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      <Text variant="caption" weight="semibold" tone={ink} numberOfLines={1}>
        {title}
      </Text>
    </View>
  );
}

/** The solid green or red percentage at the end of a price row. */
export function ChangeBadge({ percent }) {
  const { colors } = useTheme();
  const tone = toneOf(isKnown(percent) ? toCents(percent) : null);
  return (
    <View style={[styles.badge, styles.change, { backgroundColor: colors[CHANGE_FILLS[tone]] }]}>
      <Text variant="label" weight="semibold" tone={tone === 'muted' ? 'muted' : 'onSide'} numeric>
        {isKnown(percent) ? formatSigned(percent, formatPercent) : NO_FIGURE}
      </Text>
    </View>
  );
}

/** A signed, coloured figure: "+4.56 (+0.84%)", or either half alone. */
export function Change({ amount, percent, format, variant = 'small', weight = 'medium', ...rest }) {
  const amountText = isKnown(amount) && formatSigned(amount, format);
  const percentText = isKnown(percent) && formatSigned(percent, formatPercent);
  const text = amountText && percentText ? `${amountText} (${percentText})` : amountText || percentText || NO_FIGURE;
  const tone = /[1-9]/.test(text) ? toneOf(amount ?? percent) : 'muted';
  return (
    <Text variant={variant} weight={weight} tone={tone} numeric {...rest}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
  change: { minWidth: 68, minHeight: 26 },
});
