import { FiguresPage } from './FiguresPage';
import { strings } from './strings';
import { TodayPage } from './TodayPage';

export const todayFeature = {
  icon: 'calendar-check-outline',
  title: 'today:title',
  pages: [
    { path: '/today', tab: 'today:tabs.checks', component: TodayPage, queue: '/console/days' },
    { path: '/figures', tab: 'today:tabs.figures', component: FiguresPage },
  ],
  strings,
};
