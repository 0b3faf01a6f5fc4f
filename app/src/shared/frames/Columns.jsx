import { Children } from 'react';
import { space, useIsDesktop } from '../../theme';
import { Stack } from '../basics/layout';

const SIDE_BY_SIDE = { flexDirection: 'row', alignItems: 'flex-start', gap: space.xxl };
const ASIDE_WIDTH = 340;

/**
 * Each child is a column: side by side on desktop, and one under the other on a phone. `gap` is the space down a
 * column, and `aside` makes the last one narrow.
 */
export function Columns({ gap = space.lg, aside, children }) {
  const isDesktop = useIsDesktop();
  const asideIndex = isDesktop && aside ? Children.count(children) - 1 : -1;
  return (
    <Stack gap={gap} style={isDesktop && SIDE_BY_SIDE}>
      {Children.map(children, (child, index) => (
        <Stack
          gap={gap}
          grow={isDesktop && index !== asideIndex}
          style={index === asideIndex && { width: ASIDE_WIDTH }}
        >
          {child}
        </Stack>
      ))}
    </Stack>
  );
}
