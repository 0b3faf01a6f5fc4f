import { describe, expect, it } from 'vitest';
import { incomeFrom } from '../dividends.js';
import { dec } from '../money.js';
import { addFundGains, NO_GAINS, settleYear } from './capitalGains.js';
import { eachComponent } from './components.js';
import { deniedCredits, unitsSoldTooSoon } from './holdingPeriod.js';
import { statementOf, taxAmountsOf } from './statement.js';
import { australianTaxOn } from './withholding.js';

const noon = date => new Date(`${date}T02:00:00Z`);
const distribution = given => ({
  kind: 'distribution',
  withheld_aud: 0,
  components: eachComponent(name => given[name] ?? 0),
});
const dividend = (gross_aud, franked_aud, franking_credit_aud) => ({
  kind: 'dividend',
  withheld_aud: 0,
  gross_aud,
  franked_aud,
  franking_credit_aud,
});

function labelsOf(payments, { type = 'individual', losses = 0 } = {}) {
  const totals = payments
    .filter(payment => payment.components)
    .reduce((sofar, { components }) => addFundGains(sofar, components, { type }, '2027-06-30'), NO_GAINS);
  const { labels } = statementOf(type, {
    payments: payments.map(payment => ({ amounts: taxAmountsOf(payment) })),
    gains: settleYear({ totals: { ...totals, losses: dec(losses) }, accountType: type }),
  });
  return Object.fromEntries(Object.entries(labels).map(([label, amount]) => [label, Number(amount)]));
}

describe("the tax office's examples", () => {
  it("undoes a fund's discount before the holder's losses", () => {
    const payments = [distribution({ discounted_gain: 400, other_gain: 100 })];
    expect(labelsOf(payments, { losses: 200 })).toMatchObject({ '18H': 900, '18A': 350 });
    expect(labelsOf([distribution({ discounted_gain: 100, other_gain: 75 + 28 })])).toMatchObject({
      '18H': 303,
      '18A': 203,
    });
  });

  it('divides dividends by their franking', () => {
    expect(labelsOf([dividend(200, 0, 0), dividend(700, 700, 300)])).toMatchObject({
      '11S': 200,
      '11T': 700,
      '11U': 300,
    });
  });

  it('withholds whole dollars from interest without a TFN', () => {
    const payment = { kind: 'yield', gross_aud: 250, withheld_aud: australianTaxOn(250, { hasTaxNumber: false }) };
    expect(labelsOf([payment])).toMatchObject({ '10L': 250, '10M': 117 });
  });
});

it.each([
  ['smsf', { '11M': 600, '11K': 700, '11L': 300, '13E1': 450, '11D1': 200, '13C1': 30, '11A': 180 }],
  ['trust', { '21A': 140 }],
  ['company', { '6E': 600, '6H': 700, '7A': 260 }],
])('gives an account of type %s its own labels and discount', (type, labels) => {
  const income = { australian_income: 100, franked_income: 500, franking_credit: 150, foreign_income: 200 };
  const fund = distribution({ ...income, foreign_tax: 30, discounted_gain: 120, other_gain: 20 });
  expect(labelsOf([fund, dividend(700, 700, 300)], { type })).toMatchObject(labels);
});

it('withholds 30% of a US payment once the W-8 has expired', () => {
  const holder = { qty: 100, usFormExpiresOn: '2030-12-31' };
  const withheldOn = paidOn =>
    incomeFrom({ amount: 1 }, { currency: 'AUD', symbol: 'VTS.AX', market: 'ASX' }, { ...holder, paidOn }).withheld;
  expect(['2030-12-31', '2031-01-01'].map(withheldOn).map(Number)).toEqual([15, 30]);
});

describe('the 45-day rule', () => {
  const trade = (date, qty) => ({ kind: qty > 0 ? 'acquire' : 'dispose', qty, at: noon(date) });
  const tooSoon = (...movements) => Number(unitsSoldTooSoon(movements, noon('2025-03-20')));
  const denied = (taxpayer, credit, sold) =>
    Number(deniedCredits([{ date: '2025-04-08', qty: 100, credit, sold_too_soon: dec(sold) }], taxpayer)[0]);

  it("denies the credits, and keeps the dividend, in the tax office's example", () => {
    const sold = tooSoon(trade('2025-03-01', 100), trade('2025-04-10', -100));
    const payment = { ...dividend(13066, 13066, 5600), denied_credit: denied({ type: 'individual' }, 5600, sold) };
    expect(labelsOf([payment])).toMatchObject({ '11T': 13066, '11U': 0 });
  });

  it('counts neither the day of purchase nor that of sale', () => {
    expect(['2025-04-15', '2025-04-16'].map(day => tooSoon(trade('2025-03-01', 100), trade(day, -100)))).toEqual([
      100, 0,
    ]);
  });

  it('counts a takeover as a sale', () => {
    expect(tooSoon(trade('2025-03-01', 100), { ...trade('2025-03-27', -100), kind: 'exchange' })).toBe(100);
  });

  it('takes the latest units as sold first', () => {
    const held = [trade('2024-03-01', 1000), trade('2025-03-10', 400)];
    expect(tooSoon(...held, trade('2025-04-01', -500))).toBe(400);
    expect(tooSoon(...held, trade('2025-03-12', -400), trade('2025-04-01', -500))).toBe(0);
    expect(tooSoon(...held, trade('2025-03-25', 300), trade('2025-04-01', -500))).toBe(200);
  });

  it('sees through splits and transfers', () => {
    const split = { kind: 'split', ratio: { from: 1, to: 4 }, at: noon('2025-03-25') };
    expect(tooSoon(trade('2025-03-10', 100), split, trade('2025-04-01', -200))).toBe(50);
    expect(tooSoon(trade('2025-03-10', 100), { ...trade('2025-04-01', -100), kind: 'transfer_out' })).toBe(0);
    const movedIn = { ...trade('2025-03-10', 100), parcels: [{ acquired_at: noon('2020-03-02'), qty: 100 }] };
    expect(tooSoon(movedIn, trade('2025-04-01', -100))).toBe(0);
  });

  it('spares only an individual with credits under 5,000, and gives a foreign resident none', () => {
    expect(denied({ type: 'individual' }, '4999.99', 100)).toBe(0);
    expect(denied({ type: 'smsf' }, 30, 50)).toBe(15);
    expect(denied({ type: 'individual', residency: { is_foreign: true, changed_on: [] } }, 30, 0)).toBe(30);
  });
});
