import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CircleIllustration } from '../../components/CircleIllustration';
import { TitleHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useCircles } from '../../hooks/useCircles';
import { useCurrentUser } from '../../hooks/useSession';
import { spacing, useTheme } from '../../theme';
import { getFirstName } from '../../utils/names';
import { CircleRow } from './CircleRow';
import { JoinCircleCard } from './JoinCircleCard';

interface CirclesListProps {
  /** True when there is no screen to go back to. */
  isRoot: boolean;
  /** The code of the join link that opened the screen. */
  inviteCode?: string;
}

export function CirclesList({ isRoot, inviteCode }: CirclesListProps) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const circlesQuery = useCircles();

  return (
    <Screen
      backdrop="washed"
      onRefresh={circlesQuery.refetch}
      header={
        <TitleHeader
          title="Your circles"
          subtitle={`Hello, ${getFirstName(user.name)}`}
          leading={
            !isRoot && (
              <IconButton
                icon="arrow-left"
                label="Back"
                onPress={() => navigation.goBack()}
              />
            )
          }
          trailing={
            isRoot && (
              <IconButton
                icon="account-outline"
                label="Profile"
                onPress={() => navigation.navigate('Profile')}
              />
            )
          }
        />
      }
    >
      <QueryView query={circlesQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {circles => (
          <>
            {inviteCode !== undefined && (
              <>
                <Notice
                  icon="email-open-heart-outline"
                  title="You’re invited"
                  message="Your code is filled in. Tap Join circle to accept."
                />
                <JoinCircleCard key={inviteCode} initialCode={inviteCode} />
              </>
            )}
            {circles.length === 0 && inviteCode === undefined && (
              <Introduction />
            )}
            {circles.length > 0 && (
              <RowGroup>
                {circles.map(circle => (
                  <CircleRow key={circle.id} circle={circle} />
                ))}
              </RowGroup>
            )}
            <Button
              label="Pair a watch"
              icon="watch"
              variant={inviteCode === undefined ? 'primary' : 'text'}
              onPress={() => navigation.navigate('PairWatch')}
            />
            {inviteCode === undefined && <JoinCircleCard />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Introduction() {
  const { isNarrow } = useTheme();
  return (
    <View style={styles.introduction}>
      {!isNarrow && <CircleIllustration />}
      <Text role="heading" variant="headline" color="primary" align="center">
        Pair a watch or accept an invitation
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
