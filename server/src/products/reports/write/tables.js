// Each table is declared once for its CSV and its PDF. A column is [title, key, format, width in the PDF];
// one without a width is only in the CSV.
const table = (title, columns) => ({
  title,
  columns: columns.map(([heading, key, format, width]) => ({ title: heading, key, format, width })),
});

/** An entity's table also says which of its people approved each line. */
export const withApprover = ({ title, columns }, account) => ({
  title,
  columns: account.entity_name
    ? [...columns, { title: 'Approved by', key: 'approver', format: 'text', width: 2.4 }]
    : columns,
});

const DISPOSAL_COLUMNS = [
  ['Symbol', 'symbol', 'text', 2.6],
  ['Quantity', 'qty', 'qty', 2.6],
  ['Bought', 'acquired_on', 'bought', 2.2],
  ['Sold', 'disposed_on', 'date', 2.2],
  ['Proceeds (AUD)', 'proceeds_aud', 'money', 2.5],
  ['Cost (AUD)', 'cost_aud', 'cost', 2.5],
  ['Gain or loss (AUD)', 'gain_aud', 'cost', 2.5],
  ['Discountable', 'discountable', 'flag', 2.5],
];

export const DISPOSALS = table('Disposals', [
  ...DISPOSAL_COLUMNS,
  ['Adjustments in cost (AUD)', 'cost_change_aud', 'money', 3.4],
  ['Event', 'event', 'event', 2.4],
]);

export const INDEXED_DISPOSALS = table('Disposals', [
  ...DISPOSAL_COLUMNS,
  ['Adjustments in cost (AUD)', 'cost_change_aud', 'money'],
  ['Event', 'event', 'event'],
  ['Value at 30 June 2027', 'reset_aud', 'money', 2.5],
  ['Deferred part', 'deferred_aud', 'money', 2.5],
  ['Indexed cost', 'indexed_cost_aud', 'money', 2.5],
  ['Later part', 'later_aud', 'money', 2.5],
]);

export const RETURN_LINES = table('Tax statement', [
  ['Section', 'section', 'text', 2],
  ['Label', 'label', 'text', 1],
  ['Name', 'name', 'text', 5],
  ['Amount (AUD)', 'amount', 'money', 2],
]);

export const FUND_COMPONENTS = table("Funds' tax components", [
  ['Date', 'date', 'date', 1],
  ['Type', 'type', 'text', 1.3],
  ['Symbol', 'symbol', 'text', 1],
  ['Australian income', 'australian_income', 'money', 1],
  ['Franked income', 'franked_income', 'money', 1],
  ['Franking credit', 'franking_credit', 'money', 1],
  ['Foreign income', 'foreign_income', 'money', 1],
  ['Foreign tax', 'foreign_tax', 'money', 1],
  ['Discounted gain', 'discounted_gain', 'money', 1],
  ['Other gain', 'other_gain', 'money', 1],
  ['Change to cost', 'cost_base_change', 'money', 1],
  ['Source', 'components_source', 'text'],
]);

export const HOLDINGS = table('Holdings', [
  ['Symbol', 'symbol', 'text', 2.2],
  ['Name', 'name', 'text', 3],
  ['Quantity', 'qty', 'qty', 3],
  ['Currency', 'currency', 'text', 1.4],
  ['Price', 'price', 'price', 2.2],
  ['Value', 'value', 'money'],
  ['Value (AUD)', 'value_aud', 'money', 2.1],
  ['Price source', 'price_source', 'text', 2.6],
  ['Price time', 'price_at', 'time', 2.6],
  ['Published close', 'published_price', 'price', 2.2],
  ['Published for', 'published_on', 'date'],
  ['Published by', 'published_source', 'text', 2.4],
]);

export const HELD_ELSEWHERE = table('Coins held elsewhere', [
  ['Symbol', 'symbol', 'text', 2],
  ['Name', 'name', 'text', 3],
  ['Held at', 'place', 'text', 5],
  ['Quantity', 'qty', 'qty', 3],
  ['Price (USD)', 'price', 'price', 2.2],
  ['Value (AUD)', 'value_aud', 'money', 2.2],
]);

export const TRANSACTIONS = table('Transactions', [
  ['Date', 'date', 'date', 1.8],
  ['Time', 'at', 'time'],
  ['Type', 'type', 'text', 1.8],
  ['Symbol', 'symbol', 'text', 3.2],
  ['Quantity', 'qty', 'qty', 3.2],
  ['Currency', 'currency', 'text', 1.5],
  ['Price', 'price', 'price', 2.8],
  ['Fees and spread', 'costs', 'money', 2.3],
  ['Total', 'amount', 'money', 2.3],
  ['USD per AUD', 'fx_rate', 'price', 2],
  ['Total (AUD)', 'amount_aud', 'money', 2.3],
  ['Through', 'through', 'text'],
  ['Reference', 'ref_id', 'text'],
]);

