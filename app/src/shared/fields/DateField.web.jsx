import { View } from 'react-native';
import { fonts, typeScale, useTheme } from '../../theme';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import { useFocus } from './useFocus';

// Without a latest date, browsers let the year run to six digits.
const LAST_DATE = '9999-12-31';
const BARE_INPUT = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: fonts.regular,
  fontSize: typeScale.lead.fontSize,
};

export function DateField({ label, value, onChange, onBlur, min, max = LAST_DATE, disabled, error, ...frame }) {
  const { colors, isDark } = useTheme();
  const field = useFieldStyles();
  const [isFocused, focusHandlers] = useFocus({ onBlur });
  return (
    <FieldFrame label={label} error={error} {...frame}>
      <View style={[field.box, isFocused && field.focused, error && field.invalid, disabled && field.disabled]}>
        <input
          type="date"
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          min={min}
          max={max}
          disabled={disabled}
          onChange={event => onChange(event.target.value)}
          style={{ ...BARE_INPUT, color: colors.text, colorScheme: isDark ? 'dark' : 'light' }}
          {...focusHandlers}
        />
      </View>
    </FieldFrame>
  );
}
