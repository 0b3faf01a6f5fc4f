import { PATHS } from '@brolga/core/paths';
import { features } from '../../app/src/features';
import { notFound } from '../../app/src/navigation/NotFoundScreen';
import { registerFeatures, screen } from '../../app/src/navigation/registry';
import { GUEST_SCREENS, MEMBER_SCREENS } from '../journeys/support/screens';

const declared = [...Object.values(features), notFound].flatMap(({ screens = [] }) => screens);

test('the journey through every screen leaves none out', () => {
  const paths = declared.flatMap(({ path, access }) => (access === 'anyone' ? [path, path] : path));
  expect([...GUEST_SCREENS, ...MEMBER_SCREENS].sort()).toEqual(paths.sort());
});

test('each named path has one screen', () => {
  expect(declared.map(({ name }) => name).sort()).toEqual(Object.keys(PATHS).sort());
});

test('a screen that is opened by a link marks its own section of the rail', () => {
  const rail = Object.values(features).flatMap(({ slots }) => [slots?.['rail.items'], slots?.['rail.footer']].flat());
  const isPlaced = ({ path, tab, section, access }) =>
    tab || section || access === 'guest' || rail.some(item => item && `${path}/`.startsWith(`${item.path}/`));
  expect(declared.filter(each => !isPlaced(each)).map(({ name }) => name)).toEqual(['notFound']);
});

test('start-up refuses an unknown screen or slot', () => {
  expect(() => screen('depsoit')).toThrow('There is no path named depsoit');
  expect(() => registerFeatures({ cash: { slots: { 'rail.item': [] } } })).toThrow('There is no slot named rail.item');
});
