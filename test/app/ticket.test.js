import { backend, button, happen, launchSignedIn, pass, phone, press, screen, type } from './support/app';
import { PASSWORD } from '../backend/fixtures';

const SUBMIT = 'POST /orders/{id}/submit';
const approvalsSent = () => backend.callsTo(SUBMIT).map(({ body }) => body.approval.method);
const placed = () => backend.state.orders.filter(({ status }) => status === 'submitted');

async function confirmBuy({ hasBiometrics = false } = {}) {
  phone.hasBiometrics = hasBiometrics;
  await launchSignedIn('/trade/AAPL');
  await type('Quantity (units)', '2');
  await press('Confirm buy');
}

async function givePassword(password, action) {
  await type('Password', password);
  await press(action);
}

test('Face ID is set up with the password, signs the draft, and the order is then tracked live', async () => {
  await confirmBuy({ hasBiometrics: true });
  expect(screen.getByText('Set up Face ID')).toBeOnTheScreen();
  await givePassword('not the password', 'Continue');
  expect(screen.getByText('That password is wrong')).toBeOnTheScreen();
  expect(phone.hasKey).toBe(false);

  await givePassword(PASSWORD, 'Continue');
  expect(approvalsSent()).toEqual(['device_key']);
  expect(placed()).toMatchObject([
    { symbol: 'AAPL', estimate: { cost: '198.00', brokerage: '1.00', total: '199.00' } },
  ]);

  await happen(() => backend.changeOrder(placed()[0], { status: 'rejected', status_note: 'The broker said no.' }));
  expect(screen.getByText('The broker said no.')).toBeOnTheScreen();
});

test('a cancelled or failed scan sends nothing, and the password is not offered in its place', async () => {
  await confirmBuy({ hasBiometrics: true });
  phone.face = 'cancels';
  await givePassword(PASSWORD, 'Continue');

  phone.face = 'fails';
  await press('Confirm buy');
  expect(screen.getByText('Not approved')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Password')).toBeNull();
  expect(approvalsSent()).toEqual([]);

  phone.face = 'matches';
  await press('Try again');
  expect(approvalsSent()).toEqual(['device_key']);
});

test("a phone without biometrics approves by password, and shows the server's refusal", async () => {
  backend.refuse(SUBMIT, 'halted', 'Trading in AAPL is halted');
  await confirmBuy();
  await press('Cancel');
  expect(approvalsSent()).toEqual([]);

  await press('Confirm buy');
  await givePassword(PASSWORD, 'Approve');
  expect(approvalsSent()).toEqual(['password']);
  expect(screen.getByText('Trading in AAPL is halted')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity (units)')).toHaveDisplayValue('2');
});

test('an order whose answer is lost is found again, not sent again', async () => {
  backend.fail(SUBMIT, { afterActing: true });
  await confirmBuy();
  await givePassword(PASSWORD, 'Approve');
  await pass(5000);

  expect(await screen.findByText('Order status')).toBeOnTheScreen();
  expect(approvalsSent()).toHaveLength(1);
  expect(placed()).toHaveLength(1);
});

test('an account that awaits review cannot confirm', async () => {
  backend.state.account.state = 'pending_review';
  await launchSignedIn('/trade/AAPL');
  await type('Quantity (units)', '2');
  expect(button('Confirm buy')).toBeDisabled();
  expect(screen.getAllByText(/Pending review/)).not.toEqual([]);
});
