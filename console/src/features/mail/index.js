import { StuckMailPage } from './StuckMailPage';

export const mailFeature = {
  icon: 'email-alert-outline',
  title: 'mail:title',
  pages: [{ path: '/mail', component: StuckMailPage, queue: '/console/stuck-mail' }],
  strings: {
    title: 'Stuck mail',
    about: 'Messages that the mail server has not taken. Each is tried for seven days, then waits here.',
    state: { retrying: 'Retrying', stopped: 'Stopped', held: 'On hold' },
    retry: 'Retry',
    retryOne: 'Try the message to {{to}} again now.',
    retryAll: 'Retry all',
    retryAllMessage: 'Try every stuck message again now. Those that are sent leave this list.',
    discard: 'Discard',
    discardOne: '“{{subject}}” will never be sent to {{to}}. This cannot be undone.',
    empty: { title: 'No mail is stuck', message: 'A message appears here if the mail server does not take it.' },
    columns: {
      failing_since: 'Stuck since',
      to: 'To',
      subject: 'Subject',
      failure: 'Last answer',
      attempts: 'Tries',
      state: 'Status',
    },
  },
};
