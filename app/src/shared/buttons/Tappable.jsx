import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../../theme';

// Browsers expect Space to work on these, and Pressable handles it only for buttons.
const PRESSED_BY_SPACE = ['checkbox', 'switch', 'radio', 'tab'];

/** The base of every control. It dims when pressed, or with `highlight` shades its background as rows do. */
export function Tappable({ role = 'button', label, highlight, disabled, onPress, style, ...rest }) {
  const { colors } = useTheme();

  function pressBySpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  }

  function feedback({ pressed, hovered }) {
    if (disabled || !(pressed || hovered)) return null;
    if (highlight) return { backgroundColor: pressed ? colors.skeleton : colors.hover };
    return pressed && styles.pressed;
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      onKeyDown={PRESSED_BY_SPACE.includes(role) ? pressBySpace : undefined}
      style={state => [style, feedback(state)]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
