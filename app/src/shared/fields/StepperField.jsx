import { dec, max } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { fonts, typeScale, useTheme } from '../../theme';
import { Text } from '../basics/Text';
import { IconButton } from '../buttons/IconButton';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import { readNumber } from './numbers';
import { useFocus } from './useFocus';

/** A number between minus and plus buttons. They move it by `step`, or call `onStep(-1 or 1)` where steps vary. */
export function StepperField({ label, value, onChange, step = 1, onStep, whole, error, ...rest }) {
  const { placeholder = '0', unit, onSubmit, ...frame } = rest;
  const { t } = useTranslation('kit');
  const { colors } = useTheme();
  const field = useFieldStyles();
  const [isFocused, focusHandlers] = useFocus();
  const labelHeight = typeScale.caption.lineHeight * useWindowDimensions().fontScale;

  const typed = readNumber(value, unit);
  const current = dec(typed.value ?? 0);
  const stepEvenly = direction => onChange(max(current.plus(dec(step).times(direction)), 0).toFixed());

  const stepButton = (icon, name, direction) => (
    <IconButton
      icon={icon}
      label={t(name, { label })}
      tone="muted"
      size={16}
      disabled={Boolean(typed.problem)}
      onPress={() => (onStep ?? stepEvenly)(direction)}
    />
  );

  return (
    <FieldFrame error={error} {...frame}>
      <View style={[field.box, field.compact, styles.box, isFocused && field.focused, error && field.invalid]}>
        <Text aria-hidden variant="caption" tone="muted" align="center" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {stepButton('minus', 'decrease', -1)}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          onChangeText={onChange}
          onSubmitEditing={onSubmit && (() => onSubmit())}
          placeholder={placeholder}
          placeholderTextColor={colors.muted}
          inputMode={whole ? 'numeric' : 'decimal'}
          autoComplete="off"
          style={[field.input, styles.input, { paddingTop: labelHeight }]}
          {...focusHandlers}
        />
        {stepButton('plus', 'increase', 1)}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0 },
  label: { position: 'absolute', top: 4, left: 0, right: 0, pointerEvents: 'none' },
  input: { marginVertical: 4, textAlign: 'center', fontFamily: fonts.semibold, fontVariant: ['tabular-nums'] },
});
