import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { createThemedStyles, radii, spacing } from '../../theme';
import { TileRow } from './HomeTiles';
import { TILE_MIN_HEIGHT } from './Tile';

export function HomeSkeleton({ hasStatusCard }: { hasStatusCard: boolean }) {
  const styles = useStyles();
  const tile = (
    <Skeleton
      height={TILE_MIN_HEIGHT}
      radius={radii.tile}
      style={styles.tile}
    />
  );
  const tileRow = (
    <TileRow>
      {tile}
      {tile}
    </TileRow>
  );
  return (
    <>
      {hasStatusCard && (
        <Skeleton height={156} radius={radii.tile} style={styles.statusCard} />
      )}
      {tileRow}
      {tileRow}
      <SkeletonRows rowCount={1} />
    </>
  );
}

// The default skeleton color is too close to the washed backdrop.
const useStyles = createThemedStyles(({ colors }) => ({
  statusCard: { marginTop: spacing.sm, backgroundColor: colors.surface },
  tile: { flexGrow: 1, backgroundColor: colors.surface },
}));
