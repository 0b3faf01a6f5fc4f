import { Row, Stack } from '../../shared';
import { space, useIsDesktop } from '../../theme';

/** Two columns on desktop, and one after the other on a phone. */
export function Columns({ first, second }) {
  const isDesktop = useIsDesktop();
  const Frame = isDesktop ? Row : Stack;
  return (
    <Frame gap={isDesktop ? space.xxl : space.lg} align={isDesktop ? 'flex-start' : undefined}>
      <Stack gap={space.lg} grow={isDesktop}>
        {first}
      </Stack>
      <Stack gap={space.lg} grow={isDesktop}>
        {second}
      </Stack>
    </Frame>
  );
}
