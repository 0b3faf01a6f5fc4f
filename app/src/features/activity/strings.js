export const strings = {
  title: 'Activity',
  currency: 'Currency',
  all: 'All',
  export: 'Export CSV',
  exported: 'Activity exported',
  columns: {
    at: 'Time',
    description: 'Description',
    approved_by_name: 'Approved by',
    currency: 'Currency',
    amount: 'Amount',
    balance: 'Balance',
  },
  empty: {
    title: 'No cash has moved yet',
    message: 'Deposits, trades, fees and income show here with a running balance.',
  },
};
