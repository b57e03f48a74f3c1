import { useIsFocused, useNavigation } from '@react-navigation/native';
import { differenceInSeconds } from 'date-fns';
import { secondsInHour } from 'date-fns/constants';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '../../components/Badge';
import { Gradient } from '../../components/Gradient';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useNow } from '../../hooks/useNow';
import { useCurrentUser } from '../../hooks/useSession';
import type { Schemas } from '../../services/api/types';
import { spacing, useTheme, type ColorName } from '../../theme';
import {
  alertGradients,
  alertStatusLabels,
  getAlertTitle,
  getHandlerTitle,
} from '../../utils/alerts';
import { joinDetails } from '../../utils/text';
import {
  formatDayAndTime,
  formatDuration,
  formatTimer,
} from '../../utils/time';
import { describeBattery, describeWearerPressTime } from './describeAlert';

const CORNER_RADIUS = 28;

interface AlertHeaderProps {
  alert: Schemas['AlertSummary'];
  /** Undefined until the details have loaded. */
  detail: Schemas['Alert'] | undefined;
}

function OpenTimerBadge({ pressedAt }: { pressedAt: string }) {
  const seconds = differenceInSeconds(useNow(1000), pressedAt);
  const elapsed =
    seconds < secondsInHour ? formatTimer(seconds) : formatDuration(seconds);
  return (
    <Badge
      tone="onFill"
      dotColor="onFill"
      label={joinDetails(alertStatusLabels.open, elapsed)}
    />
  );
}

export function AlertHeading({
  alert,
  detail,
  color,
}: AlertHeaderProps & { color: ColorName }) {
  const now = useNow();
  const { isNarrow } = useTheme();
  const viewerId = useCurrentUser().id;
  const hasHandlerTitle =
    alert.status === 'acknowledged' && !detail?.isHandlerGone;
  const title = hasHandlerTitle
    ? getHandlerTitle(alert, viewerId)
    : getAlertTitle(alert);
  const pressTime = formatDayAndTime(alert.pressedAt, now);
  const wearerPressTime = detail && describeWearerPressTime(detail);
  useAnnouncement(hasHandlerTitle ? title : undefined);

  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant={isNarrow ? 'headline' : 'title'}
        color={color}
        numberOfLines={3}
      >
        {title}
      </Text>
      <Text variant="secondary" color={color}>
        {joinDetails(
          hasHandlerTitle && getAlertTitle(alert),
          pressTime,
          detail && describeBattery(detail),
        )}
      </Text>
      {wearerPressTime && (
        <Text variant="secondary" color={color}>
          {wearerPressTime}
        </Text>
      )}
    </View>
  );
}

/** With large text the heading moves into the scrolling content, which would otherwise have no room. */
export function AlertHeader({ alert, detail }: AlertHeaderProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { isLargeText } = useTheme();

  return (
    <Gradient
      name={alertGradients[alert.status]}
      style={[styles.header, { paddingTop: insets.top + spacing.sm }]}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={styles.bar}>
        <IconButton
          variant="onFill"
          icon="arrow-left"
          label="Back"
          onPress={() => navigation.goBack()}
        />
        {alert.status === 'open' ? (
          <OpenTimerBadge pressedAt={alert.pressedAt} />
        ) : (
          <Badge
            tone="onFill"
            icon={
              alert.status === 'resolved' ? 'check-circle' : 'account-check'
            }
            label={alertStatusLabels[alert.status]}
          />
        )}
      </View>
      {!isLargeText && (
        <AlertHeading alert={alert} detail={detail} color="onFill" />
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.lg + 2,
    borderBottomLeftRadius: CORNER_RADIUS,
    borderBottomRightRadius: CORNER_RADIUS,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  heading: { gap: 3 },
});
