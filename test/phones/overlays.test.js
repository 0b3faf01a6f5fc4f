import { expectLoaded, happen, press, screen, show } from './support';
import { within } from '@testing-library/react-native';
import fs from 'node:fs';
import path from 'node:path';
import { Modal, NativeModules, Platform } from 'react-native';
import { OVERLAYS } from './overlays';

const SOURCE = path.join(__dirname, '../../app/src');
// A `confirm()` counts only in a file that has `useConfirm`.
const RAISES_OVERLAY = /<(Sheet|Dialog|OptionSheet|NumberSheet)\b|= useGuardedClose\(|\bconfirm\((?<=useConfirm[^]*)/g;
const BUILDING_BLOCKS = /^shared\/overlays\/|NumberSheet/;

function overlaysInSource() {
  const files = fs.readdirSync(SOURCE, { recursive: true }).map(file => file.replaceAll(path.sep, '/'));
  return files
    .filter(file => /(?<!\.web)\.jsx?$/.test(file) && !BUILDING_BLOCKS.test(file))
    .flatMap(file => {
      const raised = fs.readFileSync(path.join(SOURCE, file), 'utf8').match(RAISES_OVERLAY) ?? [];
      return raised.map(() => file.replace(/^features\/|\.jsx?$/g, ''));
    });
}

test('overlays.js leaves out no sheet or dialog', () => {
  expect(OVERLAYS.map(({ file }) => file).sort()).toEqual(overlaysInSource().sort());
});

test.each(OVERLAYS.filter(({ only = Platform.OS }) => only === Platform.OS))(
  '$file opens and loads',
  async ({ given, at, steps, shows }) => {
    given?.();
    await show(at);
    for (const step of steps) await step();
    await happen(() => {});
    expectLoaded(within(screen.UNSAFE_getByType(Modal)), shows);
  },
);

if (Platform.OS === 'android') {
  test("a date is chosen in the system's own dialog", async () => {
    const timestamp = new Date(2027, 5, 15).getTime();
    NativeModules.RNCDatePicker.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp, utcOffset: 0 });
    await show('/plans/new');
    await press(/^Start date/);
    expectLoaded(screen, '15 Jun 2027');
  });
}
