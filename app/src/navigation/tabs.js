import { screens } from './registry';

export const TABS_ROUTE = 'Tabs';

const TAB_ICONS = {
  home: 'home',
  markets: 'chart-box',
  trade: 'swap-horizontal-circle',
  invest: 'calendar-sync',
  portfolio: 'wallet',
};

/** The screens that claim a tab, in the order of the tabs. */
export const tabScreens = () =>
  Object.entries(TAB_ICONS).flatMap(([tab, icon]) =>
    screens.filter(screen => screen.tab === tab).map(screen => ({ ...screen, icon, label: `app:tabs.${tab}` })),
  );
