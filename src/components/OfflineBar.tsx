import { View } from 'react-native';

import { useIsOffline } from '../hooks/useIsOffline';
import { useNow } from '../hooks/useNow';
import { toServerTime } from '../services/serverClock';
import { createThemedStyles, radii, spacing } from '../theme';
import { formatRelativeTime } from '../utils/time';
import { Icon } from './Icon';
import { Text } from './Text';

/** The bar can be fixed over a map or a thread, which it must not fill. */
const TEXT_MAX_SCALE = 1.4;

interface OfflineBarProps {
  /** A query's `dataUpdatedAt`: epoch milliseconds on the phone's clock. */
  updatedAt: number;
  /** Shows the bar while online too, because the last refetch failed. */
  hasRefreshFailed?: boolean;
}

function DataAge({ updatedAt }: { updatedAt: number }) {
  return `Updated ${formatRelativeTime(toServerTime(updatedAt), useNow())}`;
}

/** Says how old the data is while it cannot be refreshed, and renders nothing otherwise. */
export function OfflineBar({
  updatedAt,
  hasRefreshFailed = false,
}: OfflineBarProps) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  if (!isOffline && !hasRefreshFailed) return null;

  return (
    <View role="status" style={styles.bar}>
      <Icon
        name={isOffline ? 'cloud-off-outline' : 'cloud-alert-outline'}
        size={20}
        color="warning"
      />
      <Text
        variant="secondary"
        color="warning"
        maxScale={TEXT_MAX_SCALE}
        style={styles.text}
      >
        <Text variant="label" color="warning" maxScale={TEXT_MAX_SCALE}>
          {isOffline ? 'You’re offline. ' : 'Can’t refresh. '}
        </Text>
        {updatedAt > 0 && <DataAge updatedAt={updatedAt} />}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.card,
    backgroundColor: colors.warningSurface,
  },
  text: { flex: 1 },
}));
