import { LogPage } from './LogPage';

export const logFeature = {
  icon: 'history',
  title: 'log:title',
  pages: [{ path: '/log', component: LogPage }],
  strings: {
    title: 'Log',
    about:
      'Every decision, operation and document viewed. Entries are permanent, but typed reasons are erased with their customer.',
    search: 'An exact reviewer, action or id',
    columns: { at: 'When', actor: 'Who', action: 'Action', subject: 'Subject', detail: 'Detail' },
    empty: 'Nothing has been logged yet',
  },
};
