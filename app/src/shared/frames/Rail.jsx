import { ScrollView, useWindowDimensions, View } from 'react-native';
import { makeStyles, sizes, space } from '../../theme';
import { Icon } from '../basics/Icon';
import { Logo } from '../basics/Logo';
import { Text } from '../basics/Text';
import { Tappable } from '../buttons/Tappable';
import { Badge } from '../content/badges';

const HEIGHT_FOR_ROOMY_ITEMS = 800;

export function RailItem({ icon, title, selected, count, onPress }) {
  const styles = useStyles();
  const isTight = useWindowDimensions().height < HEIGHT_FOR_ROOMY_ITEMS;
  const tone = selected ? 'text' : 'muted';
  return (
    <Tappable
      aria-current={selected ? 'page' : undefined}
      highlight={!selected}
      onPress={onPress}
      style={[styles.item, isTight && styles.tight, selected && styles.selected]}
    >
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="caption" weight={selected ? 'semibold' : 'medium'} tone={tone} align="center">
        {title}
      </Text>
      {count > 0 && <Badge title={count > 99 ? '99+' : count} tone="solid" style={styles.count} />}
    </Tappable>
  );
}

/** The desktop's side navigation: the logo, RailItems, and `footer` items at the bottom. */
export function Rail({ label, footer, children }) {
  const styles = useStyles();
  return (
    <View role="navigation" aria-label={label} style={styles.rail}>
      <View style={styles.logo}>
        <Logo size={18} />
      </View>
      <ScrollView showsVerticalScrollIndicator={false}>{children}</ScrollView>
      {footer}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  rail: {
    width: sizes.rail,
    paddingBottom: space.sm,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  logo: { height: 64, marginBottom: space.sm, alignItems: 'center', justifyContent: 'center' },
  item: {
    minHeight: 58,
    marginHorizontal: 7,
    marginVertical: 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: 10,
  },
  tight: { minHeight: 48, marginVertical: 1 },
  selected: { backgroundColor: colors.field },
  count: { position: 'absolute', top: 2, right: 4 },
}));
