import type { ReactNode } from 'react';
import {
  Animated,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { RowGroup } from './RowGroup';
import { usePulse } from './usePulse';

/** Pulses the skeletons inside it, and reads as one "Loading" element to screen readers. */
export function SkeletonGroup({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}) {
  const styles = useStyles();
  const opacity = usePulse(0.55);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  height,
  width,
  radius = radii.card,
  style,
}: SkeletonProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.block, { height, width, borderRadius: radius }, style]}
    />
  );
}

/** The loading form of a RowGroup. */
export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={36} height={36} radius={10} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '55%' : '42%'} height={13} />
            <Skeleton width={index % 2 === 0 ? '35%' : '62%'} height={11} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: spacing.md },
  block: { backgroundColor: colors.skeleton },
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
