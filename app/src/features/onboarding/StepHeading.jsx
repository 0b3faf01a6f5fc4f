import { Stack, Text } from '../../shared';
import { space } from '../../theme';

export function StepHeading({ title, about }) {
  return (
    <Stack gap={space.xs} aria-live="polite" style={{ marginTop: space.sm }}>
      <Text variant="price" heading>
        {title}
      </Text>
      <Text tone="muted">{about}</Text>
    </Stack>
  );
}
