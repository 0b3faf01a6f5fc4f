import { View } from 'react-native';
import { Tappable } from '../buttons/Tappable';
import { FieldFrame } from '../fields/FieldFrame';

/** One choice among `options`. Each looks as `styleOf(option, isChosen)` and `children(option, isChosen)` say. */
export function RadioField({
  label,
  hideLabel,
  options,
  value,
  onChange,
  disabled,
  style,
  styleOf,
  children,
  ...rest
}) {
  return (
    <FieldFrame label={!hideLabel && label} {...rest}>
      <View role="radiogroup" aria-label={label} style={style}>
        {options.map(option => (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            disabled={disabled || option.disabled}
            onPress={() => onChange(option.value)}
            style={styleOf(option, option.value === value)}
          >
            {children(option, option.value === value)}
          </Tappable>
        ))}
      </View>
    </FieldFrame>
  );
}
