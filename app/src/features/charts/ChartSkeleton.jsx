import { StyleSheet } from 'react-native';
import { Bone, Skeleton } from '../../shared';
import { radius, space } from '../../theme';

export function ChartSkeleton() {
  return (
    <Skeleton style={styles.frame}>
      <Bone height="100%" radius={radius.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, paddingVertical: space.sm } });
