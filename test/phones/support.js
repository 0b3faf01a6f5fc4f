import './androidModules';
import { backend, happen, launch, launchSignedIn, screen } from '../app/support/app';
import { Platform } from 'react-native';
import { runAs, SYSTEMS } from '../app/support/phone';
import { UNFINISHED_TEXT } from '../support/unfinishedText';

export * from '../app/support/app';

const LAID_OUT = { nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 700 } }, persist() {} };

runAs(...SYSTEMS.find(([system]) => system === Platform.OS));
beforeEach(() => void backend.furnish());

const isNative = ({ type }) => typeof type === 'string';
const textOf = node => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** Opens the app at a path. As on a phone, every view then gets a size, and every page and picture loads. */
export async function show(path, { asGuest } = {}) {
  await (asGuest ? launch(path) : launchSignedIn(path));
  await happen(() => {
    for (const { props } of screen.UNSAFE_root.findAll(isNative)) {
      props.onLayout?.(LAID_OUT);
      props.onLoad?.({ nativeEvent: {} });
    }
  });
}

/** Checks that `view` shows `content`, and that nothing has failed, lacks its words or is still loading. */
export function expectLoaded(view, content) {
  const texts = view.queryAllByText(/./).map(node => textOf(node).replace(/\s/g, ' '));
  expect(texts.join(' | ')).toContain(content);
  expect(texts.filter(text => UNFINISHED_TEXT.test(text))).toEqual([]);
  expect(view.queryAllByLabelText('Loading').length).toBe(0);
  expect(backend.refusals).toEqual([]);
  expect(console.error.mock.calls).toEqual([]);
}
