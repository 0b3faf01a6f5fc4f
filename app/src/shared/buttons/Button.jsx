import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, sizes, space, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Tappable } from './Tappable';

const VARIANTS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  secondary: { fill: 'field', ink: 'text' },
  buy: { fill: 'buy', ink: 'onSide' },
  sell: { fill: 'sell', ink: 'onSide' },
  outline: { fill: 'clear', ink: 'text', border: 'outline' },
  danger: { fill: 'clear', ink: 'danger', border: 'danger' },
  plain: { fill: 'clear', ink: 'text' },
};
const SIZES = {
  large: { text: 'heading', icon: 20 },
  medium: { text: 'label', icon: 18 },
  small: { text: 'small', icon: 15 },
};

/** A smaller button only looks smaller: its target is always 44 points high. */
export function Button({ title, variant = 'primary', size = 'large', icon, loading, disabled, grow, style, ...rest }) {
  const { colors } = useTheme();
  const { fill, ink, border = fill } = VARIANTS[variant];
  return (
    <Tappable
      disabled={Boolean(disabled)}
      aria-busy={loading}
      style={[styles.target, grow && styles.grow, disabled && styles.disabled, style]}
      {...rest}
      // A busy button ignores presses but stays enabled, or it would lose the keyboard's focus.
      {...(loading && { onPress: undefined })}
    >
      <View style={[styles.face, styles[size], { backgroundColor: colors[fill], borderColor: colors[border] }]}>
        {loading && <ActivityIndicator aria-hidden size="small" color={colors[ink]} />}
        {icon && !loading && <Icon name={icon} size={SIZES[size].icon} tone={ink} />}
        <Text variant={SIZES[size].text} weight="semibold" tone={ink} align="center" style={styles.title}>
          {title}
        </Text>
      </View>
    </Tappable>
  );
}

export function TextLink({ title, tone = 'gold', variant = 'label', icon, disabled, style, ...rest }) {
  return (
    <Tappable disabled={disabled} style={[styles.link, disabled && styles.disabled, style]} {...rest}>
      <Text variant={variant} weight="semibold" tone={tone} style={styles.title}>
        {title}
      </Text>
      {icon && <Icon name={icon} size={15} tone={tone} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // Without a gap, the keyboard's ring cannot be seen around a dark button.
  target: { minHeight: sizes.touch, justifyContent: 'center', borderRadius: radius.pill, outlineOffset: 2 },
  grow: { flex: 1 },
  disabled: { opacity: 0.35 },
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, borderWidth: 1 },
  large: { minHeight: sizes.button, paddingHorizontal: space.lg, borderRadius: radius.pill },
  medium: { minHeight: 38, paddingHorizontal: 18, borderRadius: radius.pill },
  small: { minHeight: 28, paddingHorizontal: space.md, borderRadius: 6 },
  title: { flexShrink: 1, paddingVertical: 2 },
  link: { minHeight: sizes.touch, minWidth: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
