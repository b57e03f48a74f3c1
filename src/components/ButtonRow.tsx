import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../theme';

/** Lays buttons out in equal columns, and stacks them when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.column}>{child}</View>,
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  row: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.sm + 2 },
  column: isLargeText ? {} : { flex: 1, justifyContent: 'center' },
}));
