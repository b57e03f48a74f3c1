import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useExternalLinks } from '../../components/useExternalLinks';
import { useCircleSummary } from '../../hooks/useCircleSummary';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../services/api/types';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { getFirstName, getHeaderName } from '../../utils/names';
import { isWatchOffline } from '../../utils/watchState';

const MAX_TEXT_SCALE = 1.4;

interface CircleProps {
  circle: Schemas['Circle'];
}

/** Says nothing where the state is unknown: offline, or without the vitals right. */
function WatchState({ circle }: CircleProps) {
  const { data: lastReportAt } = useCircleSummary(
    circle.id,
    summary => summary.circle.lastReportAt,
  );
  const now = useNow();
  const isPhoneOffline = useIsOffline();
  if (circle.hasWatch && (!lastReportAt || isPhoneOffline)) return null;

  const isOnline =
    circle.hasWatch && !isWatchOffline(lastReportAt ?? null, now);
  const problem = circle.hasWatch ? 'Watch offline' : 'No watch';
  return (
    <Text
      variant="secondary"
      color={isOnline ? 'textSecondary' : 'warning'}
      maxScale={MAX_TEXT_SCALE}
    >
      {isOnline ? 'Watch online' : problem}
    </Text>
  );
}

export function ThreadHeader({ circle }: CircleProps) {
  const styles = useStyles();
  const { isCompact } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { callPhone } = useExternalLinks();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <IconButton
        variant="tinted"
        icon="arrow-left"
        label="Back"
        onPress={() => navigation.goBack()}
      />
      {!isCompact && <Avatar name={circle.name} isWearer />}
      <View style={styles.texts}>
        <Text
          role="heading"
          variant="header"
          maxScale={MAX_TEXT_SCALE}
          numberOfLines={2}
        >
          {getHeaderName(circle.name)}
        </Text>
        <WatchState circle={circle} />
      </View>
      <IconButton
        variant="tinted"
        icon="phone-outline"
        label={`Call ${getFirstName(circle.name)}`}
        onPress={() => callPhone(circle.phone)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  texts: { flex: 1 },
}));
