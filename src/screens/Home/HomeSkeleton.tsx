import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { radii, spacing } from '../../theme';
import { TileRow } from './HomeTiles';
import { TILE_MIN_HEIGHT } from './Tile';

function TileSkeleton() {
  return (
    <Card style={styles.tile}>
      <Skeleton width={38} height={38} radius={radii.pill} />
      <View style={styles.lines}>
        <Skeleton width="70%" height={16} />
        <Skeleton width="90%" height={11} />
      </View>
    </Card>
  );
}

export function HomeSkeleton({ hasStatusCard }: { hasStatusCard: boolean }) {
  const tileRow = (
    <TileRow>
      <TileSkeleton />
      <TileSkeleton />
    </TileRow>
  );
  return (
    <>
      {hasStatusCard && (
        <Card style={styles.statusCard}>
          <Skeleton width={84} height={28} />
          <Skeleton width="50%" height={20} />
          <Skeleton width="62%" height={12} />
        </Card>
      )}
      {tileRow}
      {tileRow}
      <SkeletonRows rowCount={1} />
    </>
  );
}

const styles = StyleSheet.create({
  statusCard: {
    height: 156,
    justifyContent: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.tile,
  },
  tile: {
    flexGrow: 1,
    height: TILE_MIN_HEIGHT,
    justifyContent: 'space-between',
    borderRadius: radii.tile,
  },
  lines: { gap: spacing.sm },
});
