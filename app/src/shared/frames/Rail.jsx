import { Children, createContext, useContext } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { makeStyles, sizes, space } from '../../theme';
import { Icon } from '../basics/Icon';
import { Logo } from '../basics/Logo';
import { Text } from '../basics/Text';
import { Tappable } from '../buttons/Tappable';
import { Badge } from '../content/badges';

const ROOMY_ITEM = 64;
const AROUND_ITEMS = 80;
const IsTight = createContext(false);

export function RailItem({ icon, title, selected, count, onPress }) {
  const styles = useStyles();
  const isTight = useContext(IsTight);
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
  const count = Children.count(children) + Children.count(footer);
  const isTight = useWindowDimensions().height < AROUND_ITEMS + count * ROOMY_ITEM;
  return (
    <View role="navigation" aria-label={label} style={styles.rail}>
      <View style={styles.logo}>
        <Logo size={18} />
      </View>
      <IsTight value={isTight}>
        <ScrollView>{children}</ScrollView>
        {footer}
      </IsTight>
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
  tight: { minHeight: sizes.touch, marginHorizontal: space.xs, marginVertical: 1, gap: 0 },
  selected: { backgroundColor: colors.field },
  count: { position: 'absolute', top: 2, right: 4 },
}));
