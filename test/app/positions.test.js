import { backend, launchSignedIn, press, screen } from './support/app';
import { valueAccount, valuePosition } from '@brolga/core/valuation';
import { CASH, FX_RATE } from '../backend/fixtures';

// Beside AUD 11,000 of cash, these are worth AUD 3,000, 2,500 and 4,500.
const HOLDINGS = [
  { symbol: 'ZUS', class: 'etf', market: 'US', currency: 'USD', cost: '1300', last: '195', prev_close: '208' },
  { symbol: 'AUS.AX', class: 'etf', market: 'ASX', currency: 'AUD', cost: '2600', last: '250', prev_close: '200' },
  { symbol: 'ORE.AX', class: 'share', market: 'ASX', currency: 'AUD', cost: '4000', last: '450', prev_close: '450' },
];

const rowOf = ticker => screen.getByRole('button', { name: new RegExp(ticker) });
const fundsInOrder = () => screen.getAllByText(/^(ZUS|AUS)$/).map(node => node.props.children);

beforeEach(async () => {
  const positions = HOLDINGS.map(holding =>
    valuePosition({ ...holding, name: 'A holding', qty: '10', multiplier: 1 }, holding, FX_RATE),
  );
  backend.state.positions = valueAccount({ cash: CASH, positions, fxRate: FX_RATE }).positions;
  await launchSignedIn('/portfolio?tab=positions');
});

test('a class weighs in the allocation bar what its rows add up to, however much cash there is', () => {
  expect(rowOf('ZUS')).toHaveTextContent(/30\.00% weight/);
  expect(rowOf('AUS')).toHaveTextContent(/25\.00% weight/);
  expect(screen.getByText('ETFs 55.0%')).toBeVisible();
  expect(screen.getByText('AU shares 45.0%')).toBeVisible();
});

test('positions sort by what they are worth in AUD, or as chosen', async () => {
  expect(fundsInOrder()).toEqual(['ZUS', 'AUS']);
  await press(/^Sort/);
  await press('Best today', 'radio');
  expect(fundsInOrder()).toEqual(['AUS', 'ZUS']);
});

test("a US holding's value, profit and day can be shown in AUD", async () => {
  expect(rowOf('ZUS')).toHaveTextContent(
    /1,950\.00 USD10 held · 30\.00% weight\+650\.00 \(\+50\.00%\)−130\.00 \(−6\.25%\) today/,
  );
  await press('All in AUD', 'checkbox');
  expect(rowOf('ZUS')).toHaveTextContent(
    /3,000\.00 AUD10 held · 30\.00% weight\+1,000\.00 \(\+50\.00%\)−200\.00 \(−6\.25%\) today/,
  );
});
