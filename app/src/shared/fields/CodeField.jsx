import { OtpInput } from 'react-native-otp-entry';
import { fonts, useTheme } from '../../theme';
import { FieldFrame } from './FieldFrame';

/** Six boxes for a one-time code. It keeps its own digits: `ref.current.clear()` empties it. */
export function CodeField({ ref, label, error, autoFocus = true, onChange, onFilled }) {
  const { colors } = useTheme();
  return (
    <FieldFrame label={label} error={error}>
      <OtpInput
        ref={ref}
        numberOfDigits={6}
        type="numeric"
        autoFocus={autoFocus}
        focusColor={colors.text}
        onTextChange={onChange}
        onFilled={onFilled}
        textInputProps={{ 'aria-label': label }}
        theme={{
          containerStyle: { maxWidth: 340 },
          pinCodeContainerStyle: {
            width: 46,
            height: 53,
            borderRadius: 10,
            borderColor: error ? colors.danger : colors.field,
            backgroundColor: colors.field,
          },
          pinCodeTextStyle: { fontFamily: fonts.semibold, fontSize: 20, color: colors.text },
        }}
      />
    </FieldFrame>
  );
}
