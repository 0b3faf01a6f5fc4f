import { getNumberFormatSettings } from 'react-native-localize';
import { backend, button, launchSignedIn, press, screen, type } from './support/app';

const drafted = () => backend.callsTo('POST /accounts/{id}/orders').map(({ body }) => body);

test('money and percentages are not taken for units, nor stepped into them', async () => {
  await launchSignedIn('/trade/AAPL');
  await type('Quantity (units)', '$20');
  expect(screen.getByText('That is an amount of money. Enter a plain number')).toBeOnTheScreen();
  expect(button('Confirm buy')).toBeDisabled();
  expect(button(/^Increase Quantity/)).toBeDisabled();

  await press('Amount', 'radio');
  await type('Amount (USD)', 'A$500');
  expect(screen.getByText('That is AUD. Enter it in USD')).toBeOnTheScreen();
  await type('Amount (USD)', 'US$500');
  await press('Confirm buy');
  expect(drafted()).toMatchObject([{ notional: '500' }]);
});

test('a keypad with a decimal comma types cents, and its 1,500 is not 1500', async () => {
  getNumberFormatSettings.mockReturnValue({ decimalSeparator: ',', groupingSeparator: '.' });
  await launchSignedIn('/trade/AAPL');
  await press('Amount', 'radio');
  await type('Amount (USD)', '1,500');
  expect(button('Confirm buy')).toBeDisabled();

  await type('Amount (USD)', '12,55');
  await press(/^Increase Amount/);
  await press('Confirm buy');
  expect(drafted()).toMatchObject([{ notional: '22.55' }]);
});
