import { backend, pass, phone, press, type } from './support';
import i18next from 'i18next';
import { accountForm, PEOPLE } from '../../dev/onboarding/forms';
import { files } from '../app/support/phoneFiles';
import { NOW, PASSWORD, USER } from '../backend/fixtures';
import { ids, replies } from '../backend/routes/recorded';

const { t } = i18next;
const APPLICATION = `/applications/${ids.applications}`;
const OPEN_ORDER = replies['GET /accounts/{id}/orders'].items.find(({ id }) => id === ids.openOrder);
const NOTE = { id: 'note', tool: 'text', text: 'Earnings', points: [{ ts: Date.parse(NOW), price: 500 }] };
const DEBIT_REQUEST = {
  state: 'active',
  bank_account: replies['GET /accounts/{id}/bank-accounts'].items[0],
  bank_account_id: ids['bank-accounts'],
  amount: '100.00',
  frequency: 'weekly',
  words: 'I ask and authorise',
  approved_by: USER.id,
  created_at: NOW,
  ended_at: null,
  end_reason: null,
};

const tap = name => () => press(name);
const enter = (label, text) => () => type(label, text);
const amended = (name, changes) => () => backend.amend(name, changes);

const buyTwo = [enter('Quantity (units)', '2'), tap('Confirm buy')];
const withPassword = action => [enter('Password', PASSWORD), tap(action)];
const toHoldingSheet = [
  enter('Broker or share registry', 'New Broker'),
  enter('Holder or account number', 'X1'),
  tap('Continue'),
  tap(/AAPL/),
];
const withFundYear = amended('GET /accounts/{id}/reports/fund-statements', {
  items: [{ symbol: 'VAS.AX', year: 2026 }],
});
const withTradeFile = [
  enter('Broker or share registry', 'Old Broker'),
  enter('Holder or account number', 'X1'),
  tap('Continue'),
  () => pass(1000),
  () => (files.chosen = { format: 'csv' }),
  tap('Choose files'),
];
const withDrawnChart = amended('GET /charts/{symbol}', { indicators: ['SMA(2)'], drawings: [NOTE] });

/** A company's application, which opens at its people because the director's ID is missing. */
function withUnfinishedDirector() {
  const { details } = replies['GET /applications/{id}'];
  const { people, ...form } = accountForm('company', { ...PEOPLE.mai, email: USER.email });
  const director = { ...people[0], is_officer: true, is_member: false, document: '' };
  backend.amend('GET /applications/{id}', { kind: 'company', details: { ...details, ...form, people: [director] } });
}

/**
 * How a user reaches each sheet and dialog: the `file` that raises it, what is `given` before the app
 * opens `at` a path, the `steps` taken there, and something that it then `shows`.
 */
