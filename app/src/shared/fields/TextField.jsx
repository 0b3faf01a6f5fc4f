import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../theme';
import { Text } from '../basics/Text';
import { IconButton } from '../buttons/IconButton';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import { useFocus } from './useFocus';

const Affix = ({ children }) => (typeof children === 'string' ? <Text tone="muted">{children}</Text> : children);

export function TextField({ label, hideLabel, hint, error, grow, style, prefix, suffix, disabled, ...input }) {
  const { value, onChange, onFocus, onBlur, onSubmit, attempt, ...rest } = input;
  const { colors } = useTheme();
  const field = useFieldStyles();
  const [isFocused, focusHandlers] = useFocus({ onFocus, onBlur });
  return (
    <FieldFrame label={!hideLabel && label} hint={hint} error={error} attempt={attempt} grow={grow} style={style}>
      <View style={[field.box, isFocused && field.focused, error && field.invalid, disabled && field.disabled]}>
        <Affix>{prefix}</Affix>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-disabled={disabled}
          readOnly={disabled}
          value={value ?? ''}
          onChangeText={onChange}
          onSubmitEditing={onSubmit && (() => onSubmit())}
          placeholderTextColor={colors.muted}
          style={[field.input, rest.multiline && styles.multiline]}
          {...focusHandlers}
          {...rest}
        />
        <Affix>{suffix}</Affix>
      </View>
    </FieldFrame>
  );
}

/** Its value stays the text as typed: read it with `readNumber`. */
export function NumberField({ whole, ...rest }) {
  return <TextField inputMode={whole ? 'numeric' : 'decimal'} autoComplete="off" autoCorrect={false} {...rest} />;
}

export function PasswordField(props) {
  const { t } = useTranslation('kit');
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      suffix={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'hideTyping' : 'showTyping')}
          tone="muted"
          size={20}
          style={styles.reveal}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingVertical: 14, textAlignVertical: 'top' },
  reveal: { marginRight: -10 },
});
