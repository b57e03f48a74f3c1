import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '../theme';

interface CardProps extends ViewProps {
  /** False lets the content reach the edges, clipped to the corners. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, isPadded ? styles.padded : styles.clipped, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
}));
