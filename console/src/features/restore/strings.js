export const strings = {
  title: 'Restore',
  none: {
    title: 'Nothing is on hold',
    message: 'After a restore, payments, plan runs and orders wait until they are released here.',
  },
  since: 'Payments, plan runs and orders are on hold. This database knows of nothing since {{time}}.',
  sinceStart: 'Payments, plan runs and orders are on hold. This database knows of no activity.',
  check: 'What to check',
  empty: 'The database itself shows nothing here',
  columns: { description: 'In doubt', id: 'Id' },
  customer: 'Customer',
  deletions: 'Open deletion requests',
  marks: {
    withdrawals: { title: 'Mark paid', when: 'Do this if the bank has paid it. It then enters no bank file.' },
    stops: { title: 'Mark fired', when: 'Do this if the venue has a sale of its units that is missing here.' },
    orders: { title: 'Mark sent', when: 'Do this if the venue has seen it. It is then never sent again.' },
    reinvestments: { title: 'Mark run', when: 'Do this if the venue has its order. It then buys nothing more.' },
    rebalances: {
      title: 'Mark run',
      when: 'Do this if the venue has its buys. It then stops, and frees its proceeds.',
    },
    plans: { title: 'Mark run', when: 'Do this if the venue has its orders. The plan then waits for its next date.' },
  },
  sentTerms: { price: 'Its limit at the venue', qty: 'Its units', amount: 'Or its amount' },
  record: {
    title: 'Record a payment',
    message:
      "For a withdrawal that was both requested and paid since the backup. It is taken from the account's cash, even if that leaves a debt.",
    account: 'Deposit reference or account id',
    amount: 'Amount',
    currency: 'Currency',
    reference: "Reference on the bank's statement",
    referenceHint: 'Such as Brolga 57',
    readBack: '{{amount}} leaves account {{account}}. This cannot be undone.',
  },
  release: {
    title: 'Release the hold',
    message: 'Whatever is not marked is then paid, run or sent. Tick each once it has been checked.',
    unchecked: 'Still to check: {{list}}.',
  },
};
