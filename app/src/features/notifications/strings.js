export const strings = {
  title: 'Notifications',
  bell: 'Notifications, {{count}} unread',
  bell_zero: 'Notifications',
  unread: 'New',
  readAll: 'Mark all as read',
  channel: 'Orders, alerts and transfers',
  missed: '{{count}} new notifications',
  empty: { title: 'Nothing yet', message: 'Fills, price alerts, plan runs and transfers will be listed here.' },
  hint: {
    title: 'Notifications are off',
    message: 'Alerts still fire and stay listed. Any that you miss are e-mailed to you.',
    inBrowser: 'To turn them on, allow notifications for this site in your browser’s settings.',
    turnOn: 'Turn on notifications',
    openSettings: 'Turn on in Settings',
  },
};
