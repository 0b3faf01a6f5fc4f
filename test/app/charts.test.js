import {
  backend,
  happen,
  launch,
  launchSignedIn,
  pass,
  press,
  quit,
  screen,
  setAirplaneMode,
  type,
} from './support/app';
import { editDrawings, editIndicators } from '@brolga/core/charts/layoutEdits';
import { fireEvent } from '@testing-library/react-native';
import { listOf } from '../backend/fixtures';
import { walkingCandles } from '../support/walkingCandles';

function serveChart() {
  const saved = { indicators: ['SMA(2)'], drawings: [] };
  const candles = walkingCandles(60).map(candle => ({ ...candle, close: '100', ts: new Date(candle.ts) }));
  backend.routes.unshift(
    { pattern: /^GET .*\/candles$/, handle: () => listOf(candles) },
    { pattern: /^GET \/charts\/VOO$/, handle: () => saved },
    {
      pattern: /^PATCH \/charts\/VOO$/,
      handle: ({ body }) =>
        Object.assign(saved, {
          indicators: editIndicators(saved.indicators, body),
          drawings: editDrawings(saved.drawings, body),
        }),
    },
  );
  return saved;
}

const layOut = () =>
  happen(() =>
    fireEvent(screen.getByTestId('chart-area'), 'layout', { nativeEvent: { layout: { width: 360, height: 500 } } }),
  );

test("an indicator added offline outlasts closing the app, and is later saved beside another device's drawing", async () => {
  const saved = serveChart();
  await launchSignedIn('/charts/VOO');
  await layOut();
  await happen(() => backend.pushQuote('VOO', '110'));
  expect(screen.getByTestId('legend-SMA')).toHaveTextContent(/105\.00/);
  await pass(3000);

  await setAirplaneMode(true);
  await press(/^Indicators/);
  await type(/^Search \d+ indicators/, 'parabolic');
  await press(/^Add Parabolic SAR/);
  quit();
  await launch('/charts/VOO');
  await layOut();
  expect(screen.getByTestId('legend-SAR')).toHaveTextContent(/\d\.\d\d$/);
  expect(saved.indicators).toEqual(['SMA(2)']);

  saved.drawings = [{ id: 'a', tool: 'horizontal_line', points: [{ ts: 0, price: 100 }] }];
  await setAirplaneMode(false);
  await pass(3000);
  expect(saved.indicators).toEqual(['SMA(2)', 'SAR(0.02,0.2)']);
  expect(saved.drawings).toHaveLength(1);
});