export const OVERLAYS = [
  { file: 'shared/fields/SelectField', at: '/trade/AAPL', steps: [tap(/^Order type/)], shows: 'Limit' },
  { file: 'shared/fields/DateField', only: 'ios', at: '/plans/new', steps: [tap(/^Start date/)], shows: t('kit:done') },
  {
    file: 'hooks/useLeaveGuard',
    at: '/baskets/new',
    steps: [enter('Basket name', 'Core'), tap('Back')],
    shows: t('app:discard.message'),
  },
  { file: 'accounts/AccountSwitcher', at: '/trade/AAPL', steps: [tap(/Switch account/)], shows: 'Sample Super Fund' },
  { file: 'members/MembersScreen', at: '/members', steps: [tap('Remove Vera Viewer')], shows: 'lose access at once' },
  {
    file: 'members/MembersScreen',
    at: '/members',
    steps: [tap(/^Withdraw the invitation/)],
    shows: t('members:invited.ask'),
  },
  {
    file: 'members/InvitationsScreen',
    given: amended('GET /me/invitations', { items: replies['GET /accounts/{id}/members'].invitations }),
    at: '/invitations',
    steps: [tap('Decline')],
    shows: t('members:invitations.askDecline'),
  },
  {
    file: 'members/ApprovalsScreen',
    given: amended('GET /accounts/{id}/second-approvals', {
      items: [{ ...replies['POST /second-approvals/{id}/approve'], status: 'pending' }],
    }),
    at: '/approvals',
    steps: [tap('Decline')],
    shows: t('members:approvals.askDecline'),
  },
  { file: 'alerts/AlertSheet', at: '/instruments/VOO', steps: [tap(t('alerts:open'))], shows: 'Above USD 9,000.00' },
  { file: 'instrument/InstrumentPicker', at: '/alerts', steps: [tap('New alert')], shows: 'BHP Group' },

  { file: 'approval/PasswordDialog', at: '/trade/AAPL', steps: buyTwo, shows: t('approval:approve') },
  {
    file: 'approval/ApprovalDialogs',
    given: () => Object.assign(phone, { hasBiometrics: true }),
    at: '/trade/AAPL',
    steps: [() => (phone.face = 'fails'), ...buyTwo, ...withPassword('Continue')],
    shows: t('approval:failed.title'),
  },
  {
    file: 'requests/RequestInDoubt',
    given: () => backend.fail('POST /orders/{id}/submit'),
    at: '/trade/AAPL',
    steps: [...buyTwo, ...withPassword('Approve'), () => pass(10_000)],
    shows: t('requests:unsent.resend'),
  },
  {
    file: 'ticket/useAcknowledgement',
    given: amended('POST /accounts/{id}/orders', { warnings: [{ code: 'duplicate', message: 'A second one.' }] }),
    at: '/trade/AAPL',
    steps: buyTwo,
    shows: 'A second one.',
  },
  { file: 'orders/CancelButton', at: '/orders', steps: [tap('Cancel Buy 4 AAPL')], shows: 'Buy 4 AAPL' },
  { file: 'stops/parts', at: `/stops/${ids.stops}`, steps: [tap('Cancel stop')], shows: t('stops:cancel.title') },
  {
    file: 'orders/CancelButton',
    given: amended('GET /accounts/{id}/orders', { items: [OPEN_ORDER, { ...OPEN_ORDER, id: ids.orders }] }),
    at: '/orders',
    steps: [tap('Cancel all')],
    shows: 'Cancel all 2 open orders',
  },
  { file: 'orders/DatesChip', at: '/orders?tab=filled', steps: [tap('All dates')], shows: 'This financial year' },
  {
    file: 'ticket/AtOnceNotice',
    given: amended('GET /orders/{id}', { side: 'sell', qty: '1' }),
    at: `/orders/${ids.openOrder}/change`,
    steps: [tap(t('ticket:atOnce.stop'))],
    shows: 'holds the units that the stop needs',
  },
  {
    file: 'options/ExpiringOptions',
    at: '/portfolio?tab=positions',
    steps: [tap(t('options:expiring.decline'))],
    shows: t('options:expiring.fate.declined'),
  },
  { file: 'portfolio/PositionControls', at: '/portfolio?tab=positions', steps: [tap(/^Sort/)], shows: 'Best today' },
  {
    file: 'moves/HoldingsStep',
    at: '/move-out',
    steps: toHoldingSheet,
    shows: 'Units to move',
  },
  {
    file: 'moves/HoldingsStep',
    at: '/move-out',
    steps: [...toHoldingSheet, enter('Units to move', '1'), tap('Close')],
    shows: t('app:discard.message'),
  },
  {
    file: 'moves/MoveScreen',
    at: `/moves/${ids.moves}`,
    steps: [tap('Cancel transfer')],
    shows: t('moves:move.askCancel'),
  },
  { file: 'tradeFiles/TradeFiles', at: '/move-in', steps: withTradeFile, shows: '10 VAS.AX' },
  {
    file: 'tradeFiles/ColumnsSheet',
    at: '/move-in',
    steps: [...withTradeFile, tap('Match columns')],
    shows: 'Trade date',
  },
  { file: 'paper/PaperScreen', at: '/paper', steps: [tap(t('paper:reset.short'))], shows: 'USD 100,000.00' },
  {
    file: 'debits/PlanDebitScreen',
    given: amended('GET /plans/{id}/debit', { request: DEBIT_REQUEST }),
    at: `/plans/${ids.plans}/debit`,
    steps: [tap('Stop debits')],
    shows: t('debits:cancel.ask'),
  },
  {
    file: 'plans/rebalance/RebalanceScreen',
    given: amended('GET /rebalances/{id}', { state: 'selling', reason: null, finished_at: null }),
    at: `/rebalances/${ids.rebalances}`,
    steps: [tap('Stop rebalance')],
    shows: t('plans:rebalance.stop.ask'),
  },
  { file: 'plans/DeleteButton', at: `/plans/${ids.plans}`, steps: [tap('Delete plan')], shows: t('plans:delete.ask') },

  {
    file: 'cash/BankAccountsScreen',
    at: '/cash/bank-accounts',
    steps: [tap(/^Remove bank account/)],
    shows: '062-000',
  },
  {
    file: 'cash/ConvertScreen',
    at: '/cash/convert',
    steps: [enter('Amount', '100'), tap('Convert')],
    shows: 'USD 64.67',
  },
  {
    file: 'cash/TransferScreen',
    given: amended('GET /transfers/{id}', { can_cancel: true }),
    at: `/transfers/${ids.transfers}`,
    steps: [tap(t('cash:transfer.cancel'))],
    shows: t('cash:transfer.askCancel'),
  },

  { file: 'charts/ChartToolbar', at: '/charts/VOO', steps: [tap('All intervals')], shows: '4h' },
  { file: 'charts/IndicatorSheet', at: '/charts/VOO', steps: [tap(/^Indicators/)], shows: 'Parabolic SAR' },
  {
    file: 'charts/IndicatorSheet',
    given: withDrawnChart,
    at: '/charts/VOO',
    steps: [tap(/^Indicators/), tap(new RegExp(t('charts:indicators.edit', { name: 'SMA.*' })))],
    shows: 'Period',
  },
  { file: 'charts/DrawingSheet', given: withDrawnChart, at: '/charts/VOO', steps: [tap('Draw')], shows: NOTE.text },
  {
    file: 'charts/NoteSheet',
    given: withDrawnChart,
    at: '/charts/VOO',
    steps: [tap('Draw'), tap(/^Earnings/), tap(t('charts:drawing.editNote'))],
    shows: t('charts:note.save'),
  },

  { file: 'crypto/WalletActions', at: '/crypto', steps: [tap('Transfer')], shows: 'Addresses' },
  {
    file: 'moves/coins/AddressesScreen',
    at: '/crypto/addresses',
    steps: [tap('Remove Hardware wallet')],
    shows: t('moves:coins.addresses.removing'),
  },
  { file: 'crypto/WalletActions', at: '/crypto', steps: [tap('Sell')], shows: 'Bitcoin' },
  {
    file: 'crypto/StrategyLimitRow',
    at: '/crypto',
    steps: [tap(/^Set a strategy limit/)],
    shows: t('crypto:limit.about'),
  },

  { file: 'etfs/browse/FilterBar', at: '/markets?tab=etfs', steps: [tap('Sort')], shows: t('etfs:browse.sortBy') },
  { file: 'etfs/browse/FilterSheet', at: '/markets?tab=etfs', steps: [tap('Filters')], shows: 'ASX (' },
  { file: 'etfs/compare/Overlaps', at: '/compare?symbols=VOO,IVV', steps: [tap(/^VOO and IVV/)], shows: 'Apple' },
  { file: 'etfs/fund/TicketNotes', at: '/trade/VOO', steps: [tap(/of this fund is in/)], shows: 'Overlap with AAPL' },
  { file: 'etfs/portfolio/LookThrough', at: '/portfolio?tab=positions', steps: [tap('Sources')], shows: 'VOO' },
  { file: 'etfs/portfolio/YearlyFees', at: '/portfolio?tab=positions', steps: [tap(/Fund fees/)], shows: '0.03% of' },

  {
    file: 'onboarding/ApplicationCard',
    given: amended('GET /applications', {
      items: [...replies['GET /applications'].items, replies['GET /applications/{id}']],
    }),
    at: '/onboarding',
    steps: [tap(t('onboarding:withdraw.action', { context: 'draft' }))],
    shows: t('onboarding:withdraw.message', { context: 'draft' }),
  },
  {
    file: 'onboarding/steps/PeopleStep',
    given: withUnfinishedDirector,
    at: APPLICATION,
    steps: [tap(t('onboarding:people.remove'))],
    shows: PEOPLE.daniel.legal_name,
  },
  {
    file: 'onboarding/useApplicationForm',
    given: () => backend.fail('PUT /applications/{id}'),
    at: APPLICATION,
    steps: [enter('Trust name', 'Raman Family Trust'), tap('Back')],
    shows: t('app:discard.message'),
  },

  {
    file: 'income/ChoiceSheet',
    at: '/portfolio?tab=income',
    steps: [tap(t('income:choice.default'))],
    shows: t('income:choice.hints.cash'),
  },
  {
    file: 'income/PaymentSheet',
    at: '/portfolio?tab=income',
    steps: [tap(t('income:states.announced'))],
    shows: t('income:fields.perUnit'),
  },

  {
    file: 'reports/GainsReport',
    at: '/reports?tab=capital-gains',
    steps: [tap(t('reports:earlier.title'))],
    shows: t('reports:earlier.label'),
  },
  {
    file: 'reports/LineSheet',
    at: '/reports?tab=tax',
    steps: [tap(t('reports:statement.showNil')), tap(/Gross interest/)],
    shows: t('reports:statement.noPayments'),
  },
  {
    file: 'reports/FundStatementSheet',
    given: withFundYear,
    at: '/reports?tab=tax',
    steps: [tap(/^VAS 2025–26/), enter(t('reports:funds.fields.other_gain'), '5'), tap('Close')],
    shows: t('app:discard.message'),
  },
  {
    file: 'reports/FundStatementSheet',
    given: withFundYear,
    at: '/reports?tab=tax',
    steps: [tap(/^VAS 2025–26/)],
    shows: t('reports:funds.fields.other_gain'),
  },
  {
    file: 'reports/ParcelMethodRow',
    at: '/reports?tab=capital-gains',
    steps: [tap(t('reports:method.title'))],
    shows: 'Oldest first',
  },
  {
    file: 'reports/ReportLinksScreen',
    at: '/reports/links',
    steps: [tap(/^Accountant/)],
    shows: t('reports:links.unused'),
  },
  {
    file: 'reports/ReportLinksScreen',
    at: '/reports/links',
    steps: [tap('Revoke')],
    shows: t('reports:links.revokeTitle'),
  },

  { file: 'settings/SettingsScreen', at: '/settings', steps: [tap('Sign out')], shows: t('settings:signOut.message') },
  {
    file: 'settings/DeviceList',
    at: '/settings/security',
    steps: [tap(/^Sign out/)],
    shows: t('settings:devices.signOutMessage'),
  },
  {
    file: 'settings/KeyList',
    given: amended('GET /me/keys', replies['GET /me/keys']),
    at: '/settings/security',
    steps: [tap(/^Remove/)],
    shows: t('settings:keys.removeMessage'),
  },
];
