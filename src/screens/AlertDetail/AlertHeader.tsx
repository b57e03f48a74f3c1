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
  alertStatusLabels,
  getAlertGradient,
  getAlertStatusIcon,
  getAlertStatusLabel,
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

function hasHandlerTitle(alert: Schemas['AlertSummary']): boolean {
  return alert.status === 'acknowledged' && !alert.isHandlerGone;
}

function AlertTitle({
  alert,
  color,
}: {
  alert: Schemas['AlertSummary'];
  color: ColorName;
}) {
  const { isNarrow } = useTheme();
  const viewerId = useCurrentUser().id;
  const handlerTitle = hasHandlerTitle(alert)
    ? getHandlerTitle(alert, viewerId)
    : undefined;
  useAnnouncement(handlerTitle);
  return (
    <Text
      role="heading"
      variant={isNarrow ? 'headline' : 'title'}
      color={color}
    >
      {handlerTitle ?? getAlertTitle(alert)}
    </Text>
  );
}

function AlertFacts({
  color,
  alert,
  detail,
}: AlertHeaderProps & { color: ColorName }) {
  const pressTime = formatDayAndTime(alert.pressedAt, useNow());
  const wearerPressTime = detail && describeWearerPressTime(detail);
  return (
    <View>
      <Text variant="secondary" color={color}>
        {joinDetails(
          hasHandlerTitle(alert) && getAlertTitle(alert),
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

/** The lines that AlertHeader leaves to the scrolling content on a small phone or with large text. */
export function AlertHeaderOverflow(props: AlertHeaderProps) {
  const { isLargeText, isNarrow } = useTheme();
  return (
    <>
      {isLargeText && <AlertTitle alert={props.alert} color="text" />}
      {(isLargeText || isNarrow) && (
        <AlertFacts {...props} color="textSecondary" />
      )}
    </>
  );
}

export function AlertHeader({ alert, detail }: AlertHeaderProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { isLargeText, isNarrow } = useTheme();

  return (
    <Gradient
      name={getAlertGradient(alert)}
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
            icon={getAlertStatusIcon(alert)}
            label={getAlertStatusLabel(alert)}
          />
        )}
      </View>
      {!isLargeText && (
        <View style={styles.heading}>
          <AlertTitle alert={alert} color="onFill" />
          {!isNarrow && (
            <AlertFacts alert={alert} detail={detail} color="onFill" />
          )}
        </View>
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
