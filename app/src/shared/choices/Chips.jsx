import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, radius, sizes, space } from '../../theme';
import { Icon } from '../basics/Icon';
import { Row } from '../basics/layout';
import { Text } from '../basics/Text';
import { Tappable } from '../buttons/Tappable';

const NEIGHBOUR_PEEK = 120;

export function Chip({ title, selected, icon, trailingIcon, outlined, role = 'button', ...rest }) {
  const styles = useStyles();
  const tone = selected ? 'text' : 'muted';
  const state = role === 'button' ? {} : { 'aria-checked': Boolean(selected) };
  return (
    <Tappable role={role} style={styles.target} {...state} {...rest}>
      <View style={[styles.chip, outlined && styles.outlined, selected && styles.selected]}>
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="small" weight={selected ? 'semibold' : 'medium'} tone={tone}>
          {title}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} tone={tone} />}
      </View>
    </Tappable>
  );
}

/** One choice among chips, in a row that scrolls sideways or, with `wrap`, breaks into lines. */
export function Chips({ options, value, onChange, label, wrap, outlined, padded, style }) {
  const styles = useStyles();
  const scroller = useRef(null);
  const reveal = ({ nativeEvent }) =>
    scroller.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - NEIGHBOUR_PEEK), animated: false });
  const chips = (
    <Row role="radiogroup" aria-label={label} gap={0} wrap={wrap} padded={padded} style={outlined && styles.spaced}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          title={option.label}
          icon={option.icon}
          outlined={outlined}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={option.value === value ? reveal : undefined}
        />
      ))}
    </Row>
  );
  return (
    <View style={style}>
      {wrap ? (
        chips
      ) : (
        <ScrollView
          ref={scroller}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          {chips}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center', outlineOffset: -2 },
  chip: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    borderRadius: radius.chip,
  },
  outlined: { minHeight: 32, borderWidth: 1, borderColor: colors.divider },
  selected: { backgroundColor: colors.field, borderColor: colors.text },
  spaced: { columnGap: space.sm },
}));
