import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { radii, sizes, spacing } from '../../theme';

export function PlannerSkeleton({ hasDateStrip }: { hasDateStrip: boolean }) {
  return (
    <>
      {hasDateStrip && (
        <View style={styles.strip}>
          {Array.from({ length: 7 }, (_, index) => (
            <Skeleton
              key={index}
              height={58}
              radius={radii.input}
              style={styles.fill}
            />
          ))}
        </View>
      )}
      <Skeleton height={73} />
      {Array.from({ length: 4 }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={44} height={16} />
          <Skeleton height={sizes.row} style={styles.fill} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
