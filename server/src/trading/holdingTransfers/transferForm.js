import { formatSydneyTime } from '#core/calendar/dates';
import { formatQty } from '#core/format';
import { marketOf, tickerOf } from '#core/instruments/symbols';
import { NETWORKS } from '#core/moves/networks';
import { unitsOf } from '#core/moves/requests';
import { VENUE_NAMES } from '#core/orders/progress';
import { formatRegistration } from '#core/reports/registration';

const COLUMNS = [
  { title: 'Market', width: 1 },
  { title: 'Code', width: 1 },
  { title: 'Security', width: 5 },
  { title: 'Units', width: 1.5, align: 'right' },
];

const section = (text, pairs) => [
  { kind: 'heading', text },
  { kind: 'facts', rows: pairs.filter(([, value]) => value).map(([label, value]) => ({ label, value })) },
];

const authorityOf = (move, approver) =>
  section('Authority', [
    ['Approved electronically by', approver],
    ['On', formatSydneyTime(move.created_at)],
  ]);

/** The instruction for the crypto provider, with what the travel rule asks of both sides. The holder is payer and payee. */
export function coinForm(move, { provider, approver, now }) {
  const { counterparty, holder, direction, reference } = move;
  const { wallet } = counterparty;
  const network = NETWORKS[wallet.network];
  const custody = { ...move.send_to, exchange: provider };
  const party = (title, { exchange, address, memo }) =>
    section(title, [
      ['Full name', holder.name],
      ['Registration', holder.registration && formatRegistration(holder.registration)],
      ['Street address', holder.address],
      ['Wallet', exchange ? `Custodial, at ${exchange}` : 'Self-hosted'],
      [network.memo?.name, memo],
    ]).concat(address ? { kind: 'text', text: `Wallet address: ${address}` } : []);
  return {
    title: 'Transfer of coins',
    subtitle: direction === 'in' ? `To ${provider}` : `From ${provider}`,
    footer: [`Quote ${reference}`],
    createdAt: now,
    blocks: [
      ...section('Transfer', [
        [direction === 'in' ? 'Expected' : 'Quantity, network fee included', unitsOf(move.holdings[0])],
        ['Network', network.name],
        ['Customer number', move.account_id],
        ['Reference', reference],
      ]),
      ...party('Payer', direction === 'in' ? wallet : custody),
      ...party('Payee', direction === 'in' ? custody : wallet),
      ...authorityOf(move, approver),
      { kind: 'text', text: `Of the outside wallet, the holder declared: “${wallet.declaration}”` },
    ],
  };
}

/** The instruction for the other firm, as `renderPdf` takes it. It lists only what has yet to move. */
export function transferForm(move, { custodian, numbers, approver, now }) {
  const { counterparty: other, holder, reference } = move;
  const [from, to] = move.direction === 'in' ? [other.name, custodian] : [custodian, other.name];
  const pending = move.holdings.filter(({ status }) => status === 'pending');
  return {
    title: 'Transfer of holdings',
    subtitle: `From ${from} to ${to}`,
    footer: [`Quote ${reference}`],
    createdAt: now,
    blocks: [
      ...section('Holder', [
        ['Name', holder.name],
        ['Registration', holder.registration && formatRegistration(holder.registration)],
        ['Address', holder.address],
        [`Number at ${other.name}`, other.reference],
        ...numbers.map(({ venue, number }) => [`Number at ${VENUE_NAMES[venue]}`, number]),
        ['Reference', reference],
      ]),
      { kind: 'heading', text: 'Holdings' },
      {
        kind: 'table',
        columns: COLUMNS,
        rows: pending.map(({ symbol, name, qty }) => [marketOf(symbol), tickerOf(symbol), name, formatQty(qty)]),
      },
      ...authorityOf(move, approver),
      {
        kind: 'text',
        text: 'The holder asks for these units to be transferred free of payment, and declares that both accounts are in their name. Beneficial ownership does not change.',
      },
    ],
  };
}
