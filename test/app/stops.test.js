import { backend, button, launchSignedIn, press, screen, type } from './support/app';
import { PASSWORD } from '../backend/fixtures';
import { replies } from '../backend/routes/recorded';

test('the form says what a stop will do, refuses one that would sell at once, and sends what was approved', async () => {
  backend.state.positions = replies['GET /accounts/{id}/positions'].items;
  await launchSignedIn('/holdings/VOO/stop?qty=1&stop_price=600');
  expect(screen.getByText(/This would sell at once/)).toBeOnTheScreen();
  expect(button('Set stop')).toBeDisabled();

  await type('Stop price (USD)', '450');
  expect(screen.getByText('If the price falls to USD 450.00, this sells 1 VOO at the market.')).toBeOnTheScreen();
  // Less a cent each of the SEC's fee and TAF.
  expect(screen.getByText('USD 449.98')).toBeOnTheScreen();
  expect(screen.getByText('It can sell for less than the stop price')).toBeOnTheScreen();

  await press('Set stop');
  await type('Password', PASSWORD);
  await press('Approve');
  expect(backend.callsTo('POST /accounts/{id}/stops')).toMatchObject([
    { body: { id: expect.any(String), symbol: 'VOO', qty: '1', stop_price: '450' } },
  ]);
  expect(screen.getByText('Watching the price.')).toBeOnTheScreen();
});
