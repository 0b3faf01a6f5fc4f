import { happen, pass, phone, press, screen, type } from './support/app';
import { act, fireEvent, render } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, KeyboardAvoidingView, Modal } from 'react-native';
import { OnScreenContext } from '../../app/src/hooks/useIsOnScreen';
import { Banner, Button, Dialog, ErrorState, KitProvider, Sheet, TextField } from '../../app/src/shared';
import { ThemeProvider } from '../../app/src/theme';
import { runAs, SYSTEMS } from './support/phone';

const OVERLAYS = { Sheet, Dialog };
const PAIRS = Object.keys(OVERLAYS).flatMap(upper => Object.keys(OVERLAYS).map(lower => [upper, lower]));

const modals = () => screen.UNSAFE_queryAllByType(Modal);

function show(content, kit) {
  render(
    <ThemeProvider mode="light">
      <KitProvider {...kit}>{content}</KitProvider>
    </ThemeProvider>,
  );
}

function Note({ label }) {
  const [text, setText] = useState('');
  return <TextField label={label} value={text} onChange={setText} />;
}

function Pair({ Lower, Upper, isNested }) {
  const [isLowerOpen, setLowerOpen] = useState(true);
  const [isUpperOpen, setUpperOpen] = useState(false);
  const upper = (
    <Upper visible={isUpperOpen} title="Upper" onClose={() => setUpperOpen(false)}>
      <Button title="Drop the lower" onPress={() => setLowerOpen(false)} />
    </Upper>
  );
  return (
    <>
      {!isNested && upper}
      <Lower visible={isLowerOpen} title="Lower" onClose={() => setLowerOpen(false)}>
        <Note label="Note" />
        <Button title="Raise" onPress={() => setUpperOpen(true)} />
        {isNested && upper}
      </Lower>
    </>
  );
}

describe.each(PAIRS)('a %s over a %s', (upper, lower) => {
  test.each([true, false])('shares its modal, and Back returns to what was typed (nested: %s)', async isNested => {
    show(<Pair Lower={OVERLAYS[lower]} Upper={OVERLAYS[upper]} isNested={isNested} />);
    await type('Note', 'Keep me');
    await press('Raise');
    expect(modals()).toHaveLength(1);
    expect(screen.getByText('Upper')).toBeOnTheScreen();
    expect(screen.queryByText('Lower')).toBeNull();

    await happen(() => modals()[0].props.onRequestClose());
    expect(screen.queryByText('Upper')).toBeNull();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Keep me');

    await press('Raise');
    await press('Drop the lower');
    expect(screen.queryAllByText('Upper')).toHaveLength(isNested ? 0 : 1);
    expect(modals()).toHaveLength(isNested ? 0 : 1);
  });
});

test.each([
  ['Sheet', () => fireEvent.press(screen.getByTestId('TouchableOpacity'))],
  ['Dialog', () => fireEvent(screen.getByText('Title'), 'backdropPress')],
])("a %s's backdrop ignores the second half of a double tap", async (kind, tapBackdrop) => {
  const [Opened, onClose] = [OVERLAYS[kind], jest.fn()];
  show(<Opened visible title="Title" onClose={onClose} />);
  await pass(200);
  await happen(tapBackdrop);
  expect(onClose).not.toHaveBeenCalled();
  await happen(tapBackdrop);
  expect(onClose).toHaveBeenCalledTimes(1);
});

describe.each(SYSTEMS)('on %s', (system, version) => {
  runAs(system, version);

  const faults = (
    <>
      <TextField label="Amount" value="" error="Enter an amount" />
      <Banner tone="error" title="Not saved" message="No connection" />
      <Banner message="Prices are delayed" />
      <ErrorState error={new Error('The server is busy')} />
    </>
  );

  test('a dialog moves clear of the keyboard', async () => {
    show(<Dialog visible title="Title" />);
    const frame = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
    const layout = { x: 0, y: 0, width: 400, height: 800 };
    await act(() => frame().props.onLayout({ persist() {}, nativeEvent: { layout } }));
    const event = system === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    await happen(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500, height: 300 } }));
    expect(frame()).toHaveStyle({ paddingBottom: 300 });
  });

  test('a screen reader says each error once', async () => {
    show(faults);
    await pass(2000);
    expect(phone.spoken).toEqual([
      'Enter an amount',
      'Not saved. No connection',
      'We couldn’t load this. The server is busy',
    ]);
  });

  test('it says nothing from behind the lock or another screen', async () => {
    show(faults, { isLocked: true });
    show(<OnScreenContext value={false}>{faults}</OnScreenContext>);
    await pass(2000);
    expect(phone.spoken).toEqual([]);
  });
});
