import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '../shared';
import { makeStyles, useIsDesktop } from '../theme';
import { tabScreens } from './tabs';

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsDesktop()) return null;

  return (
    <View role="tablist" aria-label={t('navigation')} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabScreens().map(({ name, icon, label }) => {
        const isSelected = state.routes[state.index].name === name;
        const tone = isSelected ? 'text' : 'muted';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
            style={styles.tab}
          >
            <Icon name={icon} size={22} tone={tone} />
            <Text variant="caption" weight={isSelected ? 'bold' : 'medium'} tone={tone} maxFontSizeMultiplier={1.3}>
              {t(label)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.page },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2, outlineOffset: -2 },
}));
