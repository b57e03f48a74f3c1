import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AvatarStack } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useCircleSummary } from '../../hooks/useCircleSummary';
import type { Schemas } from '../../services/api/types';
import { createThemedStyles, spacing } from '../../theme';
import { getFirstName } from '../../utils/names';
import { getReachabilitySummary } from '../../utils/reachability';

/** For an admin, the members and how many can be reached. For other members, the wearer's details. */
export function CircleCard({ circle }: { circle: Schemas['Circle'] }) {
  const styles = useStyles();
  const navigation = useNavigation();

  const { data: members } = useCircleSummary(
    circle.id,
    summary => summary.members,
  );
  const params = { wearerId: circle.id };

  if (!members) {
    return (
      <RowGroup>
        <Row
          icon="account-heart-outline"
          title={`${getFirstName(circle.name)}’s details`}
          onPress={() => navigation.navigate('WearerDetails', params)}
        />
      </RowGroup>
    );
  }

  const reachability = getReachabilitySummary(members);
  return (
    <RowGroup>
      <Row
        avatar={<AvatarStack names={members.map(member => member.name)} />}
        title="Circle members"
        subtitle={reachability.title}
        onPress={() => navigation.navigate('CircleMembers', params)}
      />
      {reachability.hasProblem && (
        <View style={styles.problem}>
          <Icon name="bell-off-outline" size={18} color="warning" />
          <Text variant="secondary" color="warning" style={styles.problemText}>
            {reachability.message}
          </Text>
        </View>
      )}
    </RowGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  problem: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    backgroundColor: colors.warningSurface,
  },
  problemText: { flex: 1 },
}));
