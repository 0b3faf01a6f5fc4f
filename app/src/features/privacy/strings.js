export const strings = {
  title: 'Data deletion',
  request: 'Request data deletion',
  approve: 'Request deletion of your data',
  approveHint: 'You can withdraw the request until our operations team completes it. After that it cannot be undone.',
  withdraw: 'Withdraw the request',
  requested: {
    title: 'You have asked us to delete your data',
    message: 'Requested {{time}}. Our operations team will complete it and e-mail you.',
    review: 'Review or withdraw',
  },
  erased: {
    title: 'What we erase',
    about:
      'Your login, devices, identity documents, tax file numbers, plans, alerts, watchlist, charts, notifications and report links. Every account is closed.',
  },
  kept: {
    title: 'What the law makes us keep',
    about:
      'Who you are and how we checked, the people behind any fund, trust or company, your bank accounts, the disclosures you accepted, and your transactions. What identifies you is encrypted, kept out of everyday reach for seven years, and then destroyed.',
  },
  before: {
    title: 'Before you go',
    reports: 'Download your tax reports',
    reportsHint: 'You will not be able to afterwards',
  },
  export: {
    title: 'Export your data',
    hint: 'Everything we hold about you, as one file',
    preparing: 'Preparing your file…',
  },
  surrender: {
    title: 'Holdings that cannot be sold',
    about:
      'You can give these up. You receive nothing for them, and your capital gains report shows a disposal with no proceeds.',
    action: 'Surrender',
    approve: 'Surrender {{name}}',
    final: 'You receive nothing for it. This cannot be undone.',
  },
};
