import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCircleSelection } from '../../contexts/SelectedCircleContext';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../services/api/types';
import { spacing, useTheme } from '../../theme';
import { getFirstName } from '../../utils/names';
import { useAlertsFreshness } from '../CareCircle/useAlertsFreshness';
import { getCircleStatus } from './circleStatus';

export function CircleRow({ circle }: { circle: Schemas['Circle'] }) {
  const navigation = useNavigation();
  const { isCompact } = useTheme();
  const { selectedCircle, selectCircle } = useCircleSelection();
  const now = useNow();
  const status = getCircleStatus(circle, now, useAlertsFreshness(now));

  const openCircle = () => {
    selectCircle(circle.id);
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  };

  return (
    <View style={styles.row}>
      <Touchable onPress={openCircle} style={styles.summary}>
        {!isCompact && <Avatar name={circle.name} size={48} isWearer />}
        <View style={styles.texts}>
          <Text variant="header" maxScale={1.5}>
            {circle.name}
          </Text>
          <Text
            variant={status.color === 'textSecondary' ? 'secondary' : 'label'}
            color={status.color}
          >
            {status.label}
          </Text>
          <View style={styles.badges}>
            {circle.activeAlerts[0]?.status === 'open' && (
              <Badge label="Open alert" tone="alert" />
            )}
            <Badge
              label={circle.role === 'admin' ? 'Admin' : 'Member'}
              tone={circle.role === 'admin' ? 'primary' : 'neutral'}
            />
            {circle.id === selectedCircle?.id && (
              <Badge label="Viewing" icon="check" />
            )}
          </View>
        </View>
      </Touchable>
      <IconButton
        variant="tinted"
        icon="cog-outline"
        label={`${getFirstName(circle.name)}’s watch and details`}
        onPress={() =>
          navigation.navigate('WearerDetails', { wearerId: circle.id })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
