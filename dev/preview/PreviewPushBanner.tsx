import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../src/components/IconButton';
import { Logo } from '../../src/components/Logo';
import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import type { NotificationData } from '../../src/platform/PlatformServices';
import { API_URL } from '../../src/services/config';
import { createThemedStyles, radii, shadows, spacing } from '../../src/theme';
import {
  getPreviewPermission,
  getPreviewPushToken,
  tappedPushStore,
} from './previewNotifications';

const POLL_INTERVAL_MS = 1_000;
const DISPLAY_DURATION_MS = 12_000;

interface Push {
  token: string;
  title: string;
  body: string;
  data: NotificationData;
}

async function fetchOwnPushes(): Promise<Push[]> {
  const token = getPreviewPushToken();
  const response = await fetch(`${API_URL}/dev/pushes?token=${token}`);
  const pushes: Push[] = await response.json();
  return pushes.filter(push => push.token === token);
}

/** Shows each push that the dev server records for this browser's token. */
export function PreviewPushBanner() {
  const styles = useStyles();
  const [push, setPush] = useState<Push>();

  useEffect(() => {
    let seenCount: number | undefined;
    const showNewPush = (pushes: Push[]) => {
      if (
        pushes.length > (seenCount ?? Infinity) &&
        getPreviewPermission().isGranted
      ) {
        setPush(pushes.at(-1));
      }
      seenCount = pushes.length;
    };
    // A failed poll means that the dev server is down; the next one retries.
    const pollPushes = () =>
      void fetchOwnPushes().then(showNewPush, () => undefined);
    pollPushes();
    const timer = setInterval(pollPushes, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => setPush(undefined), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [push]);

  if (!push) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Touchable
        aria-label={`Notification: ${push.title}`}
        style={styles.content}
        onPress={() => {
          setPush(undefined);
          tappedPushStore.setValue(push.data);
        }}
      >
        <Logo size={38} />
        <View style={styles.texts}>
          <Text variant="label">{push.title}</Text>
          <Text variant="secondary" numberOfLines={3}>
            {push.body}
          </Text>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon="close"
        label="Dismiss notification"
        onPress={() => setPush(undefined)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1 },
}));
