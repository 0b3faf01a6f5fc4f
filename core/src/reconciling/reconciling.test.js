import { describe, expect, it } from 'vitest';
import { dec, sumOf, ZERO } from '../money.js';
import { balancesOf } from './bankBalances.js';
import { explainBank } from './explainBank.js';
import { tradesAgree } from './trades.js';

describe("an order's trades", () => {
  const order = { symbol: 'AAPL', side: 'buy' };
  const tradesOf = text =>
    text.split(' ').map(each => ({ ...order, qty: each.split('@')[0], price: each.split('@')[1] }));

  it.each([
    ['100@10.01 200@10.02', '200@10.02 100@10.01', true],
    ['100@10.01 200@10.02', '300@10.0167', true],
    ['100@10.01 200@10.02', '300@10.0166', false],
    ['100@10.01 200@10.02', '300@10', false],
    ['300@10.004', '300@10', false],
    ['1@10', '1@10 1@10', false],
  ])('booked as %s and stated as %s agree: %s', (fills, lines, agree) => {
    expect(tradesAgree(order, tradesOf(fills), tradesOf(lines))).toBe(agree);
  });
});

it("reads a statement's balances whichever way it is sorted", () => {
  const lines = [
    { date: '2027-03-01', amount: '50', balance: '150' },
    { date: '2027-03-01', amount: '-20', balance: '130' },
    { date: '2027-03-03', amount: '5', balance: '135' },
  ];
  for (const statement of [lines, [...lines].reverse(), lines.slice(0, 2).reverse()]) {
    expect(balancesOf(statement, '2027-03-02')).toEqual({ since: '2027-03-01', opening: '100.00', balance: '130.00' });
  }
});

describe("the bank's balance", () => {
  const on = day => `2027-03-${day}`;
  const group = (booked, fields) => ({ id: 'x', date: on(10), booked: dec(booked), later: ZERO, lines: [], ...fields });
  function explain(amounts, books, fields) {
    const lines = amounts.map((amount, id) => ({ id, amount, date: on(10), narrative: 'A line', ...fields }));
    const balance = sumOf(lines, 'amount').plus(100);
    const { parts, differences } = explainBank(
      { currency: 'AUD', since: on('01'), date: on(20), opening: '100', balance, lines },
      { deposits: [], batches: [], settlements: [], accounts: {}, ...books },
      due => due < on(19),
    );
    const moved = parts.filter(({ label }) => label !== 'Brought forward');
    return [...moved.map(({ part, amount }) => `${part} ${amount}`), ...differences.map(({ message }) => message)];
  }
  const batchOf = (booked, ...statuses) => ({
    batches: [
      group(booked, {
        seq: 7,
        total: '30',
        pay_date: on(10),
        isDownloaded: true,
        payments: statuses.map((status, at) => ({ status, amount: String(10 * (at + 1)) })),
      }),
    ],
  });

  it('matches a batch as one debit or several, and a payment that came back', () => {
    expect(explain(['-30'], batchOf(-30, 'done', 'done'))).toEqual([]);
    expect(explain(['-20', '-10'], batchOf(-30, 'done', 'done'))).toEqual([]);
    expect(explain(['-30', '10'], batchOf(-20, 'failed', 'done'))).toEqual([]);
  });

  it('finds a batch that was paid twice, not marked done, or refunded without its money', () => {
    expect(explain(['-30', '-30'], batchOf(-30, 'done', 'done'))).toEqual([
      'unexplained -30.00',
      expect.stringContaining('matches no'),
    ]);
    expect(explain(['-30'], batchOf(0, 'pending', 'pending'))).toEqual([
      'in_flight -30.00',
      expect.stringContaining('Mark its payments done'),
    ]);
    expect(explain(['-30'], batchOf(-20, 'failed', 'done'))).toEqual([
      'in_flight -10.00',
      expect.stringContaining('Have the bank return'),
    ]);
  });

  it('matches a settlement net or gross, and gives the house no more than rounding', () => {
    const due = () => ({ settlements: [group(-700, { venue: 'asx_broker', sold: dec(300), count: 2 })] });
    expect(explain(['-1000', '300'], due())).toEqual([]);
    expect(explain(['-700.02'], due())).toEqual(['house -0.02']);
    expect(explain(['-700.03'], due())).toEqual(['unexplained -0.03', expect.stringContaining('AUD 700.03')]);
  });

  it('waits a week for card deposits to be paid over', () => {
    const accounts = {
      cards: [
        { date: on('08'), amount: '40' },
        { date: on(18), amount: '25' },
      ],
    };
    expect(explain(['40'], { accounts }, { usualPurpose: 'cards' })).toEqual(['uncleared -25.00']);
    expect(explain([], { accounts })).toEqual([
      'uncleared -65.00',
      expect.stringContaining('AUD 40.00 was credited over 7 days ago'),
    ]);
  });
});
