import { MovePage, MovesPage } from './MovePages';

export const movesFeature = {
  icon: 'swap-horizontal',
  title: 'moves:title',
  pages: [
    { path: '/moves', component: MovesPage },
    { path: '/moves/:id', component: MovePage },
  ],
  waiting: ['/console/moves'],
  strings: {
    title: 'Moves',
    about: 'Holdings that customers are moving from or to another firm.',
    state: { label: 'Moves', open: 'Under way', ended: 'Ended' },
    empty: { open: 'No moves are under way', ended: 'No move has ended' },
    in: 'In from {{name}}',
    out: 'Out to {{name}}',
    stages: {
      awaiting_approval: 'Second admin',
      checking: 'Check the name',
      lodged: 'With the firm',
      pending: 'Pending',
      done: 'Done',
      partly_done: 'Partly done',
      failed: 'Not moved',
    },
    facts: {
      name: 'Account holder',
      registration: 'Registration',
      address: 'Address',
      number: 'Number at the other firm',
      requested: 'Requested',
      lodged: 'Lodged',
    },
    restricted: 'This account is restricted, so nothing can leave it.',
    customer: 'Customer',
    form: 'Download form',
    lodge: {
      title: 'Name checked',
      message:
        'Do this once {{firm}} has confirmed that {{number}} is in the name of {{holder}}. The form can then be downloaded, and the customer can no longer cancel.',
    },
    complete: {
      title: 'Complete',
      in: "Do this once the broker's records show that {{units}} have arrived. It cannot be undone.",
      out: "Do this once the broker's records show that {{units}} have left. It cannot be undone.",
      price: "Today's price, only if Brolga has none",
    },
    refuse: { title: 'Refuse', message: 'The customer is told why {{units}} did not move.', reason: 'Reason' },
    holdings: 'Holdings',
    columns: {
      created_at: 'Requested',
      holder: 'Account holder',
      firm: 'Move',
      holdings: 'Holdings',
      stage: 'Stage',
      symbol: 'Holding',
      qty: 'Units',
      status: 'Status',
      outcome: 'Outcome',
    },
  },
};
