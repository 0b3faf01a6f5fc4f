import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { makeStyles, space, typeScale, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { IconButton } from '../buttons/IconButton';
import { Tappable } from '../buttons/Tappable';
import { useFieldStyles } from './FieldFrame';
import { useFocus } from './useFocus';

const LONGEST_SEARCH = 100;

export function SearchField({ value, onChange, onSubmit, placeholder, style, ...rest }) {
  const { t } = useTranslation('kit');
  const { colors } = useTheme();
  const field = useFieldStyles();
  const styles = useStyles();
  const [isFocused, focusHandlers] = useFocus();
  return (
    <View style={[field.box, field.compact, styles.box, isFocused && field.focused, style]}>
      <Icon name="magnify" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit && (() => onSubmit())}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        maxLength={LONGEST_SEARCH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[field.input, styles.input]}
        {...focusHandlers}
        {...rest}
      />
      {Boolean(value) && (
        <IconButton icon="close-circle" label={t('clear')} tone="muted" size={18} onPress={() => onChange('')} />
      )}
    </View>
  );
}

/** Looks like a search field, and opens the screen that has one. */
export function SearchButton({ placeholder, onPress, style }) {
  const field = useFieldStyles();
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} style={[field.box, field.compact, styles.box, style]}>
      <Icon name="magnify" tone="muted" />
      <Text tone="muted" numberOfLines={1} grow>
        {placeholder}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: { minHeight: 46, gap: space.sm, paddingLeft: space.md, paddingRight: 0, backgroundColor: colors.panel },
  input: { fontSize: typeScale.body.fontSize },
}));
