import { backend, happen, launchSignedIn, press, screen } from './support/app';
import { fireEvent } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { PERIODS } from '../../app/src/features/portfolio/performance/periods';

const ROUTE = 'GET /accounts/{id}/performance';
const RATES = {
  time_weighted_pct: '21',
  time_weighted_yearly_pct: '10',
  money_weighted_period_pct: '44',
  money_weighted_pct: '20',
};

const chart = () => screen.getByLabelText('Value against net deposits');
const onChart = (event, nativeEvent) => happen(() => fireEvent(chart(), event, { nativeEvent }));

async function openWithGap() {
  const points = ['100', '110', null, '130', '140'].map((value, index) => ({
    date: `2027-02-0${index + 1}`,
    value,
    net_deposits: '100',
    benchmark: null,
  }));
  backend.amend(ROUTE, { points, holdings: [], start_value: '100.00', benchmark: null });
  await launchSignedIn('/portfolio');
  await onChart('layout', { layout: { width: 454 } });
}

test('each period starts so that it ends today', () => {
  const startsOn = today => Object.values(PERIODS).map(firstDay => firstDay(today));
  expect(startsOn('2027-03-31')).toEqual(['2027-03-01', '2026-07-01', '2026-04-01', undefined]);
  expect(startsOn('2027-07-01')).toEqual(['2027-06-02', '2027-07-01', '2026-07-02', undefined]);
});

test('a finger and a screen reader read the chart, and a day without a price is a gap', async () => {
  await openWithGap();
  const solidLines = chart().findAll(({ type, props }) => type === Path && props.stroke && !props.strokeDasharray);
  expect(solidLines).toHaveLength(2);

  await onChart('touchStart', { locationX: 110 });
  expect(chart()).toHaveAccessibilityValue({ text: '2 Feb 2027, Value AUD 110.00, Start + deposits AUD 100.00' });
  await onChart('accessibilityAction', { actionName: 'increment' });
  expect(chart()).toHaveAccessibilityValue({ text: '3 Feb 2027, Value Not known, Start + deposits AUD 100.00' });
});

test('hidden balances are not spoken by the chart', async () => {
  await openWithGap();
  await press('Hide balances');
  expect(chart()).toHaveAccessibilityValue({ text: '5 Feb 2027, Value ••••••, Start + deposits ••••••' });
});

test.each([
  [364, /return\+21\.00%$/, /return\+44\.00%$/],
  [365, /\+10\.00% a year\+21\.00% in all/, /\+20\.00% a year\+44\.00% in all/],
])('a yearly rate needs a year: %i days', async (days, timeWeighted, moneyWeighted) => {
  backend.amend(ROUTE, { ...RATES, days, benchmark: null });
  await launchSignedIn('/portfolio');
  expect(screen.getByLabelText('Time-weighted return')).toHaveTextContent(timeWeighted);
  expect(screen.getByLabelText('Money-weighted return')).toHaveTextContent(moneyWeighted);
});

test('a benchmark that the server refuses can be removed', async () => {
  await openWithGap();
  await press('Choose a fund');
  backend.refuse(ROUTE, 'not_found', 'Fund not found');
  await press(/VOO/);
  backend.mend(ROUTE);
  await press('Remove the benchmark');
  expect(chart()).toBeVisible();
});

test.each([
  [500, 'Since 20 Aug 2025'],
  [40, 'Held for 40 days'],
])("a holding held for %i of a period's 500 days says: %s", async (days, words) => {
  const parts = { price: '5.00', currency: '0.00', income: '0.00', fees: '0.00' };
  const values = { start_value: '0.00', net_invested: '100.00', end_value: '105.00', gain: '5.00', parts };
  backend.amend(ROUTE, { from: '2025-08-20', days: 500, holdings: [{ symbol: 'AAPL', days, ...values, ...RATES }] });
  await launchSignedIn('/holdings/AAPL?tab=performance');
  expect(screen.getByText(words)).toBeVisible();
});
