import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sizes, space, useTheme } from '../../theme';
import { Row, Stack } from '../basics/layout';
import { Pulse } from './Pulse';

/** One grey shape of a skeleton. */
export function Bone({ width = '100%', height = 14, radius = 6 }) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.skeleton }} />;
}

/** Pulses its Bones, and tells a screen reader that something is loading. */
export function Skeleton({ gap = space.md, padded, style, children }) {
  const { t } = useTranslation('kit');
  return (
    <Pulse
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{ gap }, padded && { paddingHorizontal: space.gutter }, style]}
    >
      {children}
    </Pulse>
  );
}

export function ListSkeleton({ rows = 6, avatar = true, padded = true }) {
  return (
    <Skeleton gap={0} padded={padded}>
      {Array.from({ length: rows }, (_, row) => (
        <Row key={row} gap={space.md} style={{ height: sizes.row }}>
          {avatar && <Bone width={36} height={36} radius={18} />}
          <Stack gap={space.sm} grow>
            <Bone width="30%" />
            <Bone width="55%" height={10} />
          </Stack>
          <Bone width={68} height={24} />
        </Row>
      ))}
    </Skeleton>
  );
}

export function PageSkeleton({ padded }) {
  return (
    <Skeleton gap={space.lg} padded={padded} style={{ paddingTop: space.sm }}>
      <Bone width="35%" />
      <Bone width="60%" height={30} />
      <Bone height={96} radius={12} />
      <Bone height={160} radius={12} />
    </Skeleton>
  );
}
