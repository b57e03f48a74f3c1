import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { useNow } from '../../hooks/useNow';
import { useCurrentUser } from '../../hooks/useSession';
import type { Schemas } from '../../services/api/types';
import { getMemberStatus } from '../CareCircle/memberStatus';

export function MemberRow({
  wearerId,
  member,
}: {
  wearerId: string;
  member: Schemas['Member'];
}) {
  const navigation = useNavigation();
  const isSelf = useCurrentUser().id === member.userId;
  const status = getMemberStatus(member, useNow(), isSelf);

  return (
    <Row
      avatar={<Avatar name={member.name} />}
      title={isSelf ? `${member.name} (you)` : member.name}
      subtitle={status.label}
      subtitleColor={status.advice ? 'warning' : 'textSecondary'}
      detail={member.role === 'admin' && <Badge label="Admin" tone="primary" />}
      hasChevron={member.role !== 'admin'}
      onPress={() =>
        navigation.navigate('MemberRights', { wearerId, userId: member.userId })
      }
    />
  );
}
