import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AlertBeacon } from '../../components/AlertBeacon';
import { Button } from '../../components/Button';
import { Gradient } from '../../components/Gradient';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useCurrentUser } from '../../hooks/useSession';
import type { Schemas } from '../../services/api/types';
import { radii, shadows, spacing, useTheme } from '../../theme';
import {
  formatPressAge,
  getAlertGradient,
  getAlertTitle,
  getHandlerTitle,
} from '../../utils/alerts';
import { formatCount } from '../../utils/text';

function PressAge({ alert }: { alert: Schemas['AlertSummary'] }) {
  return `Button pressed ${formatPressAge(alert, useNow(1000))}`;
}

interface ActiveAlertCardProps {
  alert: Schemas['AlertSummary'];
  otherAlertCount: number;
}

export function ActiveAlertCard({
  alert,
  otherAlertCount,
}: ActiveAlertCardProps) {
  const navigation = useNavigation();
  const { isLargeText, isNarrow } = useTheme();
  const viewerId = useCurrentUser().id;
  const isOpen = alert.status === 'open';

  return (
    <Gradient
      name={getAlertGradient(alert)}
      testID="active-alert-card"
      style={[styles.card, isOpen && styles.openCard]}
    >
      <View style={styles.heading}>
        {!isLargeText && <AlertBeacon alert={alert} size={isOpen ? 60 : 52} />}
        <View style={styles.texts}>
          <Text
            role="heading"
            variant={isNarrow ? 'value' : 'headline'}
            color="onFill"
          >
            {getAlertTitle(alert)}
          </Text>
          <Text variant="secondary" color="onFill">
            <PressAge alert={alert} />
          </Text>
        </View>
      </View>
      <View>
        <Text color="onFill" weight="semibold">
          {isOpen
            ? 'Nobody is handling this yet.'
            : `${getHandlerTitle(alert, viewerId)}.`}
        </Text>
        {otherAlertCount > 0 && (
          <Text variant="secondary" color="onFill">
            {`${formatCount(otherAlertCount, 'other alert')} not resolved yet`}
          </Text>
        )}
      </View>
      <Button
        label="Open alert"
        icon="arrow-right"
        variant={isOpen ? 'onAlert' : 'onFill'}
        onPress={() =>
          navigation.navigate('AlertDetail', {
            wearerId: alert.wearerId,
            alertId: alert.id,
          })
        }
      />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.tile,
    boxShadow: shadows.card,
  },
  openCard: { boxShadow: shadows.alert },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
