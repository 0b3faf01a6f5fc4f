import { randomUUID } from 'node:crypto';
import { approvalSubject } from '@brolga/core/approvalSubject';
import { createCalendar } from '@brolga/core/calendar/calendar';
import { ratesAt } from '@brolga/core/fees/rates';
import { reviewOrder } from '@brolga/core/orders/review';
import { found } from '@brolga/core/refusal';
import { valueAccount } from '@brolga/core/valuation';
import { CASH, FX_RATE, instrumentOf, listOf, NOW, PAPER_ACCOUNT } from '../fixtures.js';
import { checkApproval } from './auth.js';
import { FEES } from './market.js';

const DRAFT_MS = 120_000;
const CHARGES = ['cost', 'brokerage', 'fees', 'fx_fee', 'spread', 'total', 'pay_total'];
const UNSET = [
  'notional',
  'limit_price',
  'avg_price',
  'reject_reason',
  'source_id',
  'approved_by',
  'replaces_id',
  'replaced_by_id',
  'cancel_requested_at',
  'ended_at',
];
const TABS = {
  open: ['submitted', 'working', 'partially_filled'],
  filled: ['filled'],
  cancelled: ['cancelled', 'rejected'],
};

const fields = (names, valueOf) => Object.fromEntries(names.map(name => [name, valueOf(name)]));
const totals = positions => ({ ...valueAccount({ cash: CASH, positions, fxRate: FX_RATE }), fx_rate: FX_RATE });

function draft(state, body) {
  const instrument = found(instrumentOf(body.symbol), 'Instrument');
  const request = { tif: 'day', ...body, pay_currency: body.pay_currency ?? instrument.currency };
  const now = new Date(NOW);
  const { refusal, estimate, ...terms } = reviewOrder(request, {
    account: state.account,
    instrument,
    now,
    quote: state.quotes[body.symbol],
    fxRate: FX_RATE,
    rates: ratesAt(FEES, now),
    session: createCalendar([]).sessionFor(instrument, now),
    cash: CASH.find(({ currency }) => currency === request.pay_currency).available,
  });
  if (refusal) throw refusal;

  return {
    ...fields(UNSET, () => null),
    ...fields(CHARGES, () => '0.00'),
    ...fields(['name', 'market', 'class', 'currency'], name => instrument[name]),
    ...request,
    ...terms,
    id: randomUUID(),
    account_id: state.account.id,
    status: 'draft',
    status_note: 'Not placed.',
    filled_qty: '0',
    covered: '0.00',
    awaits_original: false,
    max_total: estimate.max_total.toFixed(2),
    cash: fields(['held', 'spent', 'released', 'received'], () => '0.00'),
    estimate: { ...estimate, ...fields([...CHARGES, 'max_total'], name => estimate[name].toFixed(2)) },
    source: 'manual',
    is_paper: false,
    created_at: NOW,
    draft_expires_at: new Date(now.getTime() + DRAFT_MS),
    revision: 0,
    fills: [],
    events: [],
  };
}

export function tradingRoutes({ state, changeOrder }) {
  const orderOf = ({ params }) =>
    found(
      state.orders.find(({ id }) => id === params.id),
      'Order',
    );
  return {
    'GET /accounts'() {
      const real = { ...state.account, ...totals(state.positions) };
      return listOf([real, ...state.paperAccounts], { real_total: real.total_value });
    },
    'POST /paper'() {
      state.paperAccounts = [{ ...PAPER_ACCOUNT, ...totals([]) }];
      return state.paperAccounts[0];
    },
    'GET /accounts/{id}/cash': () => listOf(CASH),
    'GET /accounts/{id}/positions': () => listOf(state.positions, { totals: totals(state.positions), cash: CASH }),
    'GET /accounts/{id}/orders': ({ query }) =>
      listOf(
        state.orders
          .filter(({ status }) => (TABS[query.tab] ?? Object.values(TABS).flat()).includes(status))
          .map(order => ({ source_name: null, ...order })),
      ),
    'POST /accounts/{id}/orders'({ body }) {
      state.orders.unshift(draft(state, body));
      return state.orders[0];
    },
    'POST /orders/{id}/submit'(request) {
      const order = orderOf(request);
      checkApproval(state, request.session, request.body.approval, approvalSubject('order', { id: order.id }));
      if (order.status !== 'draft') return order;
      order.events.push({ kind: 'approved', message: 'Approved.', at: NOW });
      return changeOrder(order, { status: 'submitted', status_note: 'Sent.', draft_expires_at: null });
    },
    'GET /orders/{id}': orderOf,
    'POST /orders/{id}/cancel': request =>
      changeOrder(orderOf(request), { status: 'cancelled', status_note: 'Cancelled.', ended_at: NOW }),
  };
}
