import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Rail, RailItem } from '../shared';
import { useIsDesktop } from '../theme';
import { openFromRail, openTab, rootState } from './navigate';
import { railItemAbove } from './routes';
import { slotEntries } from './registry';
import { Slot } from './Slot';
import { tabAbove, tabScreens } from './tabs';

// The section stays marked while the user goes deeper into it.
function currentSection() {
  const [tabs, ...pushed] = rootState.get()?.routes ?? [];
  const item = pushed.map(route => railItemAbove(route.name) ?? tabAbove(route.name)).findLast(Boolean);
  return item ?? tabs?.state?.routes[tabs.state.index ?? 0].name;
}

// Only the two items whose mark changes are drawn again as a screen opens.
function SectionItem({ section, ...item }) {
  const isCurrent = useSyncExternalStore(rootState.subscribe, () => currentSection() === section);
  return <RailItem selected={isCurrent} {...item} />;
}

function MainRail() {
  const { t } = useTranslation();
  const itemsIn = slot =>
    slotEntries(slot).map(item => (
      <SectionItem
        key={item.key}
        section={item}
        icon={item.icon}
        title={t(item.title)}
        onPress={() => openFromRail(item.path)}
      />
    ));
  return (
    <Rail label={t('navigation')} footer={itemsIn('rail.footer')}>
      {tabScreens().map(({ name, icon, label }) => (
        <SectionItem key={name} section={name} icon={icon} title={t(label)} onPress={() => openTab(name)} />
      ))}
      {itemsIn('rail.items')}
    </Rail>
  );
}

/** Adds the rail and top bar on a wide window. The screens keep their place in the tree, and so their state. */
export function DesktopFrame({ children }) {
  const isDesktop = useIsDesktop();
  return (
    <View style={styles.frame}>
      {isDesktop && <MainRail />}
      <View style={styles.fill}>
        {isDesktop && <Slot name="desktop.header" />}
        <View role="main" style={styles.fill}>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' }, fill: { flex: 1, minWidth: 0 } });
