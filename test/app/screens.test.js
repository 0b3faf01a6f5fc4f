import { features } from '../../app/src/features';
import { notFound } from '../../app/src/navigation/NotFoundScreen';
import { GUEST_SCREENS, MEMBER_SCREENS } from '../journeys/support/screens';

test('the journey through every screen leaves none out', () => {
  const paths = [...Object.values(features), notFound].flatMap(({ screens = [] }) => screens.map(({ path }) => path));
  expect([...GUEST_SCREENS, ...MEMBER_SCREENS].sort()).toEqual(paths.sort());
});
