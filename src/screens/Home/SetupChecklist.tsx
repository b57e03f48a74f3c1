import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useCircleSummary } from '../../hooks/useCircleSummary';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import type { Schemas } from '../../services/api/types';
import { createThemedStyles, radii, spacing } from '../../theme';
import { useTestAlertButton } from '../CareCircle/useTestAlertButton';

type SetupStep = ComponentProps<typeof Row> & { isDone: boolean };

/** What an admin still has to do after pairing. It lists the remaining steps and disappears with the last. */
export function SetupChecklist({ circle }: { circle: Schemas['Circle'] }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const testAlertButton = useTestAlertButton();
  const { permission, enableNotifications } = useNotificationPermission();
  const { data: setup } = useCircleSummary(circle.id, summary => summary.setup);

  // Notifications that are turned off later get NotificationsOffNotice, not a second checklist.
  if (
    !setup ||
    (setup.hasEmergencyInfo && setup.hasInvited && setup.hasSentTestAlert)
  )
    return null;

  const steps: SetupStep[] = [
    {
      isDone: permission?.isGranted ?? false,
      icon: 'bell-outline',
      title: 'Allow notifications',
      subtitle: 'So an alert can wake this phone',
      onPress: () => void enableNotifications(),
    },
    {
      isDone: setup.hasEmergencyInfo,
      icon: 'medical-bag',
      title: 'Add emergency info',
      subtitle: 'Address, door code, medicines',
      onPress: () =>
        navigation.navigate('EditEmergencyInfo', { wearerId: circle.id }),
    },
    {
      isDone: setup.hasInvited,
      icon: 'account-plus-outline',
      title: 'Invite someone',
      subtitle: 'Best of all, a person nearby',
      onPress: () => navigation.navigate('Invite', { wearerId: circle.id }),
    },
    {
      isDone: setup.hasSentTestAlert,
      title: 'Send a test alert',
      subtitle: testAlertButton.isDisabled
        ? 'Needs a connection'
        : 'Only you will get it',
      ...testAlertButton,
    },
  ];
  const remainingSteps = steps.filter(step => !step.isDone);
  const doneCount = steps.length - remainingSteps.length;

  return (
    <RowGroup>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="bodyStrong">
            Finish setting up
          </Text>
          <Text
            variant="secondary"
            color="textSecondary"
          >{`${doneCount} of ${steps.length} done`}</Text>
        </View>
        <View style={styles.progress}>
          {steps.map((step, index) => (
            <View
              key={step.title}
              style={[styles.segment, index < doneCount && styles.doneSegment]}
            />
          ))}
        </View>
      </View>
      {remainingSteps.map(({ isDone, ...rowProps }) => (
        <Row key={rowProps.title} {...rowProps} />
      ))}
    </RowGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { gap: spacing.sm + 2, padding: spacing.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  progress: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  doneSegment: { backgroundColor: colors.accent },
}));
