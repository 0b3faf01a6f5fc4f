import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../../theme';

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, tone = 'text', style }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[tone]}
      style={[{ width: size, lineHeight: size }, style]}
    />
  );
}
