import { Children } from 'react';
import { Row, Stack } from '../../shared';
import { space, useIsDesktop } from '../../theme';

/** Side by side on desktop, and one under the other on a phone. */
export function Columns({ children }) {
  if (!useIsDesktop()) return <Stack gap={space.xl}>{children}</Stack>;
  return (
    <Row gap={space.xxl} align="flex-start">
      {Children.map(children, child => (
        <Stack grow>{child}</Stack>
      ))}
    </Row>
  );
}
