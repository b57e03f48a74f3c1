import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';
import { usePlatform } from '../../contexts/PlatformContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRemoveMember } from '../../hooks/useMembers';
import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/names';
import { useAction } from '../../hooks/useAction';

export function RemoveMemberRow({
  circle,
  member,
}: {
  circle: Schemas['Circle'];
  member: Schemas['Member'];
}) {
  const navigation = useNavigation();
  const { dialogs } = usePlatform();
  const runAction = useAction();
  const isOffline = useIsOffline();
  const removal = useRemoveMember(circle.id, member.userId);
  const firstName = getFirstName(member.name);

  const removeMember = async () => {
    await removal.mutateAsync();
    navigation.goBack();
    const shouldEditDoorCode = await dialogs.confirm({
      title: `${firstName} was removed`,
      message: `If ${firstName} knows the door or key-safe code, change it and update the emergency info.`,
      confirmLabel: 'Update door code',
      cancelLabel: 'Not now',
    });
    if (shouldEditDoorCode) {
      navigation.navigate('EditEmergencyInfo', { wearerId: circle.id });
    }
  };

  return (
    <Row
      icon="account-remove-outline"
      title="Remove from circle"
      isDestructive
      isBusy={removal.isPending}
      isDisabled={isOffline}
      onPress={() =>
        runAction(removeMember, {
          title: `Remove ${firstName}?`,
          message: `${firstName} will stop getting ${getFirstName(circle.name)}’s alerts and lose access at once.`,
          confirmLabel: 'Remove',
          isDestructive: true,
        })
      }
    />
  );
}
