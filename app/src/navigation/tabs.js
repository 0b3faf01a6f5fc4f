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

/** The name of the tab that a pushed screen belongs to, where its manifest gives a `section` such as 'invest'. */
export function tabAbove(screenName) {
  const section = screens.find(({ name }) => name === screenName)?.section;
  return section && screens.find(({ tab }) => tab === section).name;
}