export const CONFIRMATIONS = table('Trade confirmations', [
  ['Number', 'number', 'text', 2.3],
  ['Status', 'standing', 'text', 1.8],
  ['First traded', 'first_date', 'date'],
  ['Traded', 'date', 'date', 2.1],
  ['Settles', 'settles_on', 'date', 2.1],
  ['Side', 'side', 'text', 1.1],
  ['Symbol', 'symbol', 'text', 3.2],
  ['Name', 'name', 'text'],
  ['Quantity', 'qty', 'qty', 3.2],
  ['Currency', 'currency', 'text', 1.7],
  ['Average price', 'avg_price', 'price', 2.8],
  ['Cost or proceeds', 'cost', 'money'],
  ['Spread, in the price', 'spread', 'money'],
  ['Brokerage', 'brokerage', 'money'],
  ['Regulatory fees', 'fees', 'money'],
  ['FX fee', 'fx_fee', 'money'],
  ['All fees', 'all_fees', 'money', 1.7],
  ['Total', 'pay_total', 'money', 2.4],
  ['Paid in', 'pay_currency', 'text', 1.4],
  ['Approved by', 'approver', 'text'],
  ['Confirmed by', 'confirmed_by', 'text'],
  ['Issued', 'issued_at', 'time'],
  ['Order', 'order_id', 'text'],
]);

export const LEFT_OUT = table('To enter by hand', [
  ['Date', 'date', 'date'],
  ['Type', 'type', 'text'],
  ['Symbol', 'symbol', 'text'],
  ['Change in units', 'qty', 'qty'],
  ['Value (AUD)', 'amount_aud', 'money'],
  ['Of which cash (AUD)', 'cash_aud', 'money'],
  ['Bought', 'acquired_on', 'date'],
  ['Cost (AUD)', 'cost_aud', 'money'],
  ['Change to cost (AUD)', 'cost_change_aud', 'money'],
]);

export const INCOME = table('Income', [
  ['Paid', 'date', 'date', 1],
  ['Type', 'type', 'text', 1.1],
  ['Symbol', 'symbol', 'text', 1],
  ['Currency', 'currency', 'text', 0.8],
  ['Gross', 'gross', 'money', 1],
  ['USD per AUD', 'fx_rate', 'price', 1],
  ['Gross (AUD)', 'gross_aud', 'money', 1.1],
  ['Franked (AUD)', 'franked_aud', 'money', 1.1],
  ['Franking credit (AUD)', 'franking_credit_aud', 'money', 1.5],
  ['Tax withheld (AUD)', 'withheld_aud', 'money', 1.4],
  ['Credit not claimable (AUD)', 'denied_credit', 'money', 1.7],
]);

export const CASH_STATEMENT = table('Cash statement', [
  ['Date', 'date', 'date', 1],
  ['Time', 'at', 'time'],
  ['Description', 'description', 'text', 5],
  ['Currency', 'currency', 'text', 0.8],
  ['Amount', 'amount', 'money', 1.5],
  ['Balance', 'balance', 'money', 1.5],
  ['Reference', 'ref_id', 'text'],
  ['USD per AUD', 'fx_rate', 'price', 1.3],
  ['Amount (AUD)', 'amount_aud', 'money', 1.5],
]);

export const UNIT_RECONCILIATION = table('Reconciliation of units', [
  ['Symbol', 'asset', 'text', 1],
  ['Opening', 'opening', 'qty', 1],
  ['Bought', 'bought', 'qty', 1],
  ['Sold', 'sold', 'qty', 1],
  ['Moved in', 'moved_in', 'qty', 1],
  ['Moved out', 'moved_out', 'qty', 1],
  ['Splits and other', 'other', 'qty', 1],
  ['Closing', 'closing', 'qty', 1],
  ['Unexplained', 'difference', 'qty', 0.7],
]);

export const CASH_RECONCILIATION = table('Reconciliation of cash', [
  ['Currency', 'asset', 'text', 0.6],
  ['Opening', 'opening', 'money', 1],
  ['Net deposits', 'transfers', 'money', 1],
  ['Sales less buys', 'trades', 'money', 1],
  ['Fees and spread', 'fees', 'money', 1],
  ['Conversions', 'conversions', 'money', 1],
  ['Income after tax', 'income', 'money', 1],
  ['Other', 'other', 'money', 0.7],
  ['Closing', 'closing', 'money', 1],
  ['Unexplained', 'difference', 'money', 0.8],
]);
