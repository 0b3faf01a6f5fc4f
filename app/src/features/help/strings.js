export const strings = {
  title: 'Help and complaints',
  guides: { title: 'Guides', detail: 'Orders, fees, Auto-Invest, crypto and tax' },
  contact: { title: 'Contact us', email: 'E-mail', phone: 'Phone', copy: 'Copy {{value}}', copied: 'Copied' },
  queries: {
    title: 'Your queries',
    none: 'To ask about an order or a transfer, open it and choose “Query this order” or “Query this transfer”. Our answers appear here.',
    more: 'Show older queries',
  },
  complaints: {
    title: 'Making a complaint',
    how: 'Write to us, say that it is a complaint, and tell us what happened and what would put it right. It costs nothing.',
    further:
      'If our answer does not satisfy you, you can take it to our external dispute resolution scheme, which is free and independent:',
    askForScheme:
      'If our answer does not satisfy you, ask us for the details of our external dispute resolution scheme.',
  },
  licence: 'Licence',
  statuses: { waiting: 'With us', answered: 'Answered', closed: 'Closed' },
  ask: {
    title: 'New query',
    order: 'Query this order',
    transfer: 'Query this transfer',
    lead: 'We can already see its details. We will notify you when we have answered.',
    carriesOn_order: 'A query does not cancel or change an open order.',
    carriesOn_transfer: 'A query does not stop a pending transfer.',
    label: 'What would you like us to look into?',
    send: 'Send query',
    unknown: 'There is nothing here to query',
  },
  case: {
    title: 'Your query',
    reference: 'Reference {{reference}}',
    view_order: 'View the order',
    view_transfer: 'View the transfer',
    from_customer: 'You',
    from_staff: 'Brolga',
    waiting: 'We have your message, and will notify you when we have answered.',
    label: 'Add a message',
    send: 'Send',
  },
  noSecrets: 'Never include a password or a code.',
};
