import { View } from 'react-native';
import { makeStyles, radius, sizes } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Tappable } from './Tappable';

/** `label` is what a screen reader says, and should include `count` where there is one. */
export function IconButton({ icon, label, tone, size = 22, count, disabled, style, ...rest }) {
  const styles = useStyles();
  return (
    <Tappable
      label={label}
      highlight
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled, style]}
      {...rest}
    >
      <Icon name={icon} size={size} tone={tone} />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="caption" weight="semibold" tone="onSide" allowFontScaling={false}>
            {count > 9 ? '9+' : count}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    outlineOffset: -5,
  },
  disabled: { opacity: 0.35 },
  count: {
    position: 'absolute',
    top: 5,
    left: 23,
    minWidth: 15,
    paddingHorizontal: 3,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.sell,
  },
}));
