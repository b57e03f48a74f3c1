import { StatusBar } from 'expo-status-bar';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertBeacon } from '../../components/AlertBeacon';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { navigationRef } from '../../navigation/navigationRef';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../theme';
import { getAlertTitle } from '../../utils/alerts';
import { formatCount } from '../../utils/text';

interface AlertStripProps {
  alert: Schemas['AlertSummary'];
  otherAlertCount: number;
}

export function AlertStrip({ alert, otherAlertCount }: AlertStripProps) {
  const insets = useSafeAreaInsets();
  const title = getAlertTitle(alert);
  const subtitle =
    otherAlertCount > 0
      ? `And ${formatCount(otherAlertCount, 'more open alert')}`
      : 'Nobody is handling this yet.';

  function openAlert() {
    Keyboard.dismiss();
    navigationRef.navigate('AlertDetail', {
      wearerId: alert.wearerId,
      alertId: alert.id,
    });
  }

  return (
    <Gradient name="openAlert" style={{ paddingTop: insets.top }}>
      <StatusBar style="light" />
      <Touchable
        aria-label={`${title}. ${subtitle} Open alert`}
        onPress={openAlert}
        testID="open-alert-banner"
        style={styles.strip}
      >
        <AlertBeacon alert={alert} size={40} />
        <View style={styles.texts}>
          <Text
            variant="bodyStrong"
            weight="bold"
            color="onFill"
            maxScale={1.3}
            numberOfLines={2}
          >
            {title}
          </Text>
          <Text variant="secondary" color="onFill" maxScale={1.3}>
            {subtitle}
          </Text>
        </View>
        <Icon name="chevron-right" size={26} color="onFill" />
      </Touchable>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  texts: { flex: 1 },
});
